import { useState } from 'react';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import { isRefusal, refusal } from '@/domain/errors';
import { matchKeg } from '@/domain/kegCodes';
import type { IssueType } from '@/domain/model';
import { noteField } from '@/domain/work/records';
import { useBusy } from './useBusy';
import { useIssuePhotos } from './useIssuePhotos';

/** What is already known of a problem when its form opens. */
export interface ProblemSeed {
  stopId: string;
  type?: IssueType;
  note?: string;
  /** These two come from a refused scan. */
  kegId?: string;
  scannedText?: string;
  /** The problem is the reason for skipping the stop. */
  skip?: boolean;
}

interface ProblemValues {
  type: IssueType | null;
  note: string;
  kegCode: string;
  keepOpen: boolean;
}

interface ProblemForm {
  /** Made up front, so that photos can be taken before the problem is saved. */
  issueId: string;
  values: ProblemValues;
  errors: Partial<Record<'type' | 'note' | 'kegCode' | 'save', string>>;
  busy: boolean;
  saved: boolean;
  unsaved: boolean;
  change: (values: Partial<ProblemValues>) => void;
  save: () => void;
  discard: () => void;
}

export function useProblemForm(seed: ProblemSeed): ProblemForm {
  const { device } = useAppServices();
  const { work } = useDriver();
  const { stopId, scannedText, note: givenNote = '' } = seed;
  const [issueId] = useState(() => device.newId());
  const photos = useIssuePhotos(issueId);
  const [values, setValues] = useState<ProblemValues>({
    type: seed.type ?? null,
    note: givenNote,
    kegCode: '',
    // One odd keg seldom ends a delivery that is under way.
    keepOpen: scannedText !== undefined,
  });
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<ProblemForm['errors']>({});
  const [saved, setSaved] = useState(false);
  const [busy, run] = useBusy();

  const { type, note, keepOpen } = values;
  const kegCode = values.kegCode.trim();
  const faults = {
    type: type ? undefined : 'Choose one of these.',
    note: noteField.safeParse(note).error?.issues[0]?.message,
  };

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
    issueId,
    values,
    errors: tried ? { ...faults, ...failure } : failure,
    busy: busy || saved,
    saved,
    unsaved: !saved && (note.trim() !== givenNote || kegCode !== '' || photos.count > 0),
    change(changed) {
      setValues((before) => ({ ...before, ...changed }));
      if (changed.kegCode !== undefined) setFailure({});
    },
    save: () => run(() => save().catch(() => setFailure({ save: refusal('not_saved').message }))),
    discard: () => void photos.discard(),
  };
}
