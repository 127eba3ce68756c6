import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { PHOTOS_MAX, refuseIfFull, type PhotoTarget } from '@/domain/photos/target';
import { countHeld, type PhotoView } from '@/domain/photos/view';
import { usePhotoActions } from '@/hooks/usePhotoActions';

interface PhotoSetProps {
  label?: string;
  target: PhotoTarget;
  photos: PhotoView[];
  editable: boolean;
}

/** The photos of one stop or problem, with what is wrong with any of them. */
export function PhotoSet({ label, target, photos, editable }: PhotoSetProps): ReactElement {
  const navigation = useNavigation();
  const { problemOf, retry, refused } = usePhotoActions();
  const held = countHeld(photos);
  const canAdd = editable && !refuseIfFull(target, held);
  const count = `${held} of ${PHOTOS_MAX[target.kind]}`;
  const add = (): void => navigation.navigate('PhotoCapture', { target });

  // One row until there is a photo, which leaves a small phone room for what comes below.
  if (canAdd && photos.length === 0) {
    return (
      <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="label">{label}</Text>
          <Text variant="detail">{count}</Text>
        </View>
        <Button compact variant="outline" icon="camera" label="Add photo" onPress={add} />
      </View>
    );
  }

  return (
    <View className="gap-3">
      {label ? (
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          <Text variant="detail">{count}</Text>
        </View>
      ) : null}
      <PhotoGrid
        photos={photos}
        onOpen={({ id }) => navigation.navigate('PhotoViewer', { photoId: id })}
        onAdd={canAdd ? add : undefined}
      />
      {photos.map((photo, index) => {
        const problem = problemOf(photo);
        return problem ? (
          <Banner
            key={photo.id}
            tone={photo.state === 'rejected' ? 'bad' : 'waiting'}
            title={`Photo ${index + 1}`}
            message={problem}
            action={{ label: 'Retry', onPress: () => void retry(photo.id) }}
          />
        ) : null;
      })}
      <FieldError message={refused} />
    </View>
  );
}
