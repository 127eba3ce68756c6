import type { IssueType, KegEventKind } from '@/domain/model';
import type { WorkRecord } from './records';

export const ISSUE_TYPE_NAMES: Record<IssueType, string> = {
  overdue: 'Overdue',
  closed: 'Venue closed',
  refused: 'Refused',
  damaged: 'Damaged keg',
  missing: 'Missing keg',
  access: 'Access issue',
  other: 'Other',
};

export const SCAN_VERBS: Record<KegEventKind, string> = {
  load: 'loaded',
  deliver: 'delivered',
  collect: 'collected',
  unload: 'unloaded',
};

export const SILENT_DELIVERY = 'Silent delivery: the venue gets no notice.';

const TITLES = {
  start: 'Run started',
  pause: 'Run paused',
  finish: 'Run finished',
  arrive: 'Arrived',
  skip: 'Stop skipped',
  confirm: 'Stop confirmed',
};

export function describeRecord(record: WorkRecord, kegCode = 'Keg'): string {
  switch (record.action) {
    case 'keg_event':
      return `${kegCode} ${SCAN_VERBS[record.kind]}`;
    case 'undo':
      return `${kegCode} scan undone`;
    case 'issue':
      return `Problem: ${ISSUE_TYPE_NAMES[record.type].toLowerCase()}`;
    default:
      return TITLES[record.action];
  }
}
