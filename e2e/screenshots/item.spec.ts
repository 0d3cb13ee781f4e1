import { randomUUID } from 'node:crypto';

import { addDays } from '@/components/editor/auctionEnd';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { getItemCard } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { longestItem } from '../support/longestItem';
import { BLANK_PAGE, forceError, forceLoading, forceOffline } from '../support/networkStates';
import {
  createMatch,
  findCategoryId,
  publishItem,
  requestTrade,
  submitItem,
} from '../support/trades';
import { t } from '../support/translations';

const FULL_PHOTO_PATH = /^\/photos\/[^/]+\/full/;

test('item of another trader', async ({ createTrader, moderator, openApp }) => {
  const elif = await createTrader({ displayName: 'Elif', district: 'Kadıköy' });
  const deniz = await createTrader();
  const item = await publishItem(elif, moderator, {
    title: 'Analog SLR, 50 mm lens',
    description: 'Işıkölçeri çalışıyor, contaları geçen bahar değişti. Askısı ve iki filmi var.',
    photos: ['camera', 'lens', 'instantCamera'],
    wantedCategoryIds: ['furniture', 'books'],
  });
  await publishItem(deniz, moderator, {
    title: 'Kumaş berjer',
    photos: ['armchair'],
    categoryId: 'furniture',
    wantedCategoryIds: ['electronics'],
  });
  const page = await openApp(deniz, `/items/${item.id}`);
  await page.getByText(t('item.mutualFitTitle')).waitFor();
  await captureScreen(page, 'item-detail');

  await pressButton(page, t('common.moreOptions'));
  await captureScreen(page, 'item-menu');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('item.photos.open', { position: 1, total: 3 }));
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, t('common.close'));

  const restoreConnection = await forceOffline(page);
  await captureScreen(page, 'item-offline');
  await restoreConnection();
  await page.getByText(t('common.offline')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'item-detail-end', { scrollTo: page.getByText(t('item.safetyTip')) });
});

test('photo viewer while loading and after an error', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const item = await publishItem(await createTrader(), moderator, { photos: ['camera', 'lens'] });
  const page = await openApp(await createTrader(), BLANK_PAGE);
  const restoreResponses = await forceError(page, FULL_PHOTO_PATH);
  const finishLoading = await forceLoading(page, FULL_PHOTO_PATH);
  await page.goto(`/items/${item.id}`);
  await pressButton(page, t('item.photos.open', { position: 1, total: 2 }));
  await page.getByRole('button', { name: t('item.photos.next') }).waitFor();
  await captureScreen(page, 'photo-viewer-loading');

  await finishLoading();
  await page.getByText(t('item.photos.loadFailed')).waitFor();
  await captureScreen(page, 'photo-viewer-error');

  await restoreResponses();
  await pressButton(page, t('common.retry'));
  await expect(
    page.getByRole('img', { name: t('item.photos.label', { position: 1, total: 2 }) }),
  ).not.toHaveJSProperty('naturalWidth', 0);
});

test('item opened from its card', async ({ createTrader, moderator, openApp }) => {
  const location = { cityCode: 17, district: 'Ayvacık' };
  const item = await publishItem(await createTrader(location), moderator);
  const page = await openApp(await createTrader(location));
  const itemPath = `/items/${item.id}`;
  await forceError(page, itemPath);
  const finishLoading = await forceLoading(page, itemPath);
  await getItemCard(page, item.title).click();
  const wantedLabel = page.getByText(t('item.wantsInReturn'));
  await wantedLabel.waitFor();
  await captureScreen(page, 'item-card-loading', { scrollTo: wantedLabel });

  await finishLoading();
  const errorMessage = page.getByText(t('errors.service_unavailable'));
  await errorMessage.waitFor();
  await captureScreen(page, 'item-card-error', { scrollTo: errorMessage });
});

test('auction with the longest text', async ({ createTrader, moderator, openApp }) => {
  const owner = await createTrader({
    displayName: 'Abdurrahman Küçükkaraosmanoğlu',
    cityCode: 16,
    district: 'Mustafakemalpaşa',
  });
  const categoryId = await findCategoryId(owner, 'Sports & Outdoors');
  const item = await publishItem(owner, moderator, { ...longestItem, categoryId });
  const page = await openApp(await createTrader(), `/items/${item.id}`);
  const safetyTip = page.getByText(t('item.safetyTip'));
  await safetyTip.waitFor();
  await captureScreen(page, 'item-longest');
  await captureScreen(page, 'item-longest-end', { scrollTo: safetyTip });
});

