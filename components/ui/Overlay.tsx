import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TapShield } from './TapShield';

interface OverlayProps {
  label: string;
  onClose: () => void;
  placement: 'bottom' | 'centre';
  children: ReactNode;
}

/** The scrim under a sheet or dialog. It keeps its child between the status bar and the keyboard. */
export function Overlay({ label, onClose, placement, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim/60">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            onAccessibilityEscape={onClose}
            className={`flex-1 ${placement === 'bottom' ? 'justify-end' : 'justify-center'}`}
            style={{ paddingTop: insets.top + 24 }}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              className="absolute inset-0"
            />
            {children}
          </View>
        </KeyboardAvoidingView>
        <TapShield />
      </View>
    </Modal>
  );
}
