import type { Page } from '@playwright/test';

import type { MatchResponse } from '@/api/generated';

import { captureScreen } from '../support/captureScreen';
import { getComposer, getPriceField, typeAndSend } from '../support/chat';
import { getSheetButton, pressButton } from '../support/controls';
import { HIGHEST_PRICE, LONGEST_DISPLAY_NAME } from '../support/longestValues';
import { acceptMeeting, proposeMeeting } from '../support/meetings';
import { BLANK_PAGE, forceError, forceLoading, forceOffline } from '../support/networkStates';
import { disableLongTimeouts } from '../support/timeouts';
import { test } from '../support/tradeFixtures';
import {
  acceptRequest,
  agreeToPrices,
  completeTrade,
  type DemoPhoto,
  publishItem,
  requestTrade,
  lockPrices,
  sendMessage,
  setPrice,
} from '../support/trades';
import { t } from '../support/translations';

const CELEBRATION_ANIMATION_MS = 1_200;
const MESSAGES_PATH = /^\/matches\/.+\/messages$/;

/** Blurs the field afterwards: it selects its text on focus, which a capture would show. */
async function fillPrice(page: Page, text: string): Promise<void> {
  await getPriceField(page).fill(text);
  await getPriceField(page).blur();
}

test('negotiation', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  const page = await openApp(deniz, chatPath);
  await page.getByText(t('chat.empty.title')).waitFor();
  await captureScreen(page, 'chat-empty');

  await sendMessage(elif, matchId, 'Merhaba! Kumaşta leke var mı?');
  await typeAndSend(page, 'Yok, yeni temizlendi.');
  await setPrice(elif, matchId, 7_200);
  await pressButton(page, t('prices.enter'));
  await fillPrice(page, '12,5');
  await captureScreen(page, 'chat-price-error');
  await fillPrice(page, '12000');
  await captureScreen(page, 'chat-price-sheet');

  await pressButton(page, t('prices.sheet.save'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await setPrice(deniz, matchId, 8_000);
  await sendMessage(elif, matchId, 'Bana uyar. Askısını ve bir makara filmi de eklerim.');
  const { lastSequence } = await agreeToPrices(elif, matchId);
  await elif.api.put(`/matches/${matchId}/read-position`, { sequence: lastSequence });
  await page.getByText(t('chat.events.other.agreed', { name: 'Elif' })).waitFor();
  await captureScreen(page, 'chat-negotiating');

  await pressButton(page, t('prices.agreement.agree'));
  await captureScreen(page, 'chat-agreement');
  await setPrice(elif, matchId, 9_000);
  await page.getByText(t('prices.agreement.changedTitle')).waitFor();
  await captureScreen(page, 'chat-agreement-stale');

  await getSheetButton(page, t('prices.agreement.notYet')).click();
  await forceOffline(page);
  await typeAndSend(page, 'Metrodayım, çıkınca bakıyorum.');
  await captureScreen(page, 'chat-offline');
});

test('lock, meeting and completion', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  await lockPrices(deniz, elif, matchId);
  await sendMessage(deniz, matchId, 'Harika. Cumartesi?');
  await sendMessage(elif, matchId, 'Hafta içi daha rahat olur. Hemen bir yer öneriyorum.');
  const page = await openApp(deniz, chatPath);
  await getComposer(page).waitFor();
  await captureScreen(page, 'chat-locked');

  const meeting = await proposeMeeting(elif, matchId);
  await page.getByText(meeting.placeName).waitFor();
  await captureScreen(page, 'chat-meeting-proposed');
  await acceptMeeting(deniz, meeting);
  await page.getByRole('button', { name: t('chat.meeting.open') }).waitFor();
  await captureScreen(page, 'chat-meeting-accepted');

  await pressButton(page, t('chat.completion.mark'));
  await captureScreen(page, 'chat-completion-sheet');
  await pressButton(page, t('chat.completion.confirm'));
  await page.getByText(t('chat.completion.waiting', { name: 'Elif' })).waitFor();
  await captureScreen(page, 'chat-completion-waiting');

  await elif.api.post(`/matches/${matchId}/completion`);
  await page.getByText(t('chat.completion.celebration')).waitFor();
  await page.getByText(t('chat.completion.celebration')).waitFor({ state: 'detached' });
  await captureScreen(page, 'chat-completed');
  await page.getByTestId('price-summary').click();
  await captureScreen(page, 'chat-summary-sheet');
});

