import { isRefusal, type Refusal } from '@/domain/errors';
import { storableText } from '@/domain/fields';
import { matchKeg, type CodeSource } from '@/domain/kegCodes';
import type { Coordinates, ListedKeg } from '@/domain/model';
import { SCANNED_TEXT_MAX_LENGTH, type WorkDraft } from '@/domain/work/records';
import {
  contradictsRecord,
  offerAfter,
  type ScanResult,
  type ScanTarget,
} from '@/domain/work/scanResult';
import type { DriverCore } from '@/services/driverCore';
import { notSaved } from '@/services/storage/faults';
import type { WorkService } from './workService';

// The longest that a driver stands holding a keg while the phone asks for fresher facts.
const SECOND_OPINION_MS = 1_500;

/** Both give the sound and vibration, and for an accepted scan only once it is on disk. */
export interface Scanner {
  scan(target: ScanTarget, text: string, source: CodeSource): Promise<ScanResult>;
  loadAndDeliver(target: ScanTarget, keg: ListedKeg): Promise<ScanResult>;
}

export function createScanner(
  { device, online }: DriverCore,
  work: WorkService,
  lastPosition: () => Coordinates | null,
): Scanner {
  function eventOf({ runId, stopId, kind }: ScanTarget, keg: ListedKeg): WorkDraft {
    const { lat, lng } = lastPosition() ?? {};
    return { action: 'keg_event', runId, stopId, kind, kegId: keg.id, lat, lng };
  }

  async function save(
    target: ScanTarget,
    keg: ListedKeg,
    ...first: WorkDraft[]
  ): Promise<ScanResult> {
    const refused = await work.submit(...first, eventOf(target, keg));
    return refused ? refuse(target, keg.code, refused, keg) : { accepted: true, keg };
  }

  async function attempt(
    target: ScanTarget,
    text: string,
    source: CodeSource,
  ): Promise<ScanResult> {
    const keg = await work
      .kegsResembling(text)
      .then((candidates) => matchKeg(candidates, text, source), notSaved);
    return isRefusal(keg) ? refuse(target, text, keg) : save(target, keg);
  }

  function refreshBriefly(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, SECOND_OPINION_MS);
      void work.refresh().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  function announce(result: ScanResult): ScanResult {
    device.feedback(result.accepted ? 'accepted' : 'refused');
    return result;
  }

  return {
    async scan(target, text, source) {
      const result = await attempt(target, text, source);
      if (result.accepted || !contradictsRecord(result.refusal) || !online.getState()) {
        return announce(result);
      }
      await refreshBriefly();
      return announce(await attempt(target, text, source));
    },
    async loadAndDeliver(target, keg) {
      const load = eventOf({ runId: target.runId, stopId: null, kind: 'load' }, keg);
      return announce(await save(target, keg, load));
    },
  };
}

function refuse(
  target: ScanTarget,
  text: string,
  refused: Refusal,
  keg: ListedKeg | null = null,
): ScanResult {
  const scannedText = storableText(text.trim(), SCANNED_TEXT_MAX_LENGTH);
  return {
    accepted: false,
    keg,
    scannedText,
    refusal: refused,
    offer: offerAfter(refused, target),
  };
}
