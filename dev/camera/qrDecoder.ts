import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera would fetch its decoder from a CDN at the first scan, which fails with no signal. */
export function installQrDecoder(): void {
  void prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(decoderFile).uri },
    fireImmediately: true,
  });
  Object.assign(globalThis, { BarcodeDetector });
}
