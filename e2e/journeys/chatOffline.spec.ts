import type { PageMessageResponse } from '@/api/generated';

import { getBubbles, getBubbleTexts, getComposer, typeAndSend } from '../support/chat';
import { pressButton } from '../support/controls';
import { expect, type TestUser } from '../support/fixtures';
import { forceOffline } from '../support/networkStates';
import { waitForSocketConnection } from '../support/socket';
import { waitForStoredCache, waitForStoredSlice } from '../support/storage';
import { test } from '../support/tradeFixtures';
import { sendMessage } from '../support/trades';
import { t } from '../support/translations';

async function fetchMessageBodies(user: TestUser, matchId: string): Promise<string[]> {
  const { results } = await user.api.get<PageMessageResponse>(`/matches/${matchId}/messages`);
  return results.map(({ body }) => body);
}

test('three messages sent offline arrive once and in order after a restart', async ({
  trade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = trade;
  await sendMessage(elif, matchId, 'Merhaba');
  const [denizPage, elifPage] = [await openApp(deniz, chatPath), await openApp(elif, chatPath)];
  await waitForStoredCache(denizPage, 'getMatch(', 'getChatHistory(');

  const restoreConnection = await forceOffline(denizPage);
  for (const text of ['Bir', 'İki', 'Üç']) {
    await typeAndSend(denizPage, text);
  }
  await sendMessage(elif, matchId, 'Orada mısın?');
  await waitForStoredSlice(denizPage, 'sendQueue', 'Üç');
  await denizPage.reload();
  await expect(denizPage.getByText(t('chat.status.waiting'))).toBeVisible();
  await expect.poll(() => getBubbleTexts(denizPage)).toEqual(['Merhaba', 'Bir', 'İki', 'Üç']);
  await restoreConnection();

  const expectedTexts = ['Merhaba', 'Orada mısın?', 'Bir', 'İki', 'Üç'];
  await expect.poll(() => getBubbleTexts(elifPage)).toEqual(expectedTexts);
  await expect.poll(() => getBubbleTexts(denizPage)).toEqual(expectedTexts);
  expect(await fetchMessageBodies(deniz, matchId)).toEqual(expectedTexts);
});

test('a chat that was never opened is readable after an offline launch', async ({
  trade,
  openApp,
}) => {
  const { deniz, elif, matchId } = trade;
  await sendMessage(elif, matchId, 'Merhaba');
  await sendMessage(elif, matchId, 'Orada mısın?');
  const page = await openApp(deniz);
  await waitForStoredCache(page, 'chats(', 'getInbox(', 'getChatHistory(');
  await forceOffline(page);

  await page.goto('/messages');
  await page.getByRole('button', { name: /Elif/ }).click();

  await expect.poll(() => getBubbleTexts(page)).toEqual(['Merhaba', 'Orada mısın?']);
});

test('offline, a price change and Agreed say that they need a connection', async ({
  pricedTrade,
  openApp,
}) => {
  const page = await openApp(pricedTrade.deniz, pricedTrade.chatPath);
  await getComposer(page).waitFor();
  await forceOffline(page);
  await expect(page.getByTestId('price-summary')).toContainText(t('prices.summary.offline'));

  await pressButton(page, t('prices.agreement.agree'));
  await page.getByTestId('price-card-own').click();

  await expect(page.getByText(t('chat.needsConnection'))).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a message whose response is lost gives one row and one bubble', async ({
  trade,
  openApp,
}) => {
  const { deniz, matchId, chatPath } = trade;
  // Without the socket's copy, only a retry can confirm the message.
  const page = await openApp(deniz, chatPath, { socket: 'blocked' });
  await getComposer(page).waitFor();
  let postCount = 0;
  await page.route(
    ({ pathname }) => pathname.endsWith('/messages'),
    async (route) => {
      if (route.request().method() !== 'POST' || ++postCount > 1) {
        return route.fallback();
      }
      await route.fetch();
      await route.abort();
    },
  );

  const retryResponse = page.waitForResponse((response) => response.request().method() === 'POST');
  await typeAndSend(page, 'Merhaba');
  await retryResponse;

  await expect(getBubbles(page)).toHaveAttribute('aria-label', /^You: Merhaba .* Sent$/);
  expect(await fetchMessageBodies(deniz, matchId)).toEqual(['Merhaba']);
});

test('a refused message shows the reason and can be deleted', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  const page = await openApp(deniz, chatPath);
  await getComposer(page).waitFor();
  const restoreConnection = await forceOffline(page);
  await typeAndSend(page, 'Merhaba');
  await elif.api.post(`/matches/${matchId}/cancellation`, { reason: 'other' });

  await restoreConnection();
  await expect(page.getByText(`Not sent. ${t('errors.chat_read_only')}`)).toBeVisible();
  await pressButton(page, t('common.delete'));

  await expect(getBubbles(page)).toHaveCount(0);
});

test('after three reconnects, one message gives an unread count of 1', async ({
  trade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = trade;
  const page = await openApp(deniz, chatPath, { socket: 'connected' });
  await getComposer(page).waitFor();
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('navigation.messages') }).click();
  for (let reconnectCount = 0; reconnectCount < 3; reconnectCount += 1) {
    const restoreConnection = await forceOffline(page);
    await page.getByRole('alert').waitFor();
    await waitForSocketConnection(page, restoreConnection);
  }

  await sendMessage(elif, matchId, 'Merhaba');

  const chatRow = page.getByRole('button', { name: /Elif/ });
  await expect(chatRow.getByText('1', { exact: true })).toBeVisible();
  await chatRow.click();
  await expect.poll(() => getBubbleTexts(page)).toEqual(['Merhaba']);
});
