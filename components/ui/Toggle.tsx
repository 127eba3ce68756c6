import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSwitchPress } from './DoubleTapGuard';
import { Icon } from './Icon';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is too small for a gloved thumb. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactElement {
  const press = useSwitchPress(() => onChange(!value));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      {...press}
      className="min-h-16 flex-row items-center gap-3 rounded-3xl border border-line bg-card px-4 py-2 active:bg-raised"
    >
      <View className="flex-1">
        <Text variant="heading">{label}</Text>
        <Text variant="detail">{hint}</Text>
      </View>
      <View
        className={`h-8 w-14 justify-center rounded-full border px-1 ${value ? 'items-end border-primary bg-primary' : 'items-start border-control bg-raised'}`}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-full ${value ? 'bg-page' : 'bg-soft'}`}
        >
          {value && <Icon name="checkmark" size={16} colour="primary" />}
        </View>
      </View>
    </Pressable>
  );
}
