import type { CanvasCamera } from './camera/canvasCamera';
import type { CameraScene } from './camera/scenes';

/** A test sets these before the page's scripts run, so that one build serves any server. */
export interface PageSettings {
  apiUrl?: string;
  /** Pass false to have the app alone on the page. */
  panel?: boolean;
  cameraScene?: CameraScene;
}

declare global {
  interface Window {
    kegarooSettings?: PageSettings;
    kegarooCamera?: CanvasCamera;
  }
}

/** `?panel=off` gives the app alone, on the browser's own camera, position and network. */
export function readPageSettings(): PageSettings {
  const alone = new URLSearchParams(window.location.search).get('panel') === 'off';
  return {
    ...(alone && { panel: false, cameraScene: { kind: 'webcam' } }),
    ...window.kegarooSettings,
  };
}
