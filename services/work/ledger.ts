/** The driver's work as it stands on this phone: the last snapshot and the queue. No network. */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { isRefusal, type Refusal } from '@/domain/errors';
import type { ListedKeg } from '@/domain/model';
import { buildView } from '@/domain/work/buildView';
import { admit, type StampedDraft, type WorkEntry } from '@/domain/work/entries';
import { mentionedKegIds, replay, type PhoneWork } from '@/domain/work/replay';
import type { DaySheet, Snapshot } from '@/domain/work/snapshot';
import { byId } from '@/domain/work/state';
import type { WorkView } from '@/domain/work/view';
import type { DriverCore } from '@/services/driverCore';
import { openQueue, type Queue } from '@/services/outbox/queue';
import type { Readable } from '@/services/store';
import { createKegList } from './kegList';

const SHEET_KEY = 'daySheet';

export interface Ledger {
  view: Readable<WorkView>;
  queue: Queue<WorkEntry>;
  kegCursor(): string | undefined;
  kegsResembling(text: string): Promise<ListedKeg[]>;
  record(drafts: StampedDraft[]): Promise<Refusal | null>;
  storeSnapshot(snapshot: Snapshot): Promise<void>;
}

export async function openLedger({ driverId, database, cache }: DriverCore): Promise<Ledger> {
  const kegList = createKegList(database, driverId);
  const queue = await openQueue<WorkEntry>(database, driverId, 'work');
  let sheet = await cache.read<DaySheet>(SHEET_KEY);
  let kegs = byId(await kegList.withIds(mentionedKegIds({ sheet, queue: queue.items.getState() })));

  const current = (): PhoneWork => ({
    driverId,
    sheet,
    kegs: [...kegs.values()],
    queue: queue.items.getState(),
  });
  const view = createStore(() => buildView(current()));
  const publish = (): void => view.setState(buildView(current()), true);
  queue.items.subscribe(publish);

  function keep(found: ListedKeg[]): ListedKeg[] {
    for (const keg of found) kegs.set(keg.id, keg);
    return found;
  }

  // A record is judged and saved in one turn, or two quick reads of a label would both pass.
  const turn = new Mutex();

  return {
    view,
    queue,
    kegCursor: () => sheet?.kegCursor,

    // What is found is kept until the next snapshot, which saves its scan a second trip to SQLite.
    kegsResembling: (text) => turn.runExclusive(async () => keep(await kegList.resembling(text))),

    record: (drafts) =>
      turn.runExclusive(async () => {
        const unseen = drafts.flatMap((draft) =>
          'kegId' in draft && draft.kegId && !kegs.has(draft.kegId) ? draft.kegId : [],
        );
        if (unseen.length > 0) keep(await kegList.withIds(unseen));

        const entries = admit(replay(current()), drafts);
        if (isRefusal(entries)) return entries;
        await queue.add(entries.map((payload) => ({ id: payload.record.id, payload })));
        return null;
      }),

    storeSnapshot: ({ kegs: listed, kegsWhole, ...fresh }) =>
      turn.runExclusive(async () => {
        const mentioned = await database.transaction(async (within) => {
          await kegList.store({ kegs: listed, kegsWhole }, within);
          await cache.write(SHEET_KEY, fresh, within);
          return kegList.withIds(mentionedKegIds({ ...current(), sheet: fresh }), within);
        });
        sheet = fresh;
        kegs = byId(mentioned);
        publish();
      }),
  };
}
