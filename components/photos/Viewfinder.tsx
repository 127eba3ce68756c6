import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TorchButton } from '@/components/camera/TorchButton';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

// Keeps the shutter above where Retake and Use photo appear, so a second tap lands on neither.
const SHUTTER_CLEARANCE = 72;
const CAPTURE = { quality: 0.92, imageType: 'jpg' } as const;

interface ViewfinderProps {
  title: string;
  /** A preview lies over it. The camera keeps running, so that a retake needs no wait. */
  covered: boolean;
  busy: boolean;
  problem: string | null;
  onShutter: (takePicture: () => Promise<string>) => void;
  onBroken: () => void;
  onClose: () => void;
}

export function Viewfinder({
  title,
  covered,
  busy,
  problem,
  onShutter,
  onBroken,
  onClose,
}: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const insets = useSafeAreaInsets();
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const takePicture = async (): Promise<string> =>
    (await camera.current!.takePictureAsync(CAPTURE)).uri;

  return (
    <View className="flex-1">
      <CameraView
        ref={camera}
        facing="back"
        enableTorch={torch && !covered}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setReady(true)}
        onMountError={onBroken}
        style={StyleSheet.absoluteFill}
      />
      {!covered && (
        <View
          className="flex-1 gap-4 px-4"
          style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + SHUTTER_CLEARANCE }}
        >
          <View className="flex-row items-center justify-between gap-2">
            <IconButton
              large
              variant="overlay"
              icon="close"
              label="Close camera"
              onPress={onClose}
            />
            <View className="shrink rounded-full bg-scrim/60 px-4 py-2">
              <Text role="heading" variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            </View>
            <TorchButton on={torch} onChange={setTorch} />
          </View>
          <View className="flex-1" />
          {problem ? (
            <View className="rounded-2xl bg-page">
              <Banner tone="bad" message={problem} />
            </View>
          ) : null}
          <Pressable
            role="button"
            aria-label="Take photo"
            disabled={!ready || busy}
            onPress={() => onShutter(takePicture)}
            className={`h-24 w-24 self-center rounded-full border-4 border-ink bg-scrim/60 p-1.5 active:opacity-60 ${ready && !busy ? '' : 'opacity-40'}`}
          >
            <View className="flex-1 rounded-full bg-ink" />
          </Pressable>
        </View>
      )}
    </View>
  );
}
