import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

const discs = [
  { colour: 'primary', classes: 'border-primary/50 bg-primary/15' },
  { colour: 'lilac', classes: 'border-lilac/50 bg-lilac/15' },
  { colour: 'waiting', classes: 'border-waiting/50 bg-waiting/15' },
  { colour: 'blossom', classes: 'border-blossom/50 bg-blossom/15' },
  { colour: 'good', classes: 'border-good/50 bg-good/15' },
] as const;

const sizes = {
  small: { classes: 'h-9 w-9', text: 'tag' },
  medium: { classes: 'h-11 w-11', text: 'action' },
  large: { classes: 'h-14 w-14', text: 'title' },
  huge: { classes: 'h-24 w-24', text: 'figure' },
} as const;

function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

function discFor(name: string): (typeof discs)[number] {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return discs[sum % discs.length] ?? discs[0];
}

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: keyof typeof sizes;
}

/** The picture covers the initials, which show while it loads and when there is no signal. */
export function Avatar({ name, url, size = 'medium' }: AvatarProps): ReactElement {
  const disc = discFor(name);
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full border ${sizes[size].classes} ${disc.classes}`}
    >
      <Text variant={sizes[size].text} colour={disc.colour} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {url ? (
        <Image
          source={{ uri: url }}
          recyclingKey={url}
          accessibilityLabel={name}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
