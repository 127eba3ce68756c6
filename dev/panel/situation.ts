/** Works out from the phone's own view, signal or not, what the panel should offer now. */
import type { Coordinates, KegEventKind } from '@/domain/model';
import { destinationOf } from '@/domain/navigation/directions';
import { nextToScan } from '@/domain/work/stopProgress';
import { runToDrive } from '@/domain/work/today';
import type { RunView, ScanRow, StopView, WorkView } from '@/domain/work/view';
import type { DairySide } from './deskTypes';

const UNKNOWN_CODE = 'ZZ-00000';

/** The screen in front, and what it is about. */
export interface ScreenInFront {
  name?: string;
  runId?: string;
  stopId?: string | null;
  kind?: KegEventKind;
}

interface LabelRow {
  kind: KegEventKind;
  labels: { code: string; scanned: boolean }[];
}

export interface Situation {
  run: RunView | null;
  /** Null at the dairy. */
  stop: StopView | null;
  rows: LabelRow[];
  wrongLabels: { name: string; code: string }[];
}

const codesOf = (kegs: { code: string }[]): string[] => kegs.map(({ code }) => code).sort();

function labelRow(
  kind: KegEventKind,
  scans: ScanRow[],
  waiting: string[],
  wanted = Infinity,
): LabelRow {
  const done = new Set(
    scans.filter((scan) => scan.counted && scan.kind === kind).map(({ keg }) => keg.code),
  );
  const codes = new Set([...done, ...waiting.slice(0, Math.max(0, wanted - done.size))]);
  return { kind, labels: [...codes].sort().map((code) => ({ code, scanned: done.has(code) })) };
}

export function situationOf(
  view: WorkView,
  screen: ScreenInFront,
  fleet: DairySide['kegs'],
  position: Coordinates | null,
): Situation {
  const runs = [...view.runs.values()];
  const shownStop = view.stops.get(screen.stopId ?? '');
  const run = view.runs.get(shownStop?.runId ?? screen.runId ?? '') ?? runToDrive(view, runs);
  const atDairy = screen.kind === 'load' || screen.kind === 'unload';
  const stop = atDairy ? null : (shownStop ?? destinationOf(run?.stops ?? [], position));

  // The server is behind on whatever this phone has scanned and not yet sent.
  const scans = runs.flatMap((one) => [...one.dairyScans, ...one.stops.flatMap((at) => at.scans)]);
  const unsent = scans.filter(({ syncState }) => syncState === 'pending').map(({ keg }) => keg);
  const moved = new Set(codesOf([...unsent, ...view.van.full, ...view.van.empty]));
  const untouched = fleet.filter(({ code }) => !moved.has(code));
  const inStock = codesOf(untouched.filter(({ state }) => state === 'at_dairy'));
  const elsewhere = codesOf(untouched.filter(({ venue }) => venue && venue !== stop?.venue.name));
  const full = codesOf(view.van.full);

  const unknown = { name: 'Unknown', code: UNKNOWN_CODE };
  if (!stop) {
    const row =
      screen.kind === 'load' && run
        ? labelRow('load', [], inStock, Math.max(1, run.plannedDeliver - loadedFor(run)))
        : labelRow('unload', [], [...codesOf(view.van.empty), ...full]);
    return { run, stop, rows: [row], wrongLabels: [unknown] };
  }

  const justDelivered = codesOf(stop.scans.filter(({ counted }) => counted).map(({ keg }) => keg));
  const empties = codesOf(stop.kegsAtVenue).filter((code) => !justDelivered.includes(code));
  return {
    run,
    stop,
    rows: [
      labelRow('deliver', stop.scans, [...full, ...inStock], stop.plannedDeliver),
      labelRow('collect', stop.scans, empties, stop.plannedCollect),
    ],
    wrongLabels: [
      ...elsewhere.slice(0, 1).map((code) => ({ name: 'Another venue’s', code })),
      ...inStock.slice(-1).map((code) => ({ name: 'Not loaded', code })),
      unknown,
    ],
  };
}

function loadedFor({ dairyScans }: RunView): number {
  return dairyScans.filter(({ counted, kind }) => counted && kind === 'load').length;
}

const SIDE_TRIPS: Record<string, string> = {
  PhotoCapture: 'Take a photo of the drawn empties.',
  PhotoViewer: 'Once uploaded, a photo shows under Received.',
  LogProblem: 'Once saved and synced, a problem shows under Received.',
  Thread: 'Send a message, or reply as the dairy, below.',
};

/** One line that walks a newcomer through a delivery. */
export function nextStep({ run, stop }: Situation, screen: ScreenInFront): string {
  const aside = SIDE_TRIPS[screen.name ?? ''];
  if (aside) return aside;
  if (screen.name === 'Scanner' && !stop) return `Hold up a label to ${screen.kind} that keg.`;
  if (!run || run.status === 'cancelled') return 'There is no run to drive here.';
  if (run.status === 'completed') return 'The run is done. Back at the dairy, unload the empties.';
  if (run.status === 'planned') return `On the phone, start ${run.name}.`;
  if (run.status === 'paused') return `On the phone, resume ${run.name}.`;
  if (!stop) return 'That was the last stop. Finish the run.';
  if (stop.status === 'completed') return 'This stop is done. Go back for the next one.';
  if (screen.stopId !== stop.id) {
    return `${stop.status === 'pending' ? 'Drive there, or just' : 'You’re there. On the phone,'} open ${stop.venue.name}.`;
  }
  const kind = nextToScan(stop);
  if (!kind)
    return `All scanned. ${screen.name === 'Scanner' ? 'Tap Done, then confirm' : 'Confirm'} the stop.`;
  return screen.kind === kind
    ? `Tap a label to ${kind}, below. The camera will read it.`
    : `On the phone, tap Scan to ${kind}.`;
}
