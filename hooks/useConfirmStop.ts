import { useState } from 'react';
import { refusal } from '@/domain/errors';
import { noteField } from '@/domain/work/records';
import { countsDiffer } from '@/domain/work/stopRules';
import type { StopView } from '@/domain/work/view';
import { useStopDraft } from './useStopDraft';
import { useSubmit } from './useSubmit';

interface ConfirmStopModel {
  silent: boolean;
  needsNote: boolean;
  note: string;
  noteError: string | null;
  error: string | null;
  busy: boolean;
  setNote: (note: string) => void;
  confirm: () => void;
}

function faultIn(note: string): string | null {
  if (!note.trim()) return refusal('note_required').message;
  return noteField.safeParse(note).error?.issues[0]?.message ?? null;
}

export function useConfirmStop(stop: StopView, onConfirmed: () => void): ConfirmStopModel {
  const [{ silent, note }, change] = useStopDraft(stop);
  const { busy, error, submit } = useSubmit();
  const [tried, setTried] = useState(false);
  const { id: stopId, delivered, collected } = stop;
  const needsNote = countsDiffer(stop, { delivered, collected });
  const noteFault = needsNote ? faultIn(note) : null;

  return {
    silent,
    needsNote,
    note,
    noteError: tried ? noteFault : null,
    error,
    busy,
    setNote: (text) => change({ note: text }),
    confirm() {
      setTried(true);
      if (noteFault) return;
      const summary = { delivered, collected, silent, note: needsNote ? note : null };
      submit({ action: 'confirm', stopId, ...summary }, () => {
        onConfirmed();
        change({ note: '' });
      });
    },
  };
}
