import type { Locator, Page } from '@playwright/test';

import { t } from './translations';

export function getItemCard(page: Page, title: string): Locator {
  return page.getByRole('button', { name: title });
}

export function searchHome(page: Page, text: string): Promise<void> {
  return page.getByRole('searchbox', { name: t('home.search') }).fill(text);
}

export function selectRadio(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export async function openFilterSheet(page: Page): Promise<Locator> {
  await page
    .getByRole('button', { name: t('common.filters') })
    .first()
    .click();
  return page.getByRole('dialog', { name: t('common.filters') });
}

export function openCitySheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: t('home.changeLocation', { location: '' }) }).click();
}

/** Resolves once the stored cache, which the next launch reads, contains each of `texts`. */
export async function waitForStoredCache(page: Page, ...texts: string[]): Promise<void> {
  await page.waitForFunction(
    (expectedTexts) =>
      expectedTexts.every((text) => localStorage.getItem('persist:apiCache')?.includes(text)),
    texts,
  );
}

export function getAuctionFields(hoursLeft: number) {
  const auctionEndsAt = new Date(Date.now() + hoursLeft * 60 * 60 * 1000).toISOString();
  return { mode: 'auction', auctionEndsAt } as const;
}
