import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { MapPanel } from '@/components/map/MapPanel';
import { Destination } from '@/components/navigate/Destination';
import { DirectionsPanel } from '@/components/navigate/DirectionsPanel';
import { NowhereToGo } from '@/components/navigate/NowhereToGo';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StatTile } from '@/components/ui/StatTile';
import { useDirections } from '@/hooks/useDirections';
import { useNow } from '@/hooks/useNow';
import { TrackingBanner } from './tracking-banner';

export function NavigateScreen({ route, navigation }: ScreenProps<'Navigate'>): ReactElement {
  const { runId } = route.params;
  const openStop = (stopId: string): void => navigation.replace('Stop', { stopId });
  const { run, leg, error, retrying, retry, arrive, openInMaps } = useDirections(runId, openStop);
  const now = useNow();

  if (!run || !leg) {
    return (
      <Screen
        title="Navigate"
        actions={
          <Button icon="list" label="Back to run" onPress={navigation.goBack} className="grow" />
        }
      >
        <NowhereToGo status={run?.status} />
      </Screen>
    );
  }

  const { stop, driver, directions, isThere, atDoor } = leg;
  return (
    <Screen
      title="Navigate"
      subtitle={`Stop ${stop.position} of ${run.stops.length}`}
      body="fixed"
      offlineBanner={false}
      actions={
        <>
          <Button
            variant="outline"
            icon="map"
            label="Open in Maps"
            onPress={() => openInMaps(stop)}
            className="grow"
          />
          <Button icon="location" label="Arrived" onPress={() => arrive(stop)} className="grow" />
        </>
      }
    >
      <MapPanel
        driver={driver}
        stop={stop}
        openStops={run.openStops}
        polyline={atDoor ? undefined : directions.route?.polyline}
      />
      <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="grow gap-3 p-4">
        <Destination stop={stop} now={now} />
        <TrackingBanner runId={runId} />
        {isThere && <Banner tone="good" message="You’re here. Tap Arrived to begin." />}
        {atDoor ? (
          <View className="flex-row flex-wrap gap-2">
            <StatTile label="Deliver" value={stop.plannedDeliver} />
            <StatTile label="Collect" value={stop.plannedCollect} />
          </View>
        ) : (
          <DirectionsPanel
            {...directions}
            driver={driver}
            venue={stop.venue}
            retrying={retrying}
            onRetry={retry}
          />
        )}
      </ScrollView>
      {error && <Banner tone="bad" message={error} className="mx-4 my-2" />}
    </Screen>
  );
}
