import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TorchButton } from '@/components/camera/TorchButton';
import { AimFrame } from '@/components/scan/AimFrame';
import { LabelCamera } from '@/components/scan/LabelCamera';
import { ResultStrip } from '@/components/scan/ResultStrip';
import { Banner } from '@/components/ui/Banner';
import type { LoggedScan } from '@/domain/work/scanLog';
import type { ScanCamera } from '@/hooks/useScanCamera';

interface ScannerInputProps {
  camera: ScanCamera;
  latest: LoggedScan | null;
  /** Given while codes are typed instead of read. */
  codeField: ReactElement | null;
  onRead: (text: string) => void;
}

/** The top of the Scanner. The camera stays on behind the code field, so that its torch does. */
export function ScannerInput({
  camera,
  latest,
  codeField,
  onRead,
}: ScannerInputProps): ReactElement {
  // Android has one camera for the whole app, and a problem's photo needs it next.
  const focused = useIsFocused();
  const [torch, setTorch] = useState(false);
  const working = camera.state === 'granted';
  // On a small phone, the field and its result need all the room above the keyboard.
  const keyboardOpen = useKeyboardState(({ isVisible }) => isVisible);

  return (
    <View className={`overflow-hidden bg-raised ${codeField ? '' : 'h-[54%]'}`}>
      {working && focused && (
        <LabelCamera torch={torch} onRead={codeField ? undefined : onRead} onFail={camera.fail} />
      )}
      {codeField ? (
        <View className="gap-2.5 border-b border-raised bg-bar px-4 py-3">
          {camera.state === 'denied' && !keyboardOpen && (
            <Banner
              icon="videocam-off"
              message="Camera access is off. Turn it on to scan."
              action={{ label: 'Settings', onPress: camera.openSettings }}
            />
          )}
          {camera.state === 'failed' && !keyboardOpen && (
            <Banner
              icon="videocam-off"
              message="The camera did not start."
              action={{ label: 'Try again', onPress: camera.retry }}
            />
          )}
          <View className="flex-row items-end gap-2.5">
            {codeField}
            {working && <TorchButton on={torch} onChange={setTorch} />}
          </View>
          <ResultStrip result={latest} hint="Type each code. Hyphens are optional." />
        </View>
      ) : (
        <>
          <View className="mb-16 flex-1 py-3">
            <AimFrame result={latest} />
          </View>
          {working && (
            <TorchButton on={torch} onChange={setTorch} className="absolute right-3 top-3" />
          )}
          <View className="absolute inset-x-4 bottom-3">
            <ResultStrip
              result={latest}
              hint={working ? 'Point at one label at a time' : 'Starting the camera…'}
            />
          </View>
        </>
      )}
    </View>
  );
}
