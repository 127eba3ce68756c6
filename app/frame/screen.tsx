import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '@/components/ui/ActionBar';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { TitleBar } from '@/components/ui/TitleBar';
import { OfflineBanner } from './offline-banner';
import { SyncStatus } from './sync-status';

// A focused field stays clear of the pinned buttons, with room for its error.
const FIELD_CLEARANCE = 130;

interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  /**
   * `scroll` has the gutter and the gaps between cards. `form` adds room for the keyboard.
   * `fixed` is bare, for a camera, a map or a list that scrolls by itself.
   */
  body?: 'scroll' | 'form' | 'fixed';
  /** These two are for a `scroll` body. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  /** Buttons pinned to the bottom, each with `className="grow"`. */
  actions?: ReactNode;
  /** Pass false where the screen has no room for it, or says it in its own way. */
  offlineBanner?: boolean;
  children?: ReactNode;
}

/** The frame of every screen after Sign-in. */
export function Screen({
  title,
  subtitle,
  body = 'scroll',
  onRefresh,
  scrollRef,
  actions,
  offlineBanner = true,
  children,
}: ScreenFrameProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === 'tab';
  const actionBar = actions ? <ActionBar>{actions}</ActionBar> : null;

  return (
    <KeyboardAvoidingView
      enabled={body === 'fixed'}
      behavior="padding"
      // The keyboard covers the home bar, so the buttons no longer need to clear it.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1 bg-page"
        style={{ paddingBottom: isTab || actions ? 0 : insets.bottom }}
      >
        <TitleBar
          title={title}
          subtitle={subtitle}
          onBack={isTab ? undefined : navigation.goBack}
          right={<SyncStatus />}
        />
        {offlineBanner && <OfflineBanner />}
        {body === 'fixed' && <View className="flex-1">{children}</View>}
        {body === 'scroll' && (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            {children}
          </ScrollView>
        )}
        {body === 'form' ? (
          <>
            <KeyboardAwareScrollView
              bottomOffset={FIELD_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: insets.bottom }}>{actionBar}</KeyboardStickyView>
          </>
        ) : (
          actionBar
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 14, padding: 16 } });
