import { ISSUE_TYPE_NAMES } from '@/domain/work/wording';
import type { DayReport, Rejection } from '@/server/operator/dayRows';
import { dateInWords } from '@/server/operator/wording';
import { localTimes } from './localTimes';
import { table, type Cell, type Columns } from './terminal';

type Placed = Pick<Rejection, 'runId' | 'run' | 'stop' | 'venue'>;

function section<Row>(title: string, rows: Row[], columns: Columns<Row>): string[] {
  return rows.length > 0 ? ['', title, ...table(rows, columns)] : ['', `${title}: none`];
}

export function dayTables(report: DayReport): string[] {
  const local = localTimes(report.timeZone);
  const time = (instant: string | null): string => local(instant, report.date);
  // A cancelled run, or one from an earlier day, may share its name with another in the report.
  const runNames = new Map<string | null, string>(
    report.runs.map(({ runId, run, status, date }) => {
      const aside = status === 'cancelled' ? status : date !== report.date && dateInWords(date);
      return [runId, aside ? `${run} (${aside})` : run];
    }),
  );
  const Run = (row: Pick<Placed, 'runId'>): Cell => runNames.get(row.runId) ?? null;
  const place: Columns<Placed> = { Run, Stop: (row) => row.stop, Venue: (row) => row.venue };

  return [
    `${report.dairy}, ${dateInWords(report.date)} (${report.timeZone} time)`,
    ...section('Runs', report.runs, {
      Run,
      Driver: (run) => run.driver,
      Status: (run) => run.status,
      Started: (run) => time(run.startedAt),
      Finished: (run) => time(run.finishedAt),
    }),
    ...section('Stops', report.stops, {
      ...place,
      Window: (stop) => `${time(stop.windowStart)} to ${time(stop.windowEnd)}`,
      Deliver: (stop) => stop.plannedDeliver,
      Collect: (stop) => stop.plannedCollect,
      Status: (stop) => stop.status,
      Arrived: (stop) => time(stop.arrivedAt),
    }),
    ...section('Deliveries', report.deliveries, {
      ...place,
      Confirmed: (delivery) => time(delivery.confirmedAt) || 'not yet',
      Silent: (delivery) => (delivery.silent ? 'silent' : ''),
      Delivered: (delivery) => delivery.delivered.join(', '),
      Collected: (delivery) => delivery.collected.join(', '),
    }),
    ...section('Notices to venues', report.notices, {
      ...place,
      Time: (notice) => time(notice.at),
      Delivered: (notice) => notice.delivered,
      Collected: (notice) => notice.collected,
    }),
    ...section('Issues', report.issues, {
      ...place,
      Time: (issue) => time(issue.at),
      Type: (issue) => ISSUE_TYPE_NAMES[issue.type] + (issue.resolved ? ' (resolved)' : ''),
      Keg: (issue) => issue.keg ?? issue.scannedText,
      Note: (issue) => issue.note,
    }),
    ...section('Rejected scans and other records', report.rejected, {
      ...place,
      Time: (record) => time(record.at),
      Driver: (record) => record.driver,
      Action: (record) => record.action,
      Keg: (record) => record.keg,
      Reason: (record) => record.reason,
    }),
    ...section('Photos', report.photos, {
      ...place,
      Taken: (photo) => time(photo.takenAt),
      Of: (photo) => (photo.issue ? ISSUE_TYPE_NAMES[photo.issue] : 'Pickup'),
      'Path in PHOTO_DIR': (photo) => photo.path,
    }),
    ...section('Last positions', report.positions, {
      Run,
      Driver: (position) => position.driver,
      Time: (position) => time(position.at),
      Position: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    }),
  ];
}
