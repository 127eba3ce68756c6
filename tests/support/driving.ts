/** What a driver does on a test phone. Each throws if the phone refuses. */
import type { KegEventKind } from '@/domain/model';
import type { WorkDraft } from '@/domain/work/records';
import type { Morning } from './fixtures';
import type { Phone } from './phone';

type MorningStop = Morning['stops'][number];

export async function act(phone: Phone, draft: WorkDraft) {
  const refused = await phone.driver.work.submit(draft);
  if (refused) throw new Error(refused.message);
}

/** `where` is a stop or, to load or unload, a run. This one gives a refusal instead of throwing. */
export function tryScan(
  phone: Phone,
  kind: KegEventKind,
  keg: { code: string },
  where: { id: string; runId?: string },
) {
  const target = { kind, runId: where.runId ?? where.id, stopId: where.runId ? where.id : null };
  return phone.driver.scanner.scan(target, keg.code, 'camera');
}

export async function scan(...args: Parameters<typeof tryScan>) {
  const result = await tryScan(...args);
  if (!result.accepted) throw new Error(result.refusal.message);
}

/** Arrives, scans the planned kegs and confirms. */
export async function workStop(phone: Phone, stop: MorningStop) {
  await act(phone, { action: 'arrive', stopId: stop.id });
  for (const keg of stop.full) await scan(phone, 'deliver', keg, stop);
  for (const keg of stop.empties) await scan(phone, 'collect', keg, stop);
  const { delivered, collected } = phone.view.stops.get(stop.id)!;
  await act(phone, { action: 'confirm', stopId: stop.id, delivered, collected });
}
