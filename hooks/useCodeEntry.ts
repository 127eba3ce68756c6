import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ScanResult } from '@/domain/work/scanResult';

interface CodeEntryModel {
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

/** The field empties at once for the next code. One that names no keg comes back to be corrected. */
export function useCodeEntry(enter: (text: string) => Promise<ScanResult>): CodeEntryModel {
  const [value, setValue] = useState('');
  return {
    value,
    onChange: setValue,
    onSubmit() {
      setValue('');
      if (!value.trim()) return Keyboard.dismiss();
      void enter(value).then(({ keg }) => {
        if (!keg) setValue((next) => next || value);
      });
    },
  };
}
