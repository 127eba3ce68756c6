import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { CapturePreview } from '@/components/photos/CapturePreview';
import { Viewfinder } from '@/components/photos/Viewfinder';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { PHOTO_TITLES } from '@/domain/photos/target';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';

export function PhotoCaptureScreen({
  navigation,
  route,
}: ScreenProps<'PhotoCapture'>): ReactElement {
  const { target } = route.params;
  const title = PHOTO_TITLES[target.kind];
  const access = useCameraAccess();
  const focused = useIsFocused();
  const [broken, setBroken] = useState(false);
  const close = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const { previewUri, busy, problem, shoot, retake, keep } = usePhotoCapture(target, close);

  if (access.state === 'denied') {
    const where = access.canAsk ? 'here, or in your phone’s settings' : 'in your phone’s settings';
    return (
      <Screen title={title}>
        <EmptyState
          icon="camera-outline"
          title="Turn on the camera"
          message={`Kegaroo needs the camera to take photos. Allow it ${where}.`}
        >
          {access.canAsk && <Button compact label="Allow camera" onPress={access.ask} />}
          <Button
            compact
            variant={access.canAsk ? 'outline' : 'primary'}
            icon="settings"
            label="Open settings"
            onPress={access.openSettings}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (broken && !previewUri) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="camera-outline"
          title="The camera didn’t start"
          message="Close any other app that is using it, then try again."
        >
          <Button compact label="Try again" onPress={() => setBroken(false)} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <View className="flex-1 bg-scrim">
      {access.state === 'asking' && <Loading label="Opening the camera" />}
      {access.state === 'granted' && focused && (
        <Viewfinder
          title={title}
          covered={previewUri !== null}
          busy={busy}
          problem={problem}
          onShutter={shoot}
          onBroken={() => setBroken(true)}
          onClose={close}
        />
      )}
      {previewUri ? (
        <CapturePreview
          uri={previewUri}
          busy={busy}
          problem={problem}
          onRetake={retake}
          onUse={keep}
          onClose={close}
        />
      ) : null}
    </View>
  );
}
