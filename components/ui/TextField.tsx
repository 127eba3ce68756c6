import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { palette } from '@/theme/palette';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string | null;
  /** Shows "33 / 500" under the field. Unlike `maxLength`, it never cuts what was pasted. */
  countTo?: number;
  /** A control at the end of the field, such as "Show password". */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  icon,
  error,
  countTo,
  trailing,
  className = '',
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const length = input.value?.length ?? 0;
  const restingBorder = error ? 'border-alarm' : 'border-control';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        className={`flex-row items-center gap-2.5 rounded-2xl border bg-card pl-4 ${trailing ? 'pr-1' : 'pr-4'} ${focused ? 'border-primary' : restingBorder}`}
      >
        {icon && <Icon name={icon} colour={focused ? 'primary' : 'muted'} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? undefined}
          placeholderTextColor={palette.muted}
          selectionColor={palette.primary}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className={`min-w-0 flex-1 px-0 py-3 font-regular text-[16px] text-ink web:outline-none ${input.multiline ? 'max-h-40 min-h-24' : 'min-h-14'}`}
          {...input}
        />
        {trailing}
      </View>
      {error || countTo ? (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FieldError message={error} />
          </View>
          {countTo ? (
            <Text variant="caption" colour={length > countTo ? 'bad' : 'soft'}>
              {length} / {countTo}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
