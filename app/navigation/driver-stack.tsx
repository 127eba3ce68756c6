import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ThreadScreen } from '@/app/messages/thread';
import { PhotoCaptureScreen } from '@/app/photos/photo-capture';
import { PhotoViewerScreen } from '@/app/photos/photo-viewer';
import { LogProblemScreen } from '@/app/run/log-problem';
import { NavigateScreen } from '@/app/run/navigate';
import { RunDetailScreen } from '@/app/run/run-detail';
import { ScannerScreen } from '@/app/run/scanner';
import { StopScreen } from '@/app/run/stop';
import { palette } from '@/theme/palette';
import { DriverTabs } from './driver-tabs';
import { navigationRef } from './navigation-ref';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const font = { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' } as const;

const theme: Theme = {
  ...DarkTheme,
  colors: {
    primary: palette.primary,
    background: palette.page,
    card: palette.bar,
    text: palette.ink,
    border: palette.raised,
    notification: palette.primary,
  },
  fonts: { regular: font, medium: font, bold: font, heavy: font },
};

// From iOS 26 a swipe anywhere goes back, which a glove or a drag of the map would set off.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function DriverStack(): ReactElement {
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={DriverTabs} />
        <Stack.Screen name="RunDetail" component={RunDetailScreen} />
        <Stack.Screen name="Navigate" component={NavigateScreen} />
        <Stack.Screen name="Stop" component={StopScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="LogProblem" component={LogProblemScreen} />
        <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