test('longest values and cancellation', async ({ createTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = await createTrade({
    displayName: LONGEST_DISPLAY_NAME,
  });
  await setPrice(deniz, matchId, HIGHEST_PRICE);
  await setPrice(elif, matchId, 99_999);
  await sendMessage(elif, matchId, 'a'.repeat(90));
  const page = await openApp(deniz, chatPath);
  await getComposer(page).fill('Uzun bir mesaj. '.repeat(64));
  await getComposer(page).blur();
  await getComposer(page).evaluate((field) => field.scrollTo(0, 0));
  await captureScreen(page, 'chat-longest');
  await getComposer(page).clear();
  await pressButton(page, t('prices.hidePanel'));
  await captureScreen(page, 'chat-collapsed');

  await pressButton(page, t('common.moreOptions'));
  await captureScreen(page, 'chat-menu');
  await pressButton(page, t('chat.menu.cancelTrade'));
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'chat-cancel-sheet');
});

test('paying the highest price', async ({ createTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = await createTrade({
    displayName: LONGEST_DISPLAY_NAME,
  });
  await setPrice(deniz, matchId, 5_000);
  await setPrice(elif, matchId, HIGHEST_PRICE);
  const page = await openApp(deniz, chatPath);
  await pressButton(page, t('prices.agreement.agree'));
  await captureScreen(page, 'chat-agreement-paying');
  await getSheetButton(page, t('prices.agreement.agree')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'chat-agreed-paying');

  await agreeToPrices(elif, matchId);
  // The summary and the celebration have the same title, and the celebration closes by itself.
  const secondTitle = page.getByText(t('prices.locked.title')).nth(1);
  await secondTitle.waitFor();
  await secondTitle.waitFor({ state: 'detached' });
  await captureScreen(page, 'chat-locked-paying');

  await elif.api.post(`/matches/${matchId}/cancellation`, { reason: 'could_not_meet' });
  await page.getByText(t('prices.locked.cancelled')).waitFor();
  await captureScreen(page, 'chat-cancelled-after-lock');
});

test('celebration', async ({ pricedTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = pricedTrade;
  await agreeToPrices(deniz, matchId);
  const page = await openApp(deniz, chatPath);
  await getComposer(page).waitFor();
  await disableLongTimeouts(page);
  await agreeToPrices(elif, matchId);
  await page.getByText(t('prices.locked.title')).nth(1).waitFor();
  await page.waitForTimeout(CELEBRATION_ANIMATION_MS);
  await captureScreen(page, 'chat-lock-celebration');
});

test('even trade of a user under 18', async ({ createTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = await createTrade({ isMinor: true });
  await setPrice(deniz, matchId, 7_500);
  await setPrice(elif, matchId, 7_500);
  const page = await openApp(elif, chatPath);
  await page.getByText(t('common.difference.even')).waitFor();
  await captureScreen(page, 'chat-even-minor');

  await elif.api.put(`/blocks/${deniz.id}`);
  await page.getByText(t('prices.summary.frozen')).waitFor();
  await captureScreen(page, 'chat-blocked');
});

test('closed chats', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  await sendMessage(elif, matchId, 'Merhaba! Kumaşta leke var mı?');
  const page = await openApp(deniz, chatPath);
  await getComposer(page).waitFor();
  const reconnect = await forceOffline(page);
  await typeAndSend(page, 'Yok, yeni temizlendi.');
  await elif.api.post(`/matches/${matchId}/cancellation`, { reason: 'item_unavailable' });
  await reconnect();
  await page.getByText(t('chat.status.failed')).waitFor();
  await captureScreen(page, 'chat-cancelled');

  await pressButton(page, t('common.delete'));
  await elif.api.send('DELETE', '/me');
  await page.reload();
  await page.getByText(t('chat.readOnly.deleted')).waitFor();
  await captureScreen(page, 'chat-deleted-user');
});

test('loading and error', async ({ trade, openApp }) => {
  const { deniz, chatPath } = trade;
  const page = await openApp(deniz, BLANK_PAGE);
  await forceLoading(page, /^\/(chats|matches)/);
  await page.goto(chatPath);
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'chat-loading');

  await forceError(page, /^\/(chats|matches)/);
  await page.reload();
  await page.getByText(t('errors.service_unavailable')).waitFor();
  await captureScreen(page, 'chat-error');
});

test('history that is loading or failed', async ({ trade, openApp }) => {
  const { deniz, chatPath } = trade;
  const page = await openApp(deniz, BLANK_PAGE);
  await forceError(page, MESSAGES_PATH);
  const finishLoading = await forceLoading(page, MESSAGES_PATH);
  await page.goto(chatPath);
  await page.getByTestId('price-summary').waitFor();
  await captureScreen(page, 'chat-history-loading');

  await finishLoading();
  await page.getByText(t('errors.service_unavailable')).waitFor();
  await captureScreen(page, 'chat-history-error');
});

test('unread messages', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  await sendMessage(deniz, matchId, 'Pozometresi çalışıyor mu?');
  await deniz.api.put(`/matches/${matchId}/read-position`, { sequence: 1 });
  await sendMessage(elif, matchId, 'Evet, pili de yeni.');
  await sendMessage(elif, matchId, 'Buluşunca denersin.');
  await setPrice(deniz, matchId, 8_000);
  const page = await openApp(deniz, chatPath);
  await page.getByText(t('chat.newMessages')).waitFor();
  await captureScreen(page, 'chat-unread');
});

