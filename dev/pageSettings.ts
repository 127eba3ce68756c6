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
