import type { Page } from '@playwright/test';

import { formatBand } from '@/utils/money';

import { pressButton } from './controls';
import { type DemoPhoto, getDemoPhotoPath } from './trades';
import { getLanguage, t } from './translations';

export const UPLOAD_PATH = /^\/items\/[^/]+\/photos$/;

export function getPhotoTile(page: Page, position: number, total: number) {
  return page.getByRole('button', { name: t('item.photos.label', { position, total }) });
}

export async function addPhotos(page: Page, photos: DemoPhoto[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('editor.photos.gallery'));
  await (await fileChooser).setFiles(photos.map(getDemoPhotoPath));
}

/** Fills the required text and choices of the first step, with a piece of furniture. */
export async function fillDetails(page: Page, title: string): Promise<void> {
  await page.getByLabel(t('editor.details.title')).fill(title);
  await page.getByRole('button', { name: t('common.item.category') }).click();
  await page.getByRole('radio', { name: getLanguage() === 'tr' ? 'Mobilya' : 'Furniture' }).click();
  await page.getByRole('radio', { name: t('common.condition.good') }).click();
}

export function chooseBand(page: Page, band: number): Promise<void> {
  return page.getByRole('radio', { name: formatBand(band, getLanguage()) }).click();
}

/** Moves from a valid first step to the last one, choosing band 2. */
export async function advanceToLastStep(page: Page): Promise<void> {
  await pressButton(page, t('common.next'));
  await chooseBand(page, 2);
  await pressButton(page, t('common.next'));
}
