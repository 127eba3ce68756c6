import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

interface LabelCameraProps {
  torch: boolean;
  /** Called again and again while a label is in view. Without it, the camera is only a torch. */
  onRead?: (text: string) => void;
  onFail: () => void;
}

export function LabelCamera({ torch, onRead, onFail }: LabelCameraProps): ReactElement {
  // Scanning takes no touch, so the phone would lock halfway through a load.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [ready, setReady] = useState(false);
  // A browser keeps the first handler, and a phone rebuilds its camera when one comes or goes.
  const reader = useRef(onRead);
  useLayoutEffect(() => {
    reader.current = onRead;
  });

  return (
    // It overhangs the top, which puts the picture's centre in the frame above the result strip.
    <View aria-hidden className="absolute inset-x-0 -top-16 bottom-0">
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        // An iPhone's torch stays dark if it is switched on before the camera runs.
        enableTorch={torch && ready}
        barcodeScannerSettings={QR_ONLY}
        // Android's `data` is tidied for display.
        onBarcodeScanned={({ raw, data }) => reader.current?.(raw ?? data)}
        onCameraReady={() => setReady(true)}
        onMountError={onFail}
      />
    </View>
  );
}
