import type { Page } from '@playwright/test';

import { confirmSheet, pressButton } from './controls';
import { t } from './translations';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: t('chat.composer.placeholder') });
}

export function getBubbles(page: Page) {
  return page.getByTestId('message-bubble');
}

/** Returns the visible bubbles' text from top to bottom. A recycling list has no DOM order. */
export function getBubbleTexts(page: Page): Promise<string[]> {
  return getBubbles(page).evaluateAll((bubbles) =>
    bubbles
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((bubble) => bubble.firstElementChild?.textContent ?? ''),
  );
}

export async function typeAndSend(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await pressButton(page, t('chat.composer.send'));
}

export function getPriceField(page: Page) {
  return page.getByRole('textbox', { name: t('prices.own') });
}

export async function enterPrice(page: Page, text: string): Promise<void> {
  await page.getByTestId('price-card-own').click();
  await getPriceField(page).fill(text);
  await pressButton(page, t('prices.sheet.save'));
  await getPriceField(page).waitFor({ state: 'detached' });
}

export async function confirmAgreement(page: Page): Promise<void> {
  await pressButton(page, t('prices.agreement.agree'));
  await confirmSheet(page, t('prices.agreement.agree'));
}
