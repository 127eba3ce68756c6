import type { ReactElement } from 'react';
import { Pill, type PillProps } from './Pill';

const looks = {
  pending: { label: 'Pending', icon: 'time', tone: 'waiting' },
  synced: { label: 'Synced', icon: 'cloud-done', tone: 'good' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'bad' },
} satisfies Record<string, PillProps>;

export function SyncStatePill({ state }: { state: keyof typeof looks }): ReactElement {
  return <Pill {...looks[state]} />;
}
