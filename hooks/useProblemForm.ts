import { useState } from 'react';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import { isRefusal, refusal } from '@/domain/errors';
import { matchKeg } from '@/domain/kegCodes';
import type { IssueType } from '@/domain/model';
import type { ProblemSeed } from '@/domain/work/problems';
import { noteField } from '@/domain/work/records';
import type { StopView } from '@/domain/work/view';
import { useBusy } from './useBusy';
import { useIssuePhotos } from './useIssuePhotos';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import { useStop } from './useStop';

interface ProblemValues {
  type: IssueType | null;
  note: string;
  kegCode: string;
  keepOpen: boolean;
}

type Faults = Partial<Record<'type' | 'note' | 'kegCode' | 'save', string>>;

interface ProblemForm {
  /** Undefined once its run has left the phone. */
  stop: StopView | undefined;
  /** Made up front, so that photos can be taken before the problem is saved. */
  issueId: string;
  values: ProblemValues;
  errors: Faults;
  /** For beside the button, since the field at fault may have scrolled out of view. */
  summary: string | undefined;
  busy: boolean;
  saved: boolean;
  /** Leaving by it also deletes the photos. */
  guard: LeaveGuard;
  change: (values: Partial<ProblemValues>) => void;
  save: () => void;
}

function summarise({ type, note, kegCode, save }: Faults, typeName: string): string | undefined {
  const fields = [type && typeName, note && 'note', kegCode && 'keg'].filter(Boolean);
  return fields.length > 0 ? `Check the ${fields.join(' and the ')}.` : save;
}

export function useProblemForm(seed: ProblemSeed): ProblemForm {
  const { device } = useAppServices();
  const { work } = useDriver();
  const { stopId, scannedText, note: givenNote = '' } = seed;
  const stop = useStop(stopId)?.stop;
  const [issueId] = useState(() => device.newId());
  const { photos, discard } = useIssuePhotos(issueId);
  const [values, setValues] = useState<ProblemValues>({
    type: seed.type ?? null,
    note: givenNote,
    kegCode: '',
    // One odd keg seldom ends a delivery that is under way.
    keepOpen: scannedText !== undefined,
  });
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<Faults>({});
  const [saved, setSaved] = useState(false);
  const [busy, run] = useBusy();

  const { type, note, keepOpen } = values;
  const kegCode = values.kegCode.trim();
  const faults = {
    type: type ? undefined : 'Choose one of these.',
    note: noteField.safeParse(note).error?.issues[0]?.message,
  };
  const errors = tried ? { ...faults, ...failure } : failure;
  const edited = note.trim() !== givenNote || kegCode !== '' || photos.length > 0;
  const guard = useLeaveGuard(edited && !saved && stop !== undefined, () => void discard());

  async function save(): Promise<void> {
    const keg = kegCode ? matchKeg(await work.kegsResembling(kegCode), kegCode, 'typed') : null;
    setTried(true);
    if (keg && isRefusal(keg)) return setFailure({ kegCode: keg.message });
    if (!type || faults.note) return;

    const reason = { id: issueId, stopId, type, note };
    const refused = await work.submit(
      seed.skip
        ? { action: 'skip', ...reason }
        : { action: 'issue', ...reason, kegId: keg?.id ?? seed.kegId, scannedText, keepOpen },
    );
    setFailure({ save: refused?.message });
    setSaved(!refused);
  }

  return {
    stop,
    issueId,
    values,
    errors,
    summary: summarise(errors, seed.skip ? 'reason' : 'type'),
    busy: busy || saved,
    saved,
    guard,
    change(changed) {
      setValues((before) => ({ ...before, ...changed }));
      if (changed.kegCode !== undefined) setFailure({});
    },
    save: () => run(() => save().catch(() => setFailure({ save: refusal('not_saved').message }))),
  };
}
