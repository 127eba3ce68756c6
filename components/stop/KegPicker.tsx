import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { normaliseCode } from '@/domain/kegCodes';
import { suggestCodes } from '@/domain/work/problems';
import type { StopView } from '@/domain/work/view';

const SUGGESTIONS_MAX = 6;

interface KegPickerProps {
  stop: StopView;
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Any of the dairy's kegs can be typed. Those of this stop are a tap away. */
export function KegPicker({ stop, value, error, onChange }: KegPickerProps): ReactElement {
  const choices = suggestCodes(stop, value)
    .slice(0, SUGGESTIONS_MAX)
    .map((code) => ({ value: code, label: code }));

  return (
    <View className="gap-2.5">
      <TextField
        label="Keg (optional)"
        icon="qr-code"
        placeholder="Keg code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={value}
        error={error}
        onChangeText={onChange}
        trailing={
          value ? (
            <IconButton icon="close" colour="soft" label="Clear keg" onPress={() => onChange('')} />
          ) : null
        }
      />
      {choices.length > 0 && (
        <ChoiceChips
          hideLabel
          label="Kegs at this stop"
          choices={choices}
          value={normaliseCode(value)}
          onChange={onChange}
        />
      )}
    </View>
  );
}
