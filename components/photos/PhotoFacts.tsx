import type { ReactElement } from 'react';
import { View } from 'react-native';
import { longDate, timeOfDay } from '@/components/format';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { PhotoView } from '@/domain/photos/view';
import { photoStatuses } from './photoStatus';

export function PhotoFacts({ photo }: { photo: PhotoView }): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="strong">Taken at {timeOfDay(photo.takenAt)}</Text>
          <Text variant="caption">{longDate(photo.takenAt)}</Text>
        </View>
        <Pill {...photoStatuses[photo.state]} />
      </View>
      {photo.state === 'uploading' && (
        <ProgressBar label="Upload progress" value={photo.progress} max={1} />
      )}
    </View>
  );
}
