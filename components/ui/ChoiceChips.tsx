import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string | null;
}

/** One choice among a few, all in view. Choosing one moves none of them. */
export function ChoiceChips<Value extends string | number>({
  label,
  hideLabel = false,
  choices,
  value,
  onChange,
  error,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View className="gap-2">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap justify-between gap-2"
      >
        {choices.map((choice) => {
          const chosen = choice.value === value;
          return (
            <Pressable
              key={choice.value}
              role="radio"
              aria-label={choice.label}
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              className={`min-h-12 min-w-[48.5%] max-w-full flex-row items-center gap-1.5 rounded-full border px-3 py-2 active:opacity-70 ${chosen ? 'border-primary bg-primary/10' : 'border-control'}`}
            >
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={20}
                colour={chosen ? 'primary' : 'muted'}
              />
              <Text variant="strong" colour={chosen ? 'primary' : 'ink'} className="shrink">
                {choice.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
