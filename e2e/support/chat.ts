import type { Page } from '@playwright/test';

import type { Onboarding } from '@/api/generated';

import { confirmSheet, pressButton } from './controls';
import { test as base, type TestUser } from './fixtures';
import { createMatch } from './trades';
import { t } from './translations';

interface Trade {
  /** Offers an armchair in band 2. */
  deniz: TestUser;
  /** Offers a camera in band 2. */
  elif: TestUser;
  matchId: string;
  chatPath: string;
}

export const test = base.extend<{
  createTrade: (partnerProfile?: Partial<Onboarding>) => Promise<Trade>;
}>({
  createTrade: ({ createTrader, moderator }, use) =>
    use(async (partnerProfile) => {
      const [deniz, elif] = await Promise.all([
        createTrader({ displayName: 'Deniz' }),
        createTrader({ displayName: 'Elif', ...partnerProfile }),
      ]);
      const { id: matchId } = await createMatch(deniz, elif, moderator);
      return { deniz, elif, matchId, chatPath: `/chats/${matchId}` };
    }),
});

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
