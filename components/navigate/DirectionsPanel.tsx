import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { Loading } from '@/components/ui/Loading';
import type { Coordinates } from '@/domain/model';
import type { Directions, RouteProblem } from '@/domain/navigation/directions';
import type { Tone } from '@/theme/tones';
import { RouteFigures, StraightLineFigures } from './RouteFigures';
import { TurnList } from './TurnList';

const problems: Record<RouteProblem, { title: string; icon: IconName; tone: Tone }> = {
  no_signal: { title: 'No signal', icon: 'cloud-offline', tone: 'waiting' },
  router_down: { title: 'Can’t get directions', icon: 'warning', tone: 'waiting' },
  no_route: { title: 'No route found from here', icon: 'trail-sign', tone: 'waiting' },
  no_stop: { title: 'No route to this stop', icon: 'trail-sign', tone: 'waiting' },
  no_position: { title: 'Your location isn’t known', icon: 'locate', tone: 'neutral' },
  no_router: { title: 'Directions aren’t set up', icon: 'trail-sign', tone: 'neutral' },
};

interface DirectionsPanelProps extends Directions {
  driver: Coordinates | null;
  venue: Coordinates;
  retrying: boolean;
  onRetry: () => void;
}

export function DirectionsPanel({
  route,
  status,
  driver,
  venue,
  retrying,
  onRetry,
}: DirectionsPanelProps): ReactElement {
  if (!route && (status === 'loading' || retrying)) return <Loading label="Finding the way" />;
  const retry = { label: retrying ? 'Trying…' : 'Retry', onPress: onRetry };
  return (
    <>
      {status !== 'found' && status !== 'loading' && (
        <Banner
          {...problems[status]}
          message={route ? 'This is the last saved route.' : 'Use the address, or Open in Maps.'}
          action={status === 'router_down' ? retry : undefined}
        />
      )}
      {!route && driver && <StraightLineFigures from={driver} to={venue} />}
      {route && <RouteFigures route={route} fresh={status === 'found'} />}
      {route && <TurnList turns={route.turns} />}
    </>
  );
}
