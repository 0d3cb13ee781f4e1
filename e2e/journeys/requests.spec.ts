import { NOTIFICATION_TAP_EVENT } from '../../dev/storageKeys';
import { getSheetButton, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { forceOffline } from '../support/networkStates';
import { offerNewItem, publishAuction } from '../support/offers';
import { fetchMatch } from '../support/queries';
import { waitForStoredCache } from '../support/storage';
import { test } from '../support/tradeFixtures';
import { findCategoryId, publishItem, sendMessage } from '../support/trades';
import { t } from '../support/translations';

test('check 4: a band 0 item is not offered for a band 3 item', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [owner, sender] = [await createTrader(), await createTrader()];
  const target = await publishItem(owner, moderator, { band: 3 });
  await publishItem(sender, moderator, { title: 'Kaykay', band: 0 });
  await publishItem(sender, moderator, { title: 'Tablet', band: 2 });
  const page = await openApp(sender, `/items/${target.id}`);

  await pressButton(page, t('requests.mode.direct.open'));
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Tablet/]);

  await pressButton(page, t('requests.picker.seeWhy'));
  await expect(page.getByRole('dialog')).toContainText(/Kaykay.*Too far in value/);
});

test('check 5: a Books item cannot be offered for an item that wants Electronics', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [owner, sender] = [await createTrader(), await createTrader()];
  const wantedCategoryIds = [await findCategoryId(owner, 'Electronics')];
  const target = await publishItem(owner, moderator, { wantedCategoryIds });
  await publishItem(sender, moderator, { categoryId: await findCategoryId(sender, 'Books') });
  const page = await openApp(sender, `/items/${target.id}`);

  await pressButton(page, t('requests.mode.direct.open'));

  await expect(page.getByText('The owner wants only: Electronics')).toBeVisible();
  await expect(page.getByRole('button', { name: t('requests.mode.direct.send') })).toBeHidden();
});

test('check 6: Accept in Messages opens a chat for both users', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader({ displayName: 'Elif' });
  const sender = await createTrader({ displayName: 'Mert' });
  const target = await publishItem(owner, moderator);
  await publishItem(sender, moderator);
  const ownerPage = await openApp(owner, '/messages', { socket: 'connected' });
  const senderPage = await openApp(sender, `/items/${target.id}`, { socket: 'connected' });
  await expect(ownerPage.getByText(t('messages.emptyTitle'))).toBeVisible();

  await pressButton(senderPage, t('requests.mode.direct.open'));
  await senderPage.getByLabel(t('requests.picker.note')).fill('Hafta sonu uygunum');
  await pressButton(senderPage, t('requests.mode.direct.send'));
  await expect(ownerPage.getByRole('tab', { name: 'Messages, 1 new' })).toBeVisible();
  // The celebration closes by itself, so both pages watch for it before the tap.
  await Promise.all([
    ...[ownerPage, senderPage].map((page) => page.getByText(t('requests.matched')).waitFor()),
    pressButton(ownerPage, t('requests.accept')),
  ]);

  await expect(ownerPage).toHaveURL(/\/chats\//);
  await senderPage.goto('/messages');
  await senderPage.getByRole('button', { name: /^Elif.*Hafta sonu uygunum/ }).click();
  await expect(senderPage).toHaveURL(ownerPage.url());
});

test('check 10: choosing one of three offers matches it and declines the others', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [owner, winner, otherBidder] = [
    await createTrader(),
    await createTrader(),
    await createTrader(),
  ];
  const auction = await publishAuction(owner, moderator);
  await offerNewItem(winner, moderator, auction, { title: 'Bisiklet' });
  await offerNewItem(otherBidder, moderator, auction, { title: 'Tablet' });
  await offerNewItem(otherBidder, moderator, auction, { title: 'Çadır' });
  const otherBidderPage = await openApp(otherBidder, '/sent-requests');
  const page = await openApp(owner, '/messages');

  await page.getByRole('button', { name: t('messages.auctionOffers', { count: 3 }) }).click();
  await page.getByRole('radio', { name: 'Bisiklet' }).click();
  await pressButton(page, t('requests.auction.choose'));
  await pressButton(page, t('requests.auction.confirmChoice'));

  await expect(page).toHaveURL(/\/chats\//);
  await expect(otherBidderPage.getByText(t('requests.state.declined'))).toHaveCount(2);
  await pressButton(page, t('common.back'));
  await expect(page.getByText(t('requests.state.accepted'), { exact: true })).toHaveCount(1);
  await expect(page.getByText(t('requests.state.declined'), { exact: true })).toHaveCount(2);
});

