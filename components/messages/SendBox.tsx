import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MESSAGE_MAX_LENGTH } from '@/domain/chat/messages';
import { palette } from '@/theme/palette';

const COUNT_FROM = MESSAGE_MAX_LENGTH * 0.9;

interface SendBoxProps {
  text: string;
  error: string | null;
  onChange: (text: string) => void;
  onSend: () => void;
  onPhoto: () => void;
}

export function SendBox({ text, error, onChange, onSend, onPhoto }: SendBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View className="w-full gap-1.5">
      <FieldError message={error} />
      {text.length > COUNT_FROM && (
        <Text variant="caption" colour={text.length > MESSAGE_MAX_LENGTH ? 'bad' : 'soft'}>
          {text.length} / {MESSAGE_MAX_LENGTH}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton variant="outline" icon="camera" label="Send a photo" onPress={onPhoto} />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
          value={text}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={palette.muted}
          selectionColor={palette.primary}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          className={`max-h-32 min-h-12 min-w-0 flex-1 rounded-3xl border bg-card px-4 py-3 font-regular text-[16px] leading-[22px] text-ink web:outline-none web:[field-sizing:content] ${focused ? 'border-primary' : 'border-control'}`}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          disabled={!text.trim()}
          onPress={onSend}
        />
      </View>
    </View>
  );
}
