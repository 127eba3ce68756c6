import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { countOf } from '@/domain/plurals';
import { isMissed } from '@/domain/work/stopRules';
import type { RunView } from '@/domain/work/view';

const stopsDone = ({ stops, openStops }: RunView): number => stops.length - openStops.length;

/** "2 of 8 stops" */
export function progressOf(run: RunView): string {
  return `${stopsDone(run)} of ${countOf(run.stops.length, 'stop')}`;
}

/** Skipped and problem stops count as progress, so a full bar can hide them. */
export function missedOf({ stops }: RunView): string | null {
  const missed = stops.filter(isMissed).length;
  return missed > 0 ? `${countOf(missed, 'stop')} not completed` : null;
}

export function RunProgress({ run }: { run: RunView }): ReactElement {
  return (
    <ProgressBar
      label={progressOf(run)}
      value={stopsDone(run)}
      max={run.stops.length}
      colour="good"
    />
  );
}
