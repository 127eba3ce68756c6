import { toCanvas } from 'qrcode';

/** What the browser's camera is pointed at. */
export type CameraScene =
  | { kind: 'nothing' }
  | { kind: 'label'; code: string }
  /** The frame takes the image's own size, so a photo of it has the same pixels. */
  | { kind: 'image'; url: string }
  /** The driver has refused the camera permission. */
  | { kind: 'denied' }
  /** The computer's real camera. */
  | { kind: 'webcam' };

const WIDTH = 720;
const HEIGHT = 720;
const QR_SIZE = 260;

export async function drawScene(scene: CameraScene): Promise<ImageBitmap> {
  if (scene.kind === 'image') {
    const image = new Image();
    image.src = scene.url;
    await image.decode();
    return createImageBitmap(image);
  }
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext('2d')!;
  drawSteel(pen);
  if (scene.kind === 'label') await drawLabel(pen, scene.code);
  return canvas.transferToImageBitmap();
}

function drawSteel(pen: OffscreenCanvasRenderingContext2D): void {
  const steel = pen.createLinearGradient(0, 0, WIDTH, 0);
  steel.addColorStop(0, '#1e293b');
  steel.addColorStop(0.45, '#7c8ba1');
  steel.addColorStop(1, '#1e293b');
  pen.fillStyle = steel;
  pen.fillRect(0, 0, WIDTH, HEIGHT);
}

async function drawLabel(pen: OffscreenCanvasRenderingContext2D, code: string): Promise<void> {
  const left = (WIDTH - QR_SIZE) / 2;
  const top = (HEIGHT - QR_SIZE) / 2 - 14;
  pen.fillStyle = 'white';
  pen.roundRect(left - 14, top - 6, QR_SIZE + 28, QR_SIZE + 40, 18);
  pen.fill();
  pen.drawImage(await toCanvas(code, { width: QR_SIZE, margin: 2 }), left, top);
  pen.fillStyle = 'black';
  pen.font = 'bold 24px sans-serif';
  pen.textAlign = 'center';
  pen.fillText(code, WIDTH / 2, top + QR_SIZE + 20, QR_SIZE);
}
