import type { ReactElement } from 'react';
import { DiscardList } from '@/components/sync/DiscardList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useSignOut } from '@/hooks/useSignOut';

const SAFE = {
  title: 'Sign out?',
  message: 'Everything is synced. You will need signal and your password to sign in again.',
  confirmLabel: 'Yes, sign out',
};

const LOSING_WORK = {
  title: 'Some work is not synced',
  message: 'The dairy has not received what is listed here. Signing out now deletes it for good.',
  confirmLabel: 'Discard and sign out',
};

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { unsynced, activeRunName, busy, confirm } = useSignOut();
  const { title, message, confirmLabel } = unsynced.length > 0 ? LOSING_WORK : SAFE;
  return (
    <Dialog
      visible
      title={title}
      message={message}
      onClose={onClose}
      actions={
        <>
          <Button variant="danger" label={confirmLabel} busy={busy} onPress={confirm} />
          <Button label="Stay signed in" onPress={onClose} />
        </>
      }
    >
      <DiscardList items={unsynced} />
      {activeRunName && unsynced.length === 0 ? (
        <Banner
          message={`${activeRunName} is still active. The dairy will stop seeing where you are.`}
        />
      ) : null}
    </Dialog>
  );
}
