import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { PHONE_VIEWPORT, REPOSITORY_ROOT, SMALL_PHONE_VIEWPORT } from './environment';
import { findLayoutDefects } from './findLayoutDefects';
import { getLanguage } from './translations';
import { isVariantSelected } from './variants';

// Sheets and lists animate from JavaScript, which gives no signal when it has finished.
const ANIMATION_DURATION_MS = 500;

function haveImagesLoaded(): boolean {
  return Array.from(document.images).every((image) => image.complete || image.loading === 'lazy');
}

/** Writes `screenshots/<variant>/<name>.png` in both colour schemes and widths, and checks each. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const variant = `${getLanguage()}-${colorScheme}-${viewport.width}`;
      if (!isVariantSelected(variant)) {
        continue;
      }
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForFunction(haveImagesLoaded);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(REPOSITORY_ROOT, 'screenshots', variant, `${name}.png`),
      });
      expect.soft(await page.evaluate(findLayoutDefects), `${variant}/${name}`).toEqual([]);
    }
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
}
