import '@/theme/global.css';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SignInScreen } from '@/app/auth/sign-in';
import { DriverStack } from '@/app/navigation/driver-stack';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FailureScreen } from '@/components/FailureScreen';
import { NativeViewsContext, type NativeViews } from '@/components/NativeViewsContext';
import { AppServicesContext, useAppServices } from '@/contexts/AppServicesContext';
import { DriverContext } from '@/contexts/DriverContext';
import type { Launch } from '@/contexts/launch';
import { fontFiles } from '@/theme/fonts';
import { palette } from '@/theme/palette';

interface AppParts {
  launching: Launch;
  views: NativeViews;
}

/** Gives the root component, built on what an entry point hands in. */
export function createApp({ launching, views }: AppParts): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function Kegaroo(): ReactElement {
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <NativeViewsContext value={views}>
              <LaunchGate launching={launching} />
            </NativeViewsContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

function LaunchGate({ launching }: { launching: Launch }): ReactElement | null {
  const services = useStore(launching);
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = services !== 'opening' && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (services === 'failed') {
    return (
      <FailureScreen
        title="Kegaroo can’t open its storage"
        message="If Kegaroo is open in another window, close that one. If your phone is full, free some space. Otherwise, update Kegaroo. Your saved work has not been touched."
        onRetry={() => void reloadAppAsync()}
      />
    );
  }
  return (
    <AppServicesContext value={services}>
      <ErrorBoundary>
        <SignInGate />
      </ErrorBoundary>
    </AppServicesContext>
  );
}

function SignInGate(): ReactElement {
  const { driver } = useStore(useAppServices().account.state);
  if (!driver) return <SignInScreen />;
  return (
    <DriverContext value={driver}>
      <DriverStack />
    </DriverContext>
  );
}
