import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useTrackingStatus } from '@/hooks/useTrackingStatus';

const advice = {
  askable: 'Allow location so the dairy can see your van.',
  refused: 'Allow location so the dairy can see your van.',
  switched_off: 'Turn on Location on this phone so the dairy can see your van.',
  failed: 'This phone wouldn’t start sharing its location.',
  approximate: 'Allow precise location for directions and automatic arrival.',
};

/** Shows only while this run is active and is not being tracked properly. */
export function TrackingBanner({ runId }: { runId: string }): ReactElement | null {
  const { status, turnOn, openSettings } = useTrackingStatus(runId);
  if (status === 'idle' || status === 'precise') return null;
  const needsSettings = status !== 'askable' && status !== 'failed';
  return (
    <Banner
      icon="location"
      title={status === 'approximate' ? 'Your location is rough' : 'Fleet tracking is off'}
      message={advice[status]}
      action={
        needsSettings
          ? { label: 'Settings', onPress: openSettings }
          : { label: 'Turn on', onPress: turnOn }
      }
    />
  );
}
