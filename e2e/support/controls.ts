import type { Locator, Page } from '@playwright/test';

import { t } from './translations';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectRadio(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function getHomeTab(page: Page): Locator {
  return page.getByRole('tab', { name: t('navigation.home'), exact: true });
}

/** `sheetTitle` is needed while another sheet with such a button is still closing. */
export function getSheetButton(page: Page, name: string, sheetTitle?: string): Locator {
  return page.getByRole('dialog', { name: sheetTitle }).getByRole('button', { name, exact: true });
}

/** Presses the button `name` in the open sheet, and waits until the sheet has closed. */
export async function confirmSheet(page: Page, name: string, sheetTitle?: string): Promise<void> {
  await getSheetButton(page, name, sheetTitle).click();
  await page.getByRole('dialog', { name: sheetTitle }).waitFor({ state: 'detached' });
}
