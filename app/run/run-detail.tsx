import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { RunOverview } from '@/components/run/RunOverview';
import { StopCard } from '@/components/run/StopCard';
import { VanTally } from '@/components/run/VanTally';
import { Banner } from '@/components/ui/Banner';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { isOver, isUnderWay } from '@/domain/work/runRules';
import { useNow } from '@/hooks/useNow';
import { useRunControls, type RunAction } from '@/hooks/useRunControls';
import { useRunDetail } from '@/hooks/useRunDetail';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { FinishRunButton } from './finish-run-button';
import { RunActions } from './run-actions';
import { RunGone } from './run-gone';
import { RunRefusalDialog } from './run-refusal-dialog';
import { TrackingBanner } from './tracking-banner';

export function RunDetailScreen({ route, navigation }: ScreenProps<'RunDetail'>): ReactElement {
  const { runId } = route.params;
  const { run, nextStop, van, refresh } = useRunDetail(runId);
  const controls = useRunControls();
  const now = useNow();
  const next = run && isUnderWay(run) ? nextStop : null;
  // At the first stop, and with none left, what matters is at the top.
  const scrollTarget = next && next.position > 1 ? next.id : undefined;
  const { scrollRef, contentRef, targetRef } = useScrollIntoView(scrollTarget);

  if (!run) return <RunGone title="Run" />;

  const act = (action: RunAction): void => controls.act(action, runId);
  const scan = (kind: 'load' | 'unload'): void =>
    navigation.navigate('Scanner', { runId, stopId: null, kind });
  const lastStep =
    van.full.length + van.empty.length > 0
      ? 'Unload the van when you are back at the dairy.'
      : 'There is nothing left to unload.';

  return (
    <Screen
      title={run.name}
      onRefresh={refresh}
      scrollRef={scrollRef}
      actions={<RunActions run={run} onAct={act} />}
    >
      <View ref={contentRef} collapsable={false} className="gap-3.5">
        <TrackingBanner runId={runId} />
        {run.status === 'paused' && (
          <Banner
            icon="pause-circle"
            message="Resume the run to scan at a stop. Tracking is paused too."
          />
        )}
        {run.status === 'completed' && (
          <Banner tone="good" title="Run finished" message={lastStep} />
        )}
        {run.status === 'cancelled' && (
          <Banner
            tone="bad"
            title="The dairy cancelled this run"
            message={`Anything you delivered still counts. ${lastStep}`}
          />
        )}
        <RunOverview run={run} />
        <VanTally van={van} onScan={isOver(run.status) ? undefined : scan} />
        {/* Any of these can come under the thumb that tapped Complete stop. */}
        <DoubleTapGuard>
          {run.stops.map((stop) => (
            <View
              key={stop.id}
              ref={stop.id === scrollTarget ? targetRef : undefined}
              collapsable={false}
            >
              <StopCard
                stop={stop}
                runStatus={run.status}
                isNext={stop.id === next?.id}
                now={now}
                onOpen={() => navigation.navigate('Stop', { stopId: stop.id })}
                onLogOverdue={() =>
                  navigation.navigate('LogProblem', { stopId: stop.id, type: 'overdue' })
                }
              />
            </View>
          ))}
          {run.stops.length === 0 && (
            <EmptyState
              icon="storefront"
              title="This run has no stops"
              message="Message the dairy if you expected some."
            />
          )}
          {run.status === 'active' && next && (
            <FinishRunButton run={run} onFinish={() => act('finish')} />
          )}
        </DoubleTapGuard>
      </View>
      <RunRefusalDialog controls={controls} />
    </Screen>
  );
}
