import type { Page } from '@playwright/test';

import { getBubbles, getBubbleTexts, getComposer, typeAndSend } from '../support/chat';
import { confirmSheet, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { fetchItem, fetchMatch } from '../support/queries';
import { waitForStoredSlice } from '../support/storage';
import { test } from '../support/tradeFixtures';
import { sendMessage, setPrice } from '../support/trades';
import { t } from '../support/translations';

async function scrollUpToMessage(page: Page, text: string): Promise<void> {
  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_500);
    await expect(page.getByText(text, { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
}

async function fillCancellation(page: Page): Promise<void> {
  await pressButton(page, t('common.moreOptions'));
  await pressButton(page, t('chat.menu.cancelTrade'));
  await page.getByRole('radio', { name: 'Couldn’t meet' }).click();
}

test('a message that the server has stored is marked as sent', async ({ trade, openApp }) => {
  const page = await openApp(trade.deniz, trade.chatPath);

  await typeAndSend(page, 'Merhaba');

  await expect(getBubbles(page)).toHaveAttribute('aria-label', /^You: Merhaba .* Sent$/);
});

test('a message is marked as read once the partner opens the chat', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  await sendMessage(deniz, matchId, 'Merhaba');
  const denizPage = await openApp(deniz, chatPath);
  await expect(getBubbles(denizPage)).toHaveAttribute('aria-label', /Sent$/);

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
  await expect(page.getByText(`${markup} set their price: 7,200 TL`)).toBeVisible();
});

test('a draft survives a restart', async ({ trade, openApp }) => {
  const page = await openApp(trade.deniz, trade.chatPath);
  await getComposer(page).fill('Cumartesi uygun mu');
  await waitForStoredSlice(page, 'chatDrafts', 'Cumartesi');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('Cumartesi uygun mu');
});

test.describe('a chat of 60 messages', () => {
  test.beforeEach(async ({ trade: { deniz, elif, matchId } }) => {
    for (let messageNumber = 1; messageNumber <= 60; messageNumber += 1) {
      await sendMessage(messageNumber % 2 === 0 ? deniz : elif, matchId, `Mesaj ${messageNumber}`);
    }
  });

  test('loads its older history on scrolling up', async ({ trade, openApp }) => {
    const page = await openApp(trade.deniz, trade.chatPath);
    await expect(page.getByText('Mesaj 60')).toBeInViewport();

    await scrollUpToMessage(page, 'Mesaj 1');

    await expect(page.getByText('Mesaj 1', { exact: true })).toBeInViewport();
  });

  test('jumps to a message that arrived while it was scrolled up', async ({ trade, openApp }) => {
    const { deniz, elif, matchId, chatPath } = trade;
    const page = await openApp(deniz, chatPath);
    await expect(page.getByText('Mesaj 60')).toBeInViewport();
    await scrollUpToMessage(page, 'Mesaj 1');
    await sendMessage(elif, matchId, 'Orada mısın?');
    const jumpButton = page.getByRole('button', { name: t('chat.jumpToLatest') });
    await expect(jumpButton).toContainText('1');

    await jumpButton.click();

    await expect(page.getByText('Orada mısın?')).toBeInViewport();
    await expect(jumpButton).toBeHidden();
  });
});

test('cancelling a trade closes the chat for both users', async ({ trade, openApp }) => {
  const { deniz, elif, chatPath } = trade;
  const [denizPage, elifPage] = [await openApp(deniz, chatPath), await openApp(elif, chatPath)];
  await fillCancellation(denizPage);

  await confirmSheet(denizPage, t('chat.cancellation.submit'), t('chat.cancellation.title'));

  await expect(elifPage.getByText('Deniz cancelled the trade: Couldn’t meet')).toBeVisible();
  await expect(getComposer(elifPage)).toHaveCount(0);
  await expect(getComposer(denizPage)).toHaveCount(0);
});

test('cancelling a trade withdraws the user’s item on request', async ({ trade, openApp }) => {
  const { deniz, matchId, chatPath } = trade;
  const { own } = await fetchMatch(deniz, matchId);
  const page = await openApp(deniz, chatPath);
  await fillCancellation(page);

  await page.getByRole('checkbox').click();
  await confirmSheet(page, t('chat.cancellation.submit'), t('chat.cancellation.title'));

  await expect.poll(async () => (await fetchItem(deniz, own.item.id)).state).toBe('withdrawn');
});

test('a blocked user cancels the trade from the read-only chat', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  await elif.api.put(`/blocks/${deniz.id}`);
  const page = await openApp(deniz, chatPath);

  await pressButton(page, t('chat.menu.cancelTrade'));
  await page.getByRole('radio').first().click();
  await confirmSheet(page, t('chat.cancellation.submit'));

  expect((await fetchMatch(deniz, matchId)).state).toBe('cancelled');
});
