import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Screen } from '@/app/frame/screen';
import { dayHeading, shortWhen } from '@/components/format';
import { PastRunCard } from '@/components/history/PastRunCard';
import { StatsHeader } from '@/components/history/StatsHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { LoadMore } from '@/components/ui/LoadMore';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Text } from '@/components/ui/Text';
import { useBusy } from '@/hooks/useBusy';
import { useHistory } from '@/hooks/useHistory';
import { useNow } from '@/hooks/useNow';

export function HistoryTab(): ReactElement {
  const { history, error, workWaiting, refresh, more } = useHistory();
  const [retrying, run] = useBusy();
  const now = useNow();
  const retry = (): void => run(refresh);

  if (!history) {
    return (
      <Screen title="History" onRefresh={refresh}>
        {error ? (
          <EmptyState icon="cloud-offline" title="History isn’t downloaded yet" message={error}>
            <Button icon="refresh" label="Try again" busy={retrying} onPress={retry} />
          </EmptyState>
        ) : (
          <Loading label="Getting your history" />
        )}
      </Screen>
    );
  }

  const { runs, periods, fetchedAt } = history;
  const header = (
    <View className="gap-3">
      {error && (
        <Banner
          tone="neutral"
          message={`Last updated: ${shortWhen(fetchedAt, now)}`}
          action={{ label: retrying ? 'Updating' : 'Update', onPress: retry }}
        />
      )}
      <StatsHeader periods={periods} />
      {workWaiting && (
        <Text variant="caption">Work that is waiting to sync is not counted yet.</Text>
      )}
    </View>
  );

  return (
    <Screen title="History" body="fixed">
      <FlatList
        data={runs}
        renderItem={({ item, index }) => (
          <View className="gap-2 pt-3">
            {runs[index - 1]?.date !== item.date && (
              <Text variant="label" className="pt-2">
                {dayHeading(item.date, now)}
              </Text>
            )}
            <PastRunCard run={item} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="stats-chart"
            title="No past runs yet"
            message="Finish a run and it will show here."
            className="mt-3.5"
          />
        }
        ListFooterComponent={more && <LoadMore label="Earlier runs" {...more} />}
        onEndReached={more?.error ? undefined : more?.load}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={{ padding: 16 }}
        windowSize={7}
      />
    </Screen>
  );
}
