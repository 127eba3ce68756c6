import type { ReactElement } from 'react';
import { DiscardList } from '@/components/sync/DiscardList';
import { Banner } from '@/components/ui/Banner';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { useSignOut } from '@/hooks/useSignOut';

const SAFE = {
  title: 'Sign out?',
  message: 'Everything is synced. You will need signal and your password to sign in again.',
  discardLabel: 'Yes, sign out',
};

const LOSING_WORK = {
  title: 'Some work is not synced',
  message: 'The dairy has not received what is listed here. Signing out now deletes it for good.',
  discardLabel: 'Discard and sign out',
};

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { unsynced, activeRunName, busy, confirm } = useSignOut();
  return (
    <DiscardDialog
      visible
      {...(unsynced.length > 0 ? LOSING_WORK : SAFE)}
      keepLabel="Stay signed in"
      busy={busy}
      onDiscard={confirm}
      onKeep={onClose}
    >
      <DiscardList items={unsynced} />
      {activeRunName && unsynced.length === 0 ? (
        <Banner
          message={`${activeRunName} is still active. The dairy will stop seeing where you are.`}
        />
      ) : null}
    </DiscardDialog>
  );
}
