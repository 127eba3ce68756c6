import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/app/frame/screen';
import type { TabProps } from '@/app/navigation/routes';
import { RunRefusalDialog } from '@/app/run/run-refusal-dialog';
import { longDate, timeOfDay } from '@/components/format';
import { RunCard } from '@/components/run/RunCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { localDate } from '@/domain/dates';
import { useBusy } from '@/hooks/useBusy';
import { useRunControls } from '@/hooks/useRunControls';
import { useToday } from '@/hooks/useToday';

function greeting(now: Date, name: string): string {
  const [firstName] = name.trim().split(/\s+/);
  if (now.getHours() < 12) return `Morning, ${firstName}`;
  return `${now.getHours() < 17 ? 'Afternoon' : 'Evening'}, ${firstName}`;
}

export function TodayTab({ navigation }: TabProps<'Today'>): ReactElement {
  const {
    now,
    driverName,
    runs,
    leadRunId,
    nextStopOf,
    downloadError,
    downloadedAt,
    online,
    refresh,
  } = useToday();
  const controls = useRunControls();
  const [checking, check] = useBusy();
  const open = (runId: string): void => navigation.navigate('RunDetail', { runId });
  const checkAgain = (
    <Button
      compact
      variant="outline"
      icon="refresh"
      label="Check again"
      busy={checking}
      onPress={() => check(refresh)}
    />
  );

  return (
    <Screen title="Today" onRefresh={refresh}>
      <View>
        <Text variant="label">{longDate(now)}</Text>
        <Text variant="display" maxFontSizeMultiplier={1.15} numberOfLines={2}>
          {greeting(now, driverName)}
        </Text>
      </View>
      {!runs && !downloadError && <Loading label="Getting your runs…" />}
      {!runs && downloadError && (
        <EmptyState
          icon="cloud-download"
          title="Today’s runs are not downloaded yet"
          message={downloadError}
        >
          {checkAgain}
        </EmptyState>
      )}
      {runs && online && downloadError && (
        <Banner
          title="These runs may be out of date"
          message={downloadError}
          action={{ label: 'Retry', onPress: () => check(refresh) }}
        />
      )}
      {runs?.length === 0 && (
        <EmptyState
          icon="cafe"
          title="No runs assigned today."
          message="Expecting one? Check again, or message your dairy."
        >
          {checkAgain}
        </EmptyState>
      )}
      {runs?.map((run) => (
        <RunCard
          key={run.id}
          run={run}
          nextStop={nextStopOf(run)}
          now={now}
          lead={run.id === leadRunId}
          onOpen={() => open(run.id)}
          onStart={() => controls.act('start', run.id, () => open(run.id))}
        />
      ))}
      {downloadedAt && (
        <Text variant="caption" className="text-center">
          Updated {timeOfDay(downloadedAt)}
          {localDate(downloadedAt) !== localDate(now) && `, ${longDate(downloadedAt)}`}
        </Text>
      )}
      <RunRefusalDialog controls={controls} />
    </Screen>
  );
}
