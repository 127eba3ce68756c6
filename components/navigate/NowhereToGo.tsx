import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RunStatus } from '@/domain/model';

const reasons: Record<RunStatus | 'gone', ComponentProps<typeof EmptyState>> = {
  planned: { icon: 'time', title: 'This run hasn’t started', message: 'Start it for directions.' },
  active: { icon: 'flag', title: 'No stops left', message: 'Go back to finish the run.' },
  paused: {
    icon: 'pause-circle',
    title: 'This run is paused',
    message: 'Resume it for directions.',
  },
  completed: {
    icon: 'flag',
    title: 'This run is finished',
    message: 'There is nowhere left to go.',
  },
  cancelled: {
    icon: 'close-circle',
    title: 'The dairy cancelled this run',
    message: 'Anything you delivered still counts.',
  },
  gone: {
    icon: 'calendar',
    title: 'This run is no longer on your phone',
    message: 'Go back for today’s runs.',
  },
};

export function NowhereToGo({ status }: { status?: RunStatus }): ReactElement {
  return <EmptyState {...reasons[status ?? 'gone']} />;
}
