import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard, restGuardedButtons, useGuardedPress } from './DoubleTapGuard';

interface OverlayProps {
  label: string;
  onClose: () => void;
  placement: 'bottom' | 'centre';
  children: ReactNode;
}

/** The scrim under a sheet or dialog. It keeps its child between the status bar and the keyboard. */
export function Overlay({ label, onClose, placement, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The tap that asks a question must not also answer it.
  useLayoutEffect(() => restGuardedButtons(), []);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a present or dismiss that comes during another's animation, and then takes no touch.
      animationType="none"
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim/60">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            onAccessibilityEscape={onClose}
            className={`flex-1 ${placement === 'bottom' ? 'justify-end' : 'justify-center'}`}
            style={{ paddingTop: insets.top + 24 }}
          >
            <DoubleTapGuard>
              <Backdrop onPress={onClose} />
            </DoubleTapGuard>
            {children}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const press = useGuardedPress(onPress);
  return <Pressable aria-hidden tabIndex={-1} {...press} className="absolute inset-0" />;
}
