import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface NotSavedDialogProps {
  reason: string | null;
  onClose: () => void;
}

export function NotSavedDialog({ reason, onClose }: NotSavedDialogProps): ReactElement {
  return (
    <Dialog
      visible={reason !== null}
      title="Not saved"
      message={reason ?? undefined}
      onClose={onClose}
      actions={<Button label="OK" onPress={onClose} />}
    />
  );
}
