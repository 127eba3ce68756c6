import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface DiscardDialogProps {
  visible: boolean;
  title: string;
  message: string;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({
  onKeep,
  onDiscard,
  ...question
}: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      {...question}
      onClose={onKeep}
      actions={
        <>
          <Button label="Keep editing" onPress={onKeep} />
          <Button variant="danger" label="Discard" onPress={onDiscard} />
        </>
      }
    />
  );
}
