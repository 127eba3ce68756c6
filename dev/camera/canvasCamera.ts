import { drawScene, type CameraScene } from './scenes';

const FRAME_MS = 66;

export interface CanvasCamera {
  /** Resolves once the scene is in the picture. */
  show(scene: CameraScene): Promise<void>;
  /** Someone who automates the page had already put a camera of their own in the browser's place. */
  wasScripted: boolean;
  browserPermission(): Promise<PermissionStatus>;
}

/**
 * Answers `getUserMedia` with a canvas, so that the app's real camera component and QR decoder
 * can be given something to look at on a computer that has no kegs and no webcam.
 */
export function installCanvasCamera(firstScene: CameraScene = { kind: 'nothing' }): CanvasCamera {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d', { alpha: false })!;
  const wasScripted = !String(navigator.mediaDevices.getUserMedia).includes('[native code]');
  const openWebcam = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  let scene = firstScene;
  let picture = drawScene(scene);

  async function paint(): Promise<void> {
    const frame = await picture;
    if (canvas.width !== frame.width) canvas.width = frame.width;
    if (canvas.height !== frame.height) canvas.height = frame.height;
    pen.drawImage(frame, 0, 0);
  }

  navigator.mediaDevices.getUserMedia = async (constraints) => {
    if (scene.kind === 'denied') throw new DOMException('Permission denied', 'NotAllowedError');
    if (scene.kind === 'webcam') return openWebcam(constraints);
    await paint();
    const stream = canvas.captureStream();
    const track = stream.getVideoTracks()[0]!;
    // A camera that doesn't say which way it faces is taken for a front one, and mirrored.
    const settings = track.getSettings.bind(track);
    track.getSettings = () => ({ ...settings(), facingMode: 'environment' });
    // A canvas yields a frame only when it is painted.
    const timer = setInterval(() => (stream.active ? paint() : clearInterval(timer)), FRAME_MS);
    return stream;
  };

  const queryBrowser = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async (permission) => {
    if (permission.name !== 'camera' || scene.kind === 'webcam') return queryBrowser(permission);
    return { state: scene.kind === 'denied' ? 'denied' : 'granted' } as PermissionStatus;
  };

  return {
    wasScripted,
    browserPermission: () => queryBrowser({ name: 'camera' }),
    show(next) {
      scene = next;
      picture = drawScene(next);
      return paint();
    },
  };
}
