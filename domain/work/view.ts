/** The day as screens read it. Every value is rebuilt on a change, and never changed in place. */
import type {
  Contact,
  Issue,
  KegEventKind,
  ListedKeg,
  Run,
  Stop,
  SyncState,
  Venue,
} from '@/domain/model';
import type { UnsyncedItem } from '@/domain/unsynced';
import type { WorkAction } from './records';
import type { KegCounts } from './stopRules';

export interface SyncStatus {
  syncState: SyncState;
  rejectReason: string | null;
}

export interface ScanRow extends SyncStatus {
  /** The keg event's id. */
  id: string;
  runId: string;
  stopId: string | null;
  keg: ListedKeg;
  kind: KegEventKind;
  at: string;
  /** False once the server has rejected it, or newer facts show that it will. */
  counted: boolean;
  canUndo: boolean;
}

export interface IssueRow extends Issue, SyncStatus {
  kegCode: string | null;
}

/** A record of a stop, other than a scan, that is waiting or was rejected. */
export interface UnsettledRow extends SyncStatus {
  id: string;
  stopId: string | null;
  action: WorkAction;
  title: string;
}

export interface StopView extends Stop, KegCounts {
  /** From 1, whatever gaps `sequence` has. */
  position: number;
  venue: Venue;
  contact: Contact | null;
  /** Oldest first, without those undone. */
  scans: ScanRow[];
  issues: IssueRow[];
  unsettled: UnsettledRow[];
  kegsAtVenue: ListedKeg[];
}

export interface RunView extends Run {
  stops: StopView[];
  /** The stops that keep it from finishing. */
  openStops: StopView[];
  plannedDeliver: number;
  plannedCollect: number;
  /** Loads and unloads. */
  dairyScans: ScanRow[];
}

export interface WorkView {
  /** The date that the last snapshot was for, and when it was read. Null before the first. */
  downloaded: { date: string; at: string } | null;
  runs: ReadonlyMap<string, RunView>;
  stops: ReadonlyMap<string, StopView>;
  activeRun: RunView | null;
  /** Kegs that this driver moved last, on any of these runs, and has not put down. */
  van: { full: ListedKeg[]; empty: ListedKeg[] };
  unsynced: UnsyncedItem[];
}

export function hasNewDownload(view: WorkView, before: WorkView): boolean {
  return view.downloaded?.at !== before.downloaded?.at;
}
