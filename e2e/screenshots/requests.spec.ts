import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { LONGEST_DISPLAY_NAME, LONGEST_ITEM_TITLE, LONGEST_NOTE } from '../support/longestValues';
import { forceError, forceLoading, forceOffline } from '../support/networkStates';
import { offerNewItem, publishAuction } from '../support/offers';
import { disableLongTimeouts } from '../support/timeouts';
import {
  acceptRequest,
  createMatch,
  findCategoryId,
  lockPrices,
  publishItem,
  requestTrade,
  sendMessage,
} from '../support/trades';
import { t } from '../support/translations';

const LIST_PATHS = /^\/(chats|trade-requests|me\/inbox|me\/auctions)/;
const HOUR_MS = 60 * 60 * 1000;
const IZMIR_CITY_CODE = 35;
const CELEBRATION_ANIMATION_MS = 1200;

async function captureAfterText(page: Page, text: string, name: string) {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}

test('messages', async ({ createTrader, moderator, openApp }) => {
  const user = await createTrader();
  const elif = await createTrader({ displayName: 'Elif' });
  const mert = await createTrader({ displayName: 'Mert', cityCode: IZMIR_CITY_CODE });
  const lockedMatch = await createMatch(user, mert, moderator);
  await lockPrices(user, mert, lockedMatch.id);
  await user.api.put(`/matches/${lockedMatch.id}/read-position`, { sequence: 99 });
  const match = await createMatch(elif, user, moderator);
  await user.api.put(`/matches/${match.id}/read-position`, { sequence: 0 });
  await sendMessage(elif, match.id, 'Bana uyar. Askısını ve iki rulo filmi de eklerim.');
  const skateboard = await publishItem(user, moderator, {
    title: 'Kaykay',
    photos: ['skateboard'],
  });
  await offerNewItem(mert, moderator, skateboard, {
    title: 'Mekanik klavye',
    photos: ['keyboard'],
  });
  await offerNewItem(elif, moderator, await publishAuction(user, moderator));

  const page = await openApp(user, '/messages');
  await captureAfterText(page, t('messages.push.enable'), 'messages-push-prompt');
  await pressButton(page, t('messages.push.dismiss'));
  await captureScreen(page, 'messages');
  await pressButton(page, t('requests.decline.action'));
  await captureAfterText(page, t('requests.decline.title'), 'messages-decline');
  await pressButton(page, t('common.cancel'));

  const note = 'Önce 500 TL kapora gönderirsen senin için ayırırım.';
  await offerNewItem(elif, moderator, skateboard, { title: 'Tablet', photos: ['tablet'], note });
  await captureAfterText(page, note, 'messages-note-warning');
  const restoreConnection = await forceOffline(page);
  await captureAfterText(page, t('common.offline'), 'messages-offline');
  await restoreConnection();
  await disableLongTimeouts(page);
  await page
    .getByRole('button', { name: t('requests.accept') })
    .last()
    .click();
  await page.getByText(t('requests.matched')).waitFor();
  await page.waitForTimeout(CELEBRATION_ANIMATION_MS);
  await captureScreen(page, 'match-celebration');
});

for (const [name, path, emptyKey] of [
  ['messages', '/messages', 'messages.emptyTitle'],
  ['sent-requests', '/sent-requests', 'requests.sent.emptyTitle'],
  ['my-auctions', '/my-auctions', 'requests.myAuctions.emptyTitle'],
  ['auction-offers', '/auctions/:itemId/offers', 'requests.auction.liveTitle'],
] as const) {
  test(`${name} without content`, async ({ createTrader, moderator, openApp }) => {
    const user = await createTrader();
    const itemId = name === 'auction-offers' ? (await publishAuction(user, moderator)).id : '';
    const page = await openApp(user, '/safety-guide');
    // The app caches the lists of Messages at every launch.
    await page.addInitScript(() => localStorage.removeItem('persist:apiCache'));
    const restoreRequests = await forceError(page, LIST_PATHS);
    const releaseRequests = await forceLoading(page, LIST_PATHS);
    await page.goto(path.replace(':itemId', itemId));
    await page.getByRole('progressbar').first().waitFor();
    await captureScreen(page, `${name}-loading`);
    await releaseRequests();
    await captureAfterText(page, t('common.loadFailed'), `${name}-error`);
    await restoreRequests();
    await pressButton(page, t('common.retry'));
    await captureAfterText(page, t(emptyKey), `${name}-empty`);
  });
}

