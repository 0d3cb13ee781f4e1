import { expect, type Locator, type Page, type ViewportSize } from '@playwright/test';
import path from 'node:path';

import { PHONE_VIEWPORT, REPOSITORY_ROOT, SMALL_PHONE_VIEWPORT } from './environment';
import { findLayoutDefects } from './findLayoutDefects';
import { TEXT_SCALE } from './textScale';
import { getLanguage } from './translations';
import { isVariantSelected } from './variants';

// Sheets and lists animate from JavaScript, which gives no signal when it has finished.
const ANIMATION_DURATION_MS = 500;
const MAX_SETTLE_ATTEMPTS = 5;
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** A media query reports its change in the next frame, and React renders before the page is idle. */
async function waitForRender(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
}

function haveImagesLoaded(): boolean {
  return Array.from(document.images).every((image) => image.complete || image.loading === 'lazy');
}

function isSheetAtBottomEdge(): boolean {
  const sheet = Array.from(document.querySelectorAll('[role="dialog"]')).at(-1);
  return !sheet || Math.abs(sheet.getBoundingClientRect().bottom - window.innerHeight) < 1;
}

/** A sheet whose content and container resize together can stop at a stale position. */
async function settleSheet(page: Page, viewport: ViewportSize): Promise<void> {
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (await page.evaluate(isSheetAtBottomEdge)) {
      return;
    }
    // Another resize makes the sheet evaluate its position again.
    await page.setViewportSize({ ...viewport, height: viewport.height - 1 });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.setViewportSize(viewport);
  }
}

async function resizeViewport(page: Page, viewport: ViewportSize): Promise<void> {
  if (page.viewportSize()?.width === viewport.width) {
    return;
  }
  await page.setViewportSize(viewport);
  if (await page.getByRole('dialog').last().isVisible()) {
    await settleSheet(page, viewport);
  }
}

function getOutputPath(variant: string, name: string): string {
  const suffix = TEXT_SCALE === 1 ? '' : `-text-${Math.round(TEXT_SCALE * 100)}`;
  return path.join(REPOSITORY_ROOT, 'screenshots', `${variant}${suffix}`, `${name}.png`);
}

interface CaptureOptions {
  /** An element to scroll to the middle of its container before each capture. */
  scrollTo?: Locator;
}

/** Writes `screenshots/<variant>/<name>.png` in both colour schemes and widths, and checks each. */
export async function captureScreen(
  page: Page,
  name: string,
  { scrollTo }: CaptureOptions = {},
): Promise<void> {
  for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
    const getVariant = (colorScheme: string) => `${getLanguage()}-${colorScheme}-${viewport.width}`;
    const colorSchemes = COLOR_SCHEMES.filter((scheme) => isVariantSelected(getVariant(scheme)));
    if (colorSchemes.length === 0) {
      continue;
    }
    await resizeViewport(page, viewport);
    await scrollTo?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.waitForFunction(haveImagesLoaded);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of colorSchemes) {
      const variant = getVariant(colorScheme);
      await page.emulateMedia({ colorScheme });
      await page.evaluate(waitForRender);
      await page.screenshot({ path: getOutputPath(variant, name) });
      expect.soft(await page.evaluate(findLayoutDefects), `${variant}/${name}`).toEqual([]);
    }
  }
  await resizeViewport(page, PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
}
