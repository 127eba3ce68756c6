import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import type { ScanCamera } from './useScanCamera';
import type { ScannerModel } from './useScanner';

interface CodeEntryModel {
  /** Codes are typed instead of read, by choice or for want of a camera. */
  typing: boolean;
  /** Null while there is no camera to switch to. */
  switchInput: (() => void) | null;
  field: {
    value: string;
    autoFocus: boolean;
    onChange: (value: string) => void;
    onSubmit: () => void;
  };
  /** Asks before a code that was never tried is lost. */
  guard: LeaveGuard;
}

/** The field empties at once for the next code. One that names no keg comes back to be corrected. */
export function useCodeEntry({ enter, refused }: ScannerModel, camera: ScanCamera): CodeEntryModel {
  const [value, setValue] = useState('');
  const [chosen, setChosen] = useState(false);
  const noCamera = camera.state === 'denied' || camera.state === 'failed';
  const typing = chosen || noCamera;
  const code = value.trim();
  const untried = code !== '' && !refused.some(({ scannedText }) => scannedText === code);
  const guard = useLeaveGuard(typing && untried);

  function onSubmit(): void {
    setValue('');
    if (!code) return Keyboard.dismiss();
    void enter(value).then(({ keg }) => {
      if (!keg) setValue((next) => next || value);
    });
  }

  return {
    typing,
    switchInput: noCamera ? null : () => setChosen(!chosen),
    field: { value, autoFocus: chosen, onChange: setValue, onSubmit },
    guard,
  };
}
