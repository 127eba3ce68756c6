import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface PhotoImageProps {
  uri: string;
  label: string;
  fit: 'cover' | 'contain';
}

/** A local photo that fills its parent. A disk cache would keep a copy after the photo is removed. */
export function PhotoImage({ uri, label, fit }: PhotoImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
