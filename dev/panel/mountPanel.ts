import type { CanvasCamera } from '@/dev/camera/canvasCamera';

export function mountPanel(_: { apiUrl: string; camera: CanvasCamera }): void {}