test('sent requests', async ({ createTrader, moderator, openApp }) => {
  const [user, elif] = [await createTrader(), await createTrader({ displayName: 'Elif' })];
  const tent = await publishItem(elif, moderator, { title: 'Üç kişilik çadır', photos: ['tent'] });
  await offerNewItem(user, moderator, tent, { title: 'Kaykay', photos: ['skateboard'] });
  await acceptRequest(elif, await offerNewItem(user, moderator, tent));
  await offerNewItem(user, moderator, await publishAuction(elif, moderator), {
    title: 'Yol bisikleti',
    photos: ['bicycle'],
    note: 'Bakımı yeni yapıldı.',
  });

  const page = await openApp(user, '/sent-requests');
  await captureAfterText(page, t('requests.state.pending'), 'sent-requests');
  await pressButton(page, t('requests.withdraw.action'));
  await captureAfterText(page, t('requests.withdraw.title'), 'sent-requests-withdraw');
  await pressButton(page, t('common.cancel'));
  await forceOffline(page);
  await captureAfterText(page, t('common.offline'), 'sent-requests-offline');
});

test('own auctions', async ({ createTrader, moderator, openApp }) => {
  const user = await createTrader();
  await publishAuction(user, moderator, { title: 'Üç kişilik çadır', photos: ['tent'], band: 1 });
  const auction = await publishAuction(user, moderator);
  for (const [displayName, title, photo, band] of [
    ['Burak', 'Kadife berjer', 'armchair', 2],
    ['Selin', 'Yol bisikleti', 'bicycle', 3],
    ['Can', 'Dizüstü bilgisayar', 'laptop', 4],
  ] as const) {
    const options = { title, photos: [photo], band, note: 'Kutusu ve faturası duruyor.' };
    await offerNewItem(await createTrader({ displayName }), moderator, auction, options);
  }

  const page = await openApp(user, '/my-auctions');
  await captureAfterText(page, auction.title, 'my-auctions');
  const restoreConnection = await forceOffline(page);
  await captureAfterText(page, t('common.offline'), 'my-auctions-offline');
  await restoreConnection();
  await page.getByRole('button', { name: auction.title }).click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'auction-offers');
  const restoreOffersConnection = await forceOffline(page);
  await captureAfterText(page, t('common.offline'), 'auction-offers-offline');
  await restoreOffersConnection();
  await page.getByText(t('common.offline')).last().waitFor({ state: 'hidden' });
  await pressButton(page, t('common.moreOptions'));
  await captureAfterText(page, t('requests.auction.viewListing'), 'auction-menu');

  await page.clock.setSystemTime(Date.now() + 61 * HOUR_MS);
  await page.reload();
  await captureAfterText(page, t('requests.auction.choosing'), 'auction-offers-choosing');
  await page.getByRole('radio').first().click();
  await pressButton(page, t('requests.auction.choose'));
  await captureAfterText(page, t('requests.auction.chooseTitle'), 'auction-offers-confirm');
  await pressButton(page, t('requests.auction.confirmChoice'));
  await page.waitForURL(/\/chats\//);
  await page.getByText(t('requests.matched')).waitFor({ state: 'hidden' });
  await pressButton(page, t('common.back'));
  await captureAfterText(page, t('requests.state.accepted'), 'auction-offers-chosen');
});

test('auction that ends without offers', async ({ createTrader, moderator, openApp }) => {
  const user = await createTrader();
  const auction = await publishAuction(user, moderator);
  const page = await openApp(user, '/safety-guide');
  await page.clock.setSystemTime(Date.now() + 61 * HOUR_MS);
  await page.goto(`/auctions/${auction.id}/offers`);
  await captureAfterText(page, t('requests.auction.endedTitle'), 'auction-offers-ended');
  await user.api.post(`/items/${auction.id}/withdraw`);
  await page.reload();
  await captureAfterText(page, t('requests.auction.withdrawnTitle'), 'auction-offers-closed');
});

