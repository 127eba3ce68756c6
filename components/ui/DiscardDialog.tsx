import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  visible: boolean;
  title: string;
  message: string;
  discardLabel?: string;
  keepLabel?: string;
  busy?: boolean;
  onDiscard: () => void;
  onKeep: () => void;
  children?: ReactNode;
}

/** Asks before something is lost. The harmless answer is the bright one, nearest the thumb. */
export function DiscardDialog({
  discardLabel = 'Discard',
  keepLabel = 'Keep editing',
  busy,
  onDiscard,
  onKeep,
  ...question
}: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      {...question}
      onClose={onKeep}
      actions={
        <>
          <Button variant="danger" label={discardLabel} busy={busy} onPress={onDiscard} />
          <Button label={keepLabel} onPress={onKeep} />
        </>
      }
    />
  );
}
