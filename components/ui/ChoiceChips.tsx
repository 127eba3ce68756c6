import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipsProps<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string | null;
}

/** One choice among a few, all in view. */
export function ChoiceChips<Value extends string | number | null>({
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
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {choices.map((choice) => {
          const chosen = choice.value === value;
          const icon = chosen ? 'checkmark-circle' : choice.icon;
          return (
            <Pressable
              key={String(choice.value)}
              role="radio"
              aria-label={choice.label}
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              className={`min-h-12 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 py-2 active:opacity-70 ${chosen ? 'border-primary bg-primary/10' : 'border-control'}`}
            >
              {icon && <Icon name={icon} size={18} colour={chosen ? 'primary' : 'soft'} />}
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
