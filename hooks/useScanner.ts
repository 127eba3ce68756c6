import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import type { CodeSource } from '@/domain/kegCodes';
import {
  dismissScan,
  EMPTY_SCAN_LOG,
  logScan,
  type RefusedScan,
  type ScanLog,
} from '@/domain/work/scanLog';
import { scanProgress, type ScanProgress } from '@/domain/work/scanProgress';
import type { ScanResult, ScanTarget } from '@/domain/work/scanResult';
import type { WorkView } from '@/domain/work/view';
import { useBusy } from './useBusy';
import { useLabelGate } from './useLabelGate';
import { useLive } from './useLive';
import { useSubmit } from './useSubmit';

export interface ScannerModel extends ScanLog {
  /** Null once the run has left the phone. */
  progress: ScanProgress | null;
  van: WorkView['van'];
  undoError: string | null;
  clearUndoError: () => void;
  read: (text: string) => void;
  enter: (text: string) => Promise<ScanResult>;
  loadAndDeliver: (refused: RefusedScan) => void;
  dismiss: (refused: RefusedScan) => void;
  undo: (eventId: string) => void;
}

export function useScanner(target: ScanTarget): ScannerModel {
  const { scanner, work } = useDriver();
  const view = useLive(work.view);
  const [log, setLog] = useState(EMPTY_SCAN_LOG);
  const [, runOffer] = useBusy();
  const { submit, error, clearError } = useSubmit();

  // Scans overlap freely: one that waits for the server's opinion does not hold up the next.
  async function scan(text: string, source: CodeSource): Promise<ScanResult> {
    const result = await scanner.scan(target, text, source);
    setLog((before) => logScan(before, { ...result, target, typed: source === 'typed' }));
    return result;
  }
  const read = useLabelGate((text) => void scan(text, 'camera'));

  function loadAndDeliver({ keg, target: wanted }: RefusedScan): void {
    if (!keg) return;
    runOffer(async () => {
      const result = await scanner.loadAndDeliver(wanted, keg);
      setLog((before) => logScan(before, { ...result, target: wanted }));
    });
  }

  function dismiss(refused: RefusedScan): void {
    setLog((before) => dismissScan(before, refused));
  }

  function undo(eventId: string): void {
    submit({ action: 'undo', eventId }, () => setLog((before) => ({ ...before, latest: null })));
  }

  return {
    ...log,
    progress: scanProgress(view, target),
    van: view.van,
    undoError: error,
    clearUndoError: clearError,
    read,
    enter: (text) => scan(text, 'typed'),
    loadAndDeliver,
    dismiss,
    undo,
  };
}
