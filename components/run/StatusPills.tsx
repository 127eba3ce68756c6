import type { ReactElement } from 'react';
import { Pill, type PillProps } from '@/components/ui/Pill';
import type { RunStatus, Stop, StopStatus } from '@/domain/model';
import { isOpen, isOverdue } from '@/domain/work/stopRules';

const runLooks: Record<RunStatus, PillProps> = {
  planned: { label: 'Planned', icon: 'time', tone: 'neutral' },
  active: { label: 'Active', icon: 'navigate', tone: 'primary' },
  paused: { label: 'Paused', icon: 'pause-circle', tone: 'waiting' },
  completed: { label: 'Completed', icon: 'checkmark-circle', tone: 'good' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'bad' },
};

const stopLooks: Record<StopStatus | 'overdue', PillProps> = {
  pending: { label: 'Pending', icon: 'time', tone: 'neutral' },
  arrived: { label: 'Arrived', icon: 'location', tone: 'primary' },
  completed: { label: 'Completed', icon: 'checkmark-circle', tone: 'good' },
  problem: { label: 'Problem', icon: 'warning', tone: 'waiting' },
  skipped: { label: 'Skipped', icon: 'play-skip-forward', tone: 'neutral' },
  overdue: { label: 'Overdue', icon: 'alert-circle', tone: 'bad' },
};

export function RunStatusPill({ status }: { status: RunStatus }): ReactElement {
  return <Pill {...runLooks[status]} />;
}

interface StopStatusPillProps {
  stop: Stop;
  runStatus: RunStatus;
  now: Date;
}

export function StopStatusPill({ stop, runStatus, now }: StopStatusPillProps): ReactElement {
  if (runStatus === 'cancelled' && isOpen(stop))
    return <Pill {...runLooks.cancelled} tone="neutral" />;
  return <Pill {...stopLooks[isOverdue(stop, now) ? 'overdue' : stop.status]} />;
}
