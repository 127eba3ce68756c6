import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { vanPosition } from '@/dev/standIns/van';
import { localDate } from '@/domain/dates';
import { destinationOf } from '@/domain/navigation/directions';
import type { RunView } from '@/domain/work/view';
import type { DriverServices } from '@/services/driverServices';
import type { Readable } from '@/services/store';
import { driveTo } from './actions';
import { Action, fold, Hint } from './controls';
import { askDesk, mayPoll } from './desk';
import type { DairySide } from './deskTypes';
import type { Hand } from './hand';
import { Labels } from './Labels';
import { PhoneSettings } from './PhoneSettings';
import { Received } from './Received';
import { nextStep, situationOf, type ScreenInFront } from './situation';

const POLL_MS = 1500;

function useDairySide(driverId: string, runDate?: string): DairySide | null {
  const [side, setSide] = useState<DairySide | null>(null);
  useEffect(() => {
    let watching = true;
    async function poll(): Promise<void> {
      const query = new URLSearchParams({ driverId, date: runDate ?? localDate(new Date()) });
      const latest = mayPoll()
        ? await askDesk<DairySide>(`dairy?${query}`).catch(() => null)
        : null;
      if (!watching) return;
      if (latest) setSide(latest);
      setTimeout(poll, POLL_MS);
    }
    void poll();
    return () => {
      watching = false;
    };
  }, [driverId, runDate]);
  return side;
}

interface DriverToolsProps {
  driver: DriverServices;
  hand: Hand;
  screens: Readable<ScreenInFront>;
  signalSwitch: ReactNode;
}

export function DriverTools({
  driver,
  hand,
  screens,
  signalSwitch,
}: DriverToolsProps): ReactElement {
  const { id } = useStore(driver.profile);
  const view = useStore(driver.work.view);
  const screen = useStore(screens);
  const side = useDairySide(id, view.activeRun?.date);
  const position = useStore(driver.tracking.position);
  const situation = situationOf(view, screen, side?.kegs ?? [], position);

  return (
    <>
      <Hint>
        {view.downloaded ? nextStep(situation, screen) : 'The phone is getting its runs.'}
      </Hint>
      <section aria-label="On the road">
        {signalSwitch}
        <Van run={view.activeRun ?? situation.run} />
      </section>
      {view.runs.size > 0 && <Labels hand={hand} situation={situation} />}
      <Received driverId={id} side={side} />
      <PhoneSettings hand={hand} />
    </>
  );
}

function Van({ run }: { run: RunView | null }): ReactElement | null {
  const van = useStore(vanPosition);
  const stop = destinationOf(run?.stops ?? [], van);
  if (!stop) return null;
  const { name, lat, lng } = stop.venue;
  const parked = van?.lat === lat && van.lng === lng;
  return (
    <Action
      icon="bus"
      label={parked ? `Parked at ${name}` : `Drive to ${name}`}
      busyLabel={`Driving to ${name}…`}
      disabled={parked}
      run={() => {
        fold();
        return driveTo(stop);
      }}
    />
  );
}