test('My items while loading and after an error', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), BLANK_PAGE);
  await forceError(page, '/me/items');
  const finishLoading = await forceLoading(page, /^\/me\/item/);
  await page.goto('/my-items');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'my-items-loading');

  await finishLoading();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'my-items-error');
});

test('loading, error, gone and unavailable', async ({ createTrader, moderator, openApp }) => {
  const page = await openApp(await createTrader(), '/my-items');
  await page.getByText(t('item.own.empty')).waitFor();
  await captureScreen(page, 'my-items-empty');

  const path = `/items/${randomUUID()}`;
  const restoreResponses = await forceError(page, path);
  const releaseRequests = await forceLoading(page, path);
  await page.goto(path);
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'item-loading');
  await releaseRequests();
  await page.getByText(t('errors.service_unavailable')).waitFor();
  await captureScreen(page, 'item-error');
  await restoreResponses();
  await pressButton(page, t('common.retry'));
  await page.getByText(t('item.gone.title')).waitFor();
  await captureScreen(page, 'item-gone');

  const match = await createMatch(await createTrader(), await createTrader(), moderator);
  await page.goto(`/items/${match.own.item.id}`);
  await page.getByText(t('item.unavailable.matched')).waitFor();
  await captureScreen(page, 'item-unavailable');
});

test('own items', async ({ createTrader, moderator, openApp }) => {
  const [elif, deniz] = [await createTrader(), await createTrader()];
  const match = await createMatch(elif, deniz, moderator);
  const itemInReview = await submitItem(elif, {
    title: 'Cruiser kaykay',
    photos: ['skateboard'],
    categoryId: await findCategoryId(elif, 'Sports & Outdoors'),
    band: 1,
  });
  const rejectedItem = await submitItem(elif, {
    title: longestItem.title,
    photos: ['tent'],
    categoryId: await findCategoryId(elif, 'Sports & Outdoors'),
  });
  await moderator.api.post(`/moderation/items/${rejectedItem.id}/reject`, {
    revision: rejectedItem.revision,
    reason: 'unclear_photos',
    note: 'Çadırın içini de gösterir misin?',
  });
  const auction = await publishItem(elif, moderator, {
    title: 'Deri kanepe',
    description: 'Hakiki deri, üç kişilik. Minderleri geçen yıl yenilendi.',
    photos: ['sofa'],
    categoryId: 'furniture',
    band: 3,
    mode: 'auction',
    auctionEndsAt: addDays(Date.now(), 3),
  });
  await requestTrade(deniz, await publishItem(deniz, moderator), auction);
  const page = await openApp(elif, '/my-items');
  await page.getByText(t('common.itemState.matched'), { exact: true }).waitFor();
  await captureScreen(page, 'my-items');

  const restoreConnection = await forceOffline(page);
  await page.getByText(t('common.offline')).last().waitFor();
  await captureScreen(page, 'my-items-offline');
  await restoreConnection();

  await page.getByRole('button', { name: rejectedItem.title }).click();
  await page.getByText(t('item.rejection.unclear_photos')).waitFor();
  await captureScreen(page, 'item-own-rejected');

  await page.goto(`/items/${itemInReview.id}`);
  await page.getByText(t('item.status.pending_review')).waitFor();
  await captureScreen(page, 'item-own-in-review');

  await page.goto(`/items/${match.own.item.id}`);
  await page.getByRole('button', { name: t('requests.openChat') }).waitFor();
  await captureScreen(page, 'item-own-matched');

  await page.goto(`/items/${match.partner.item.id}`);
  await page.getByText(t('item.ownTrade.matched')).waitFor();
  await captureScreen(page, 'item-of-partner');
  await pressButton(page, t('requests.openChat'));
  await page.waitForURL(new RegExp(match.id));

  await page.goto(`/items/${auction.id}`);
  await page.getByText(t('item.actions.seeOffers')).waitFor();
  await captureScreen(page, 'item-own-auction');
  await pressButton(page, t('item.withdraw.action'));
  await captureScreen(page, 'item-withdraw');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('item.withdraw.action') })
    .click();
  await page.getByText(t('item.status.withdrawn')).waitFor();
  // A new launch, because the withdrawal shows a toast over the header.
  await page.reload();
  await page.getByText(t('item.status.withdrawn')).waitFor();
  await captureScreen(page, 'item-own-withdrawn');
  await pressButton(page, t('item.relist.action'));
  await captureScreen(page, 'item-relist');
});
