import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Pill, type PillProps } from '@/components/ui/Pill';

interface SyncPillProps {
  waiting: number;
  rejected: number;
  onPress: () => void;
}

function lookOf(waiting: number, rejected: number): PillProps {
  if (rejected > 0) return { label: `${rejected} rejected`, icon: 'alert-circle', tone: 'bad' };
  if (waiting > 0) return { label: `${waiting} pending`, icon: 'cloud-upload', tone: 'waiting' };
  return { label: 'Synced', icon: 'cloud-done', tone: 'good' };
}

export function SyncPill({ waiting, rejected, onPress }: SyncPillProps): ReactElement {
  const look = lookOf(waiting, rejected);
  return (
    <Pressable
      role="button"
      aria-label={`Sync status: ${look.label}`}
      onPress={onPress}
      className="min-h-12 justify-center active:opacity-60"
    >
      <Pill {...look} allowFontScaling={false} />
    </Pressable>
  );
}
