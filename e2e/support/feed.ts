import type { Locator, Page } from '@playwright/test';

import { t } from './translations';

export function getItemCard(page: Page, title: string): Locator {
  return page.getByRole('button', { name: title });
}

export function searchHome(page: Page, text: string): Promise<void> {
  return page.getByRole('searchbox', { name: t('home.search') }).fill(text);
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
