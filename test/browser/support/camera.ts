import type { WorkPhase } from '@emt/domain';
import type { BrowserContext, Page } from '@playwright/test';
import { createCanvasCamera, type CanvasCamera } from '../../../dev/canvas-camera';
import { drawLabel } from '../../../dev/pictures/label';
import { drawScene, type Scene } from '../../../dev/pictures/scenes';
import { dataUrlOf } from '../../../dev/pictures/svg';

declare const testCamera: CanvasCamera;

/** Replaces the lens alone. The permission is still the browser's own. */
export const installCamera = (context: BrowserContext) =>
  context.addInitScript(`
    globalThis.testCamera = (${createCanvasCamera})();
    if (navigator.mediaDevices) navigator.mediaDevices.getUserMedia = async () => {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
      return testCamera.open();
    };
  `);

/** What is in front of a page's camera. It sees black at first, and again after a reload. */
export function cameraOf(page: Page) {
  const show = (svg: string) => page.evaluate((url) => testCamera.show(url), dataUrlOf(svg));
  return {
    showCode: (code: string) => show(drawLabel(code)),
    showScene: (phase: WorkPhase = 'before', scene: Scene = 'machine') => show(drawScene(scene, phase)),
  };
}
