import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

interface CodeFieldProps {
  value: string;
  autoFocus: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

/** Keeps the keyboard open from one code to the next. */
export function CodeField({ value, autoFocus, onChange, onSubmit }: CodeFieldProps): ReactElement {
  return (
    <TextField
      label="Keg code"
      icon="keypad"
      value={value}
      autoFocus={autoFocus}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      submitBehavior="submit"
      // react-native-web knows only this older name for it.
      blurOnSubmit={false}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      trailing={<IconButton variant="primary" icon="add" label="Add keg" onPress={onSubmit} />}
      className="flex-1"
    />
  );
}
