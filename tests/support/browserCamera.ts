import type { Page } from '@playwright/test';
import type { CameraScene } from '@/dev/camera/scenes';
import { addPageSettings } from './browserApp';

/** Chooses what the app's real camera component sees, now and after a reload. */
export function createCamera(page: Page) {
  let setting: Awaited<ReturnType<typeof addPageSettings>> | undefined;

  async function show(cameraScene: CameraScene) {
    await setting?.dispose();
    setting = await addPageSettings(page, { cameraScene });
    await page.evaluate((scene) => window.kegarooCamera?.show(scene), cameraScene);
  }

  return {
    showLabel: (code: string) => show({ kind: 'label', code }),
    showImage: (image: Buffer) =>
      show({ kind: 'image', url: `data:;base64,${image.toString('base64')}` }),
    showNothing: () => show({ kind: 'nothing' }),
    /** Refuses the permission, until something is shown again. */
    deny: () => show({ kind: 'denied' }),
  };
}