test('chat list in every stage', async ({ createTrader, moderator, openApp }) => {
  const deniz = await createTrader();
  async function createChat(displayName: string, ownPhoto: DemoPhoto, partnerPhoto: DemoPhoto) {
    const partner = await createTrader({ displayName });
    const ownItem = await publishItem(deniz, moderator, { photos: [ownPhoto] });
    const partnerItem = await publishItem(partner, moderator, { photos: [partnerPhoto] });
    const match = await acceptRequest(deniz, await requestTrade(partner, partnerItem, ownItem));
    return { partner, matchId: match.id };
  }
  const kerem = await createChat('Kerem', 'tent', 'bicycle');
  await deniz.api.post(`/matches/${kerem.matchId}/cancellation`, { reason: 'could_not_meet' });
  const zeynep = await createChat('Zeynep', 'chairs', 'sofa');
  await completeTrade(deniz, zeynep.partner, zeynep.matchId);
  const can = await createChat('Can', 'sneakers', 'skateboard');
  await lockPrices(deniz, can.partner, can.matchId);
  await acceptMeeting(deniz, await proposeMeeting(can.partner, can.matchId));
  const mert = await createChat('Mert', 'instantCamera', 'keyboard');
  await setPrice(deniz, mert.matchId, 8_000);
  const elif = await createChat('Elif', 'armchair', 'camera');
  for (const { matchId } of [kerem, zeynep, can, mert, elif]) {
    const { lastSequence } = await deniz.api.get<MatchResponse>(`/matches/${matchId}`);
    await deniz.api.put(`/matches/${matchId}/read-position`, { sequence: lastSequence });
  }
  await sendMessage(elif.partner, elif.matchId, 'Merhaba! Kumaşta leke var mı?');

  const page = await openApp(deniz, '/messages');
  await pressButton(page, t('messages.push.dismiss'));
  await page.getByText('Elif').waitFor();
  await captureScreen(page, 'chat-list');
});
