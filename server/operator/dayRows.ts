/** What a day's report holds, which is also the shape of `day --json`. Instants are in UTC. */
import type { IssueType, KegEventKind, RunStatus, StopStatus } from '@/domain/model';
import type { WorkAction } from '@/domain/work/records';

interface AtStop {
  /** Tells a cancelled run from its replacement of the same name. */
  runId: string;
  run: string;
  stop: number;
  venue: string;
}

export interface DayRun {
  runId: string;
  run: string;
  date: string;
  driver: string;
  status: RunStatus;
  startedAt: string | null;
  finishedAt: string | null;
}

export interface DayStop extends AtStop {
  status: StopStatus;
  windowStart: string;
  windowEnd: string;
  plannedDeliver: number;
  plannedCollect: number;
  arrivedAt: string | null;
}

export interface Delivery extends AtStop {
  /** The codes of the kegs whose scans stand. */
  delivered: string[];
  collected: string[];
  silent: boolean;
  confirmedAt: string | null;
}

export type Notice = AtStop & { delivered: number; collected: number; at: string };

export interface DayIssue extends AtStop {
  type: IssueType;
  note: string;
  keg: string | null;
  scannedText: string | null;
  resolved: boolean;
  at: string;
}

export interface Rejection {
  runId: string | null;
  run: string | null;
  stop: number | null;
  venue: string | null;
  driver: string;
  action: KegEventKind | Exclude<WorkAction, 'keg_event'>;
  keg: string | null;
  reason: string;
  at: string;
}

export interface DayPhoto extends AtStop {
  /** Relative to PHOTO_DIR. */
  path: string;
  /** Null for a pickup photo. */
  issue: IssueType | null;
  takenAt: string;
}

export interface LastPosition {
  runId: string;
  run: string;
  driver: string;
  lat: number;
  lng: number;
  at: string;
}

export interface DayReport {
  dairy: string;
  date: string;
  timeZone: string;
  runs: DayRun[];
  stops: DayStop[];
  deliveries: Delivery[];
  notices: Notice[];
  issues: DayIssue[];
  rejected: Rejection[];
  photos: DayPhoto[];
  positions: LastPosition[];
}
