import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TitleBar } from '@/components/ui/TitleBar';
import { PhotoImage } from './PhotoImage';

interface CapturePreviewProps {
  uri: string;
  busy: boolean;
  problem: string | null;
  onRetake: () => void;
  onUse: () => void;
  onClose: () => void;
}

export function CapturePreview({
  uri,
  busy,
  problem,
  onRetake,
  onUse,
  onClose,
}: CapturePreviewProps): ReactElement {
  return (
    <View className="absolute inset-0 bg-scrim">
      <TitleBar title="Check your photo" onBack={onClose} />
      <View className="flex-1">
        <PhotoImage uri={uri} label="The photo that you just took" fit="contain" />
      </View>
      {problem ? <Banner tone="bad" message={problem} className="m-4" /> : null}
      <ActionBar>
        <Button
          variant="outline"
          icon="refresh"
          label="Retake"
          disabled={busy}
          onPress={onRetake}
          className="grow"
        />
        <Button icon="checkmark" label="Use photo" busy={busy} onPress={onUse} className="grow" />
      </ActionBar>
    </View>
  );
}
