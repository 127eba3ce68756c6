import type { ReactElement } from 'react';
import { timeOfDay } from '@/components/format';
import { Banner } from '@/components/ui/Banner';
import { countOf } from '@/domain/plurals';
import { refusalFor } from '@/domain/work/runRules';
import { uncountedScansAt } from '@/domain/work/stopProgress';
import { isOverdueOn } from '@/domain/work/stopRules';
import type { RunView, StopView } from '@/domain/work/view';

interface StopNoticesProps {
  stop: StopView;
  run: RunView;
  now: Date;
  onLogOverdue: () => void;
}

/** What the driver should know before working at this stop. */
export function StopNotices({ stop, run, now, onLogOverdue }: StopNoticesProps): ReactElement {
  const active = run.status === 'active';
  const uncounted = uncountedScansAt(stop).length;
  return (
    <>
      {!active && (
        <Banner
          tone={run.status === 'cancelled' ? 'bad' : 'neutral'}
          message={refusalFor(run).message}
        />
      )}
      {isOverdueOn(run.status, stop, now) && (
        <Banner
          tone="bad"
          message={`The delivery window ended at ${timeOfDay(stop.windowEnd)}.`}
          action={active ? { label: 'Log overdue', onPress: onLogOverdue } : undefined}
        />
      )}
      {active && (stop.status === 'problem' || stop.status === 'skipped') && (
        <Banner tone="neutral" message="You can reopen this stop until you finish the run." />
      )}
      {uncounted > 0 && (
        <Banner
          tone="bad"
          message={`${countOf(uncounted, 'scan')} did not count. See why below.`}
        />
      )}
      {stop.unsettled.map(({ id, title, rejectReason }) =>
        rejectReason ? (
          <Banner key={id} tone="bad" title={`${title}: rejected`} message={rejectReason} />
        ) : null,
      )}
    </>
  );
}
