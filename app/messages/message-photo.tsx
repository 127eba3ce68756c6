import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePhotoSource } from '@/hooks/usePhotoSource';

/** Its size is fixed, so that the thread does not jump as photos load. */
export function MessagePhoto({ photoId }: { photoId: string }): ReactElement {
  const navigation = useNavigation();
  const { uri, problem, retry } = usePhotoSource(photoId, 'thumbnail');
  const failed = !uri && problem !== null;
  return (
    <Pressable
      role="button"
      aria-label={failed ? 'Photo not loaded. Try again' : 'Open photo'}
      onPress={() => (failed ? retry() : navigation.navigate('PhotoViewer', { photoId }))}
      className="my-1 h-40 w-52 max-w-full items-center justify-center gap-1 overflow-hidden rounded-xl bg-raised active:opacity-70"
    >
      {uri ? (
        <PhotoImage uri={uri} label="Photo" fit="cover" />
      ) : (
        <>
          <Icon name={failed ? 'refresh' : 'image'} size={28} colour="muted" />
          <Text variant="tag" className="px-3 text-center">
            {failed ? 'Photo not loaded. Try again' : 'Loading photo'}
          </Text>
        </>
      )}
    </Pressable>
  );
}
