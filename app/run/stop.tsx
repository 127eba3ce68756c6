import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { IssuePhotos } from '@/app/photos/issue-photos';
import { PickupPhotos } from '@/app/photos/pickup-photos';
import { ConfirmedCard } from '@/components/stop/ConfirmedCard';
import { ContactRow } from '@/components/stop/ContactRow';
import { CountCard } from '@/components/stop/CountCard';
import { IssueCard } from '@/components/stop/IssueCard';
import { NotSavedDialog } from '@/components/stop/NotSavedDialog';
import { ScannedKegs } from '@/components/stop/ScannedKegs';
import { StopNotices } from '@/components/stop/StopNotices';
import { VenueHeading } from '@/components/stop/VenueHeading';
import { Button } from '@/components/ui/Button';
import { Toggle } from '@/components/ui/Toggle';
import { nextToScan, offersAt, talliesOf, type Tally } from '@/domain/work/stopProgress';
import type { RunView, StopView } from '@/domain/work/view';
import { useNow } from '@/hooks/useNow';
import { useStop } from '@/hooks/useStop';
import { useStopWork } from '@/hooks/useStopWork';
import { ConfirmSheet } from './confirm-sheet';
import { RunGone } from './run-gone';
import { StopActions } from './stop-actions';

export function StopScreen({ navigation, route }: ScreenProps<'Stop'>): ReactElement {
  const found = useStop(route.params.stopId);
  if (!found) return <RunGone title="Stop" />;
  return <StopWork key={found.stop.id} {...found} navigation={navigation} />;
}

interface StopWorkProps extends Pick<ScreenProps<'Stop'>, 'navigation'> {
  stop: StopView;
  run: RunView;
}

function StopWork({ stop, run, navigation }: StopWorkProps): ReactElement {
  const work = useStopWork(stop);
  const now = useNow();
  const [confirming, setConfirming] = useState(false);

  const { id: stopId, runId } = stop;
  const { conversationId } = work;
  const tallies = talliesOf(stop);
  const offers = offersAt(stop, run.status);

  function scan(kind: Tally['kind']): void {
    setConfirming(false);
    navigation.navigate('Scanner', { runId, stopId, kind });
  }
  function backToRun(): void {
    setConfirming(false);
    navigation.popTo('RunDetail', { runId });
  }

  const actions = (
    <StopActions
      stop={stop}
      run={run}
      onArrive={work.arrive}
      onConfirm={() => setConfirming(true)}
      onBackToRun={backToRun}
    />
  );

  return (
    <Screen
      title={`Stop ${stop.position} of ${run.stops.length}`}
      onRefresh={work.refresh}
      actions={actions}
    >
      <VenueHeading stop={stop} runStatus={run.status} now={now} />
      <StopNotices
        stop={stop}
        run={run}
        now={now}
        onLogOverdue={() => navigation.navigate('LogProblem', { stopId, type: 'overdue' })}
      />
      {stop.contact && (
        <ContactRow
          contact={stop.contact}
          onMessage={
            conversationId ? () => navigation.navigate('Thread', { conversationId }) : undefined
          }
        />
      )}
      <ConfirmedCard stop={stop} />
      <View className="flex-row gap-2.5">
        {tallies.map((tally) => (
          <CountCard
            key={tally.kind}
            {...tally}
            isNext={stop.status === 'arrived' && offers.scan && tally.kind === nextToScan(stop)}
            onScan={offers.scan ? () => scan(tally.kind) : undefined}
          />
        ))}
      </View>
      <PickupPhotos stop={stop} />
      {offers.silence && (
        <Toggle
          label="Silent delivery"
          hint="The venue gets no notice"
          value={work.silent}
          onChange={work.setSilent}
        />
      )}
      {tallies.map(({ kind }) => (
        <ScannedKegs
          key={kind}
          kind={kind}
          scans={stop.scans}
          onUndo={offers.undo ? work.undo : undefined}
        />
      ))}
      {stop.issues.map((issue) => (
        <IssueCard key={issue.id} issue={issue}>
          <IssuePhotos stopId={stopId} issueId={issue.id} />
        </IssueCard>
      ))}
      {offers.skip && (
        <Button
          compact
          variant="outline"
          icon="play-skip-forward"
          label="Skip stop"
          onPress={() => navigation.navigate('LogProblem', { stopId, skip: true })}
        />
      )}

      <NotSavedDialog reason={work.error} onClose={work.clearError} />
      {confirming && (
        <ConfirmSheet
          stop={stop}
          onScan={scan}
          onConfirmed={backToRun}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
