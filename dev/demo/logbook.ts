import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { DEPOT } from '@/dev/streets/grid';
import type { Coordinates, KegEventKind, Run } from '@/domain/model';
import type { WorkDraft } from '@/domain/work/records';
import { settle } from '@/server/work/settle';

/** Writes down what a driver does on a run, with a clock of its own, as their phone would. */
interface Logbook {
  add(draft: WorkDraft): void;
  scan(kind: KegEventKind, kegs: { id: string }[], at?: Coordinates & { stopId: string }): void;
  wait(minutes: number): void;
  waitUntil(instant: Date): void;
  /** Puts it all through the server's rules, which must accept every record. */
  handIn(pool: Pool): Promise<void>;
}

export function openLogbook(run: Run, from: Date, secondsARecord = 0): Logbook {
  const records: (WorkDraft & { at: string })[] = [];
  let time = from.getTime();

  function add(draft: WorkDraft): void {
    time += secondsARecord * 1000;
    records.push({ ...draft, id: randomUUID(), at: new Date(time).toISOString() });
  }

  return {
    add,
    scan(kind, kegs, at) {
      for (const { id: kegId } of kegs) {
        add({ action: 'keg_event', runId: run.id, kind, kegId, ...(at ?? DEPOT) });
      }
    },
    wait(minutes) {
      time += minutes * 60_000;
    },
    waitUntil(instant) {
      time = Math.max(time, instant.getTime());
    },
    async handIn(pool) {
      const verdicts = await settle(pool, run.driverId, records);
      const refused = verdicts.find(({ refusal }) => refusal)?.refusal;
      if (refused) throw new Error(`The demo’s ${run.name} of ${run.date}: ${refused.message}`);
    },
  };
}
