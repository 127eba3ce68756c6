import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PHOTO_TITLES } from '@/domain/photos/target';
import type { PhotoView } from '@/domain/photos/view';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  photos: PhotoView[];
  onOpen: (photo: PhotoView) => void;
  /** Left out when no more may be added. */
  onAdd?: () => void;
}

export function PhotoGrid({ photos, onOpen, onAdd }: PhotoGridProps): ReactElement {
  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-3">
      {photos.map((photo, index) => (
        <View key={photo.id} className="w-[33.3%] px-1">
          <PhotoTile
            photo={photo}
            name={`${PHOTO_TITLES[photo.target.kind]} ${index + 1}`}
            onPress={() => onOpen(photo)}
          />
        </View>
      ))}
      {onAdd && (
        <View className="w-[33.3%] px-1">
          <Pressable
            role="button"
            aria-label="Add photo"
            onPress={() => onAdd()}
            className="aspect-[8/7] items-center justify-center gap-0.5 rounded-2xl border border-dashed border-primary active:bg-primary/10"
          >
            <Icon name="camera" size={24} colour="primary" />
            <Text
              variant="tag"
              colour="primary"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              Add photo
            </Text>
          </Pressable>
        </View>
      )}
    </View>
  );
}
