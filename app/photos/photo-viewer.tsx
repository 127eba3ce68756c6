import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { PhotoFacts } from '@/components/photos/PhotoFacts';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Loading } from '@/components/ui/Loading';
import { PHOTO_TITLES } from '@/domain/photos/target';
import { useIsRemovable } from '@/hooks/useIsRemovable';
import { usePhoto } from '@/hooks/usePhoto';
import { usePhotoActions } from '@/hooks/usePhotoActions';
import { usePhotoSource } from '@/hooks/usePhotoSource';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoId } = route.params;
  const photo = usePhoto(photoId);
  const source = usePhotoSource(photoId, 'full');
  const removable = useIsRemovable(photo);
  const { problemOf, retry, remove, refused } = usePhotoActions();
  const problem = photo && problemOf(photo);
  const [asking, setAsking] = useState(false);
  const title = photo ? PHOTO_TITLES[photo.target.kind] : 'Photo';

  async function removeAndLeave(): Promise<void> {
    setAsking(false);
    if (photo && (await remove(photo.id)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={title}
      body="fixed"
      offlineBanner={!source.problem}
      actions={
        removable && (
          <Button
            variant="danger"
            icon="trash"
            label="Remove photo"
            onPress={() => setAsking(true)}
            className="grow"
          />
        )
      }
    >
      <View className="flex-1 justify-center bg-scrim">
        {source.uri ? (
          <PhotoImage uri={source.uri} label={title} fit="contain" />
        ) : source.problem ? (
          <EmptyState
            icon="image-outline"
            title="Can’t show this photo"
            message={source.problem}
            className="m-4"
          >
            <Button compact label="Try again" onPress={source.retry} />
          </EmptyState>
        ) : (
          <Loading label="Getting the photo" />
        )}
      </View>

      {photo && (
        <View className="gap-2.5 bg-bar px-4 py-3">
          <PhotoFacts photo={photo} />
          {problem ? (
            <Banner
              tone={photo.state === 'rejected' ? 'bad' : 'waiting'}
              message={problem}
              action={{ label: 'Retry', onPress: () => void retry(photo.id) }}
            />
          ) : null}
          {source.uri && source.problem ? (
            <Banner
              tone="neutral"
              title="This is a small copy"
              message={source.problem}
              action={{ label: 'Try again', onPress: source.retry }}
            />
          ) : null}
          <FieldError message={refused} />
        </View>
      )}

      <DiscardDialog
        visible={asking}
        title="Remove this photo?"
        message="It is deleted from this phone and from the dairy’s records."
        discardLabel="Remove"
        keepLabel="Keep photo"
        onDiscard={removeAndLeave}
        onKeep={() => setAsking(false)}
      />
    </Screen>
  );
}