test('longest values', async ({ createTrader, moderator, openApp }) => {
  const user = await createTrader();
  const partner = await createTrader({
    displayName: LONGEST_DISPLAY_NAME,
    cityCode: IZMIR_CITY_CODE,
  });
  const options = { title: LONGEST_ITEM_TITLE, band: 4 };
  const offerOptions = { ...options, photos: ['lens' as const], note: LONGEST_NOTE };
  const auction = await publishAuction(user, moderator, options);
  await offerNewItem(partner, moderator, auction, offerOptions);
  await offerNewItem(partner, moderator, await publishItem(user, moderator, options), offerOptions);
  const target = await publishItem(partner, moderator, options);
  const request = await offerNewItem(user, moderator, target, offerOptions);
  await partner.api.post(`/trade-requests/${request.id}/decline`);
  const match = await createMatch(partner, user, moderator);
  await user.api.put(`/matches/${match.id}/read-position`, { sequence: 0 });
  await sendMessage(partner, match.id, LONGEST_NOTE);

  const page = await openApp(user, '/messages');
  await pressButton(page, t('messages.push.dismiss'));
  await captureAfterText(page, t('messages.chats'), 'messages-longest');
  await page.goto('/sent-requests');
  await captureAfterText(page, t('requests.state.declined'), 'sent-requests-longest');
  await page.goto('/my-auctions');
  await captureAfterText(page, LONGEST_ITEM_TITLE, 'my-auctions-longest');
  await page.goto(`/auctions/${auction.id}/offers`);
  await page.getByRole('radio').click();
  await captureScreen(page, 'auction-offers-longest', { scrollTo: page.getByRole('radio') });
  await page.goto(`/items/${target.id}`);
  await pressButton(page, t('requests.mode.direct.open'));
  await page.getByRole('textbox', { name: t('requests.picker.note') }).fill(`${LONGEST_NOTE}!`);
  await captureScreen(page, 'offer-picker-longest');
});

test('offer picker without content', async ({ createTrader, moderator, openApp }) => {
  const target = await publishItem(await createTrader(), moderator);
  const page = await openApp(await createTrader(), '/safety-guide');
  await forceError(page, /offer-options$/);
  const releaseRequests = await forceLoading(page, /offer-options$/);
  await page.goto(`/items/${target.id}`);
  await pressButton(page, t('requests.mode.direct.open'));
  await page.getByRole('dialog').getByRole('progressbar').waitFor();
  await captureScreen(page, 'offer-picker-loading');
  await releaseRequests();
  await captureAfterText(page, t('common.loadFailed'), 'offer-picker-error');
});

test('offer picker with a request from the owner', async ({ createTrader, moderator, openApp }) => {
  const [user, elif] = [await createTrader(), await createTrader({ displayName: 'Elif' })];
  const target = await publishItem(elif, moderator);
  const skateboard = await publishItem(user, moderator, {
    title: 'Kaykay',
    photos: ['skateboard'],
  });
  await requestTrade(elif, target, skateboard);
  const page = await openApp(user, `/items/${target.id}`);
  await pressButton(page, t('requests.action.seeTheirRequest'));
  await captureAfterText(page, t('requests.picker.theyAsked'), 'offer-picker-incoming');

  await pressButton(page, t('requests.picker.answer'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(page, t('messages.push.dismiss'));
  await captureAfterText(page, t('messages.noChatsTitle'), 'messages-no-chats');
});

test('offer picker', async ({ createTrader, moderator, openApp }) => {
  const [user, elif] = [await createTrader(), await createTrader({ displayName: 'Elif' })];
  const categoryId = await findCategoryId(user, 'Furniture');
  const target = await publishItem(elif, moderator, { wantedCategoryIds: [categoryId] });
  const page = await openApp(user, `/items/${target.id}`);
  await pressButton(page, t('requests.mode.direct.open'));
  await captureAfterText(page, t('requests.picker.emptyTitle'), 'offer-picker-empty');

  await publishItem(user, moderator, {
    title: 'Sandalye',
    photos: ['chairs'],
    band: 1,
    categoryId,
  });
  await publishItem(user, moderator, { title: 'Kadife berjer', photos: ['armchair'], categoryId });
  await publishItem(user, moderator, {
    title: 'Deri kanepe',
    photos: ['sofa'],
    band: 4,
    categoryId,
  });
  await publishItem(user, moderator, { title: 'Tablet', photos: ['tablet'] });
  await page.reload();
  await pressButton(page, t('requests.mode.direct.open'));
  await captureAfterText(page, t('requests.picker.refusedCount', { count: 2 }), 'offer-picker');
  await pressButton(page, t('requests.picker.seeWhy'));
  await captureScreen(page, 'offer-picker-reasons', {
    scrollTo: page.getByRole('dialog').getByText('Deri kanepe'),
  });

  await disableLongTimeouts(page);
  await pressButton(page, t('requests.mode.direct.send'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureAfterText(page, t('requests.picker.sentDetail'), 'offer-sent');
  await page.reload();
  await pressButton(page, t('requests.mode.direct.sent'));
  await captureAfterText(page, t('requests.picker.youOffered'), 'offer-picker-pending');
});
