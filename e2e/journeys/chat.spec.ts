import type { ItemDetail, MatchResponse } from '@/api/generated';

import { getBubbles, getBubbleTexts, getComposer, typeAndSend } from '../support/chat';
import { pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { waitForStoredSlice } from '../support/storage';
import { test } from '../support/tradeFixtures';
import { sendMessage, setPrice } from '../support/trades';
import { t } from '../support/translations';

test('a message is ticked as sent, then as read once the partner opens the chat', async ({
  createTrade,
  openApp,
}) => {
  const { deniz, elif, chatPath } = await createTrade();
  const denizPage = await openApp(deniz, chatPath);

  await typeAndSend(denizPage, 'Merhaba');
  await expect(getBubbles(denizPage)).toHaveAttribute('aria-label', /^You: Merhaba .* Sent$/);
  const elifPage = await openApp(elif, chatPath);

  await expect(getBubbles(elifPage)).toContainText('Merhaba');
  await expect(getBubbles(denizPage)).toHaveAttribute('aria-label', /Read$/);
});

test('markup in a name or a message is shown as typed', async ({ createTrade, openApp }) => {
  const markup = '<b>x</b> {{price}}';
  const { deniz, elif, matchId, chatPath } = await createTrade({ displayName: markup });
  await setPrice(elif, matchId, 7_200);
  const page = await openApp(deniz, chatPath);

  await typeAndSend(page, '<b>x</b> {{name}} $t(chat.you)');

  await expect.poll(() => getBubbleTexts(page)).toEqual(['<b>x</b> {{name}} $t(chat.you)']);
  await expect(page.getByText(`${markup} entered a price: 7,200 TL`)).toBeVisible();
});

test('a draft survives a restart', async ({ createTrade, openApp }) => {
  const { deniz, chatPath } = await createTrade();
  const page = await openApp(deniz, chatPath);
  await getComposer(page).fill('Cumartesi uygun mu');
  await waitForStoredSlice(page, 'chatDrafts', 'Cumartesi');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('Cumartesi uygun mu');
});

test('scrolling up loads older history, and the jump button returns to a new message', async ({
  createTrade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = await createTrade();
  for (let index = 1; index <= 60; index += 1) {
    await sendMessage(index % 2 === 0 ? deniz : elif, matchId, `Mesaj ${index}`);
  }
  const page = await openApp(deniz, chatPath);
  await expect(page.getByText('Mesaj 60')).toBeInViewport();

  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_500);
    await expect(page.getByText('Mesaj 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
  await sendMessage(elif, matchId, 'Orada mısın?');
  const jumpButton = page.getByRole('button', { name: t('chat.jumpToLatest') });
  await expect(jumpButton).toContainText('1');
  await jumpButton.click();

  await expect(page.getByText('Orada mısın?')).toBeInViewport();
  await expect(jumpButton).toBeHidden();
});

test('cancelling closes the chat for both and withdraws the own item on request', async ({
  createTrade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = await createTrade();
  const [denizPage, elifPage] = [await openApp(deniz, chatPath), await openApp(elif, chatPath)];

  await pressButton(denizPage, t('common.moreOptions'));
  await pressButton(denizPage, t('chat.menu.cancelTrade'));
  await denizPage.getByRole('radio', { name: 'Couldn’t meet' }).click();
  await denizPage.getByRole('checkbox').click();
  await pressButton(denizPage, t('chat.cancellation.submit'));

  await expect(elifPage.getByText('Deniz cancelled the trade: Couldn’t meet')).toBeVisible();
  await expect(getComposer(elifPage)).toHaveCount(0);
  await expect(getComposer(denizPage)).toHaveCount(0);
  const { own } = await deniz.api.get<MatchResponse>(`/matches/${matchId}`);
  expect((await deniz.api.get<ItemDetail>(`/items/${own.item.id}`)).state).toBe('withdrawn');
});
