import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { PhotoView } from '@/domain/photos/view';
import { tones } from '@/theme/tones';
import { PhotoImage } from './PhotoImage';
import { photoStatuses } from './photoStatus';

interface PhotoTileProps {
  photo: PhotoView;
  name: string;
  onPress: () => void;
}

export function PhotoTile({ photo, name, onPress }: PhotoTileProps): ReactElement {
  const { label, icon, tone } = photoStatuses[photo.state];
  const { colour } = tones[tone];
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${label}`}
      onPress={() => onPress()}
      className="gap-1.5 active:opacity-70"
    >
      <View
        className={`aspect-[8/7] items-center justify-center overflow-hidden rounded-2xl border bg-raised ${photo.state === 'rejected' ? 'border-alarm' : 'border-line'}`}
      >
        <Icon name="image" size={24} colour="muted" />
        <PhotoImage uri={photo.thumbnailUri} label={name} fit="cover" />
        {photo.state === 'uploading' && (
          <View className="absolute bottom-0 w-full bg-scrim/60 p-2">
            <ProgressBar label="Upload progress" value={photo.progress} max={1} />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-1">
        <Icon name={icon} size={14} colour={colour} />
        <Text variant="tag" colour={colour} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
