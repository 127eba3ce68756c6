import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { countOf } from '@/domain/plurals';
import { useIssuePhotos } from '@/hooks/useIssuePhotos';
import { useStrayPhotos } from '@/hooks/useStrayPhotos';
import { PhotoSet } from './photo-set';

interface IssuePhotosProps {
  stopId: string;
  issueId: string;
  editable?: boolean;
}

export function IssuePhotos({
  stopId,
  issueId,
  editable = false,
}: IssuePhotosProps): ReactElement | null {
  const { photos } = useIssuePhotos(issueId);
  const strays = useStrayPhotos(stopId, issueId);
  if (!editable && photos.length === 0) return null;

  return (
    <View className="gap-3">
      <PhotoSet
        label={editable ? 'Photos (optional)' : undefined}
        target={{ kind: 'issue', stopId, issueId }}
        photos={photos}
        editable={editable}
      />
      {editable && strays.count > 0 && (
        <Banner
          tone={strays.problem ? 'bad' : 'primary'}
          icon="images"
          message={
            strays.problem ??
            `You took ${countOf(strays.count, 'photo')} here for a problem that was not saved.`
          }
          action={{ label: 'Attach', onPress: strays.attach }}
        />
      )}
    </View>
  );
}
