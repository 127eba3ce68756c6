import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useAppServices } from '@/contexts/AppServicesContext';
import { PHOTOS_MAX, refuseIfFull, type PhotoTarget } from '@/domain/photos/target';
import { countHeld, type PhotoView } from '@/domain/photos/view';
import { useLive } from '@/hooks/useLive';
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
  const online = useLive(useAppServices().online);
  const { retry, refused } = usePhotoActions();
  const held = countHeld(photos);
  const canAdd = editable && !refuseIfFull(target, held);

  return (
    <View className="gap-3">
      {label ? (
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          <Text variant="detail">{`${held} of ${PHOTOS_MAX[target.kind]}`}</Text>
        </View>
      ) : null}
      <PhotoGrid
        photos={photos}
        onOpen={({ id }) => navigation.navigate('PhotoViewer', { photoId: id })}
        onAdd={canAdd ? () => navigation.navigate('PhotoCapture', { target }) : undefined}
      />
      {photos.map(({ id, state, problem }, index) =>
        // With no signal, the screen already says why a photo waits.
        problem && (online || state === 'rejected') ? (
          <Banner
            key={id}
            tone={state === 'rejected' ? 'bad' : 'waiting'}
            title={`Photo ${index + 1}`}
            message={problem}
            action={{ label: 'Retry', onPress: () => void retry(id) }}
          />
        ) : null,
      )}
      <FieldError message={refused} />
    </View>
  );
}