test('a bidder’s offer appears on the owner’s open list', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [owner, bidder] = [await createTrader(), await createTrader()];
  const auction = await publishAuction(owner, moderator);
  await publishItem(bidder, moderator, { title: 'Bisiklet' });
  const ownerPage = await openApp(owner, `/auctions/${auction.id}/offers`);
  await ownerPage.getByText(t('requests.auction.liveTitle')).waitFor();
  const page = await openApp(bidder, `/items/${auction.id}`);

  await pressButton(page, t('requests.mode.auction.open'));
  await pressButton(page, t('requests.mode.auction.send'));

  await expect(ownerPage.getByRole('radio', { name: 'Bisiklet' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: t('requests.mode.auction.sent'), exact: true }),
  ).toBeVisible();
});

test('a withdrawn offer leaves the owner’s open list', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [owner, bidder] = [await createTrader(), await createTrader()];
  const auction = await publishAuction(owner, moderator);
  await offerNewItem(bidder, moderator, auction, { title: 'Bisiklet' });
  const ownerPage = await openApp(owner, `/auctions/${auction.id}/offers`);
  await ownerPage.getByRole('radio', { name: 'Bisiklet' }).waitFor();
  const page = await openApp(bidder, `/items/${auction.id}`);

  await pressButton(page, t('requests.mode.auction.sent'));
  await pressButton(page, t('requests.withdraw.action'));
  await getSheetButton(page, t('requests.withdraw.action'), t('requests.withdraw.title')).click();

  await expect(ownerPage.getByText(t('requests.auction.liveTitle'))).toBeVisible();
});

test('a request that is declined through the picker shows as declined to its sender', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [owner, sender] = [await createTrader(), await createTrader()];
  const request = await offerNewItem(sender, moderator, await publishItem(owner, moderator));
  const senderPage = await openApp(sender, '/sent-requests');
  const page = await openApp(owner, `/items/${request.offeredItem.id}`);

  await pressButton(page, t('requests.action.seeTheirRequest'));
  await pressButton(page, t('requests.picker.answer'));
  await pressButton(page, t('requests.decline.action'));
  await getSheetButton(page, t('requests.decline.action')).click();

  await expect(senderPage.getByText(t('requests.closeReason.declined_by_owner'))).toBeVisible();
});

test('Messages opens offline after a restart, although it was never opened online', async ({
  trade,
  moderator,
  openApp,
}) => {
  const { deniz, elif, matchId } = trade;
  await sendMessage(elif, matchId, 'Yarın uygun musun?');
  await offerNewItem(elif, moderator, await publishItem(deniz, moderator));
  const page = await openApp(deniz, '/profile');
  await waitForStoredCache(page, 'getInbox(', 'chats(', 'tradeRequests(');

  await forceOffline(page);
  await page.goto('/messages');

  await expect(page.getByText('Elif wants to trade')).toBeVisible();
  await expect(page.getByText('Yarın uygun musun?')).toBeVisible();
});

test('a notification tap leaves a pushed screen for Messages', async ({
  createTrader,
  openApp,
}) => {
  const page = await openApp(await createTrader(), '/my-auctions');
  await page.getByText(t('requests.myAuctions.emptyTitle')).waitFor();

  await page.evaluate(
    (type) => window.dispatchEvent(new CustomEvent(type, { detail: { path: 'messages' } })),
    NOTIFICATION_TAP_EVENT,
  );

  await expect(page.getByText(t('messages.emptyTitle'))).toBeVisible();
});

test('a request from another city names that city', async ({
  city,
  createResident,
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader();
  await offerNewItem(await createResident(), moderator, await publishItem(owner, moderator));

  const page = await openApp(owner, '/messages');

  await expect(page.getByText(city.name, { exact: true })).toBeVisible();
});

test('the partner’s item leads back to the chat of its trade', async ({ trade, openApp }) => {
  const { partner } = await fetchMatch(trade.deniz, trade.matchId);
  const page = await openApp(trade.deniz, `/items/${partner.item.id}`);

  await pressButton(page, t('requests.openChat'));

  await expect(page).toHaveURL(trade.chatPath);
});
