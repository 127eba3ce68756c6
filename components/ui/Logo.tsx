import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import logo from '@/assets/logo.png';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image source={logo} style={{ width: size, height: size }} />
    </View>
  );
}
