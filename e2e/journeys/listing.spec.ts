import type { Page } from '@playwright/test';

import type { ItemDetail, ListOwnItemsApiResponse } from '@/api/generated';
import { addDays } from '@/components/editor/auctionEnd';
import { getDayOffset } from '@/utils/dates';

import { confirmSheet, pressButton } from '../support/controls';
import {
  addPhotos,
  advanceToLastStep,
  fillDetails,
  getPhotoTile,
  UPLOAD_PATH,
} from '../support/editor';
import { expect, test, type TestUser } from '../support/fixtures';
import { fetchItem } from '../support/queries';
import { waitForStoredSlice } from '../support/storage';
import {
  approveItem,
  publishItem,
  requestTrade,
  submitItem,
  withdrawItem,
} from '../support/trades';
import { t } from '../support/translations';

async function fetchOwnItems(owner: TestUser): Promise<ItemDetail[]> {
  const { results } = await owner.api.get<ListOwnItemsApiResponse>('/me/items');
  return Promise.all(results.map(({ id }) => fetchItem(owner, id)));
}

async function fillNewItem(page: Page, title: string): Promise<void> {
  await addPhotos(page, ['armchair', 'chairs']);
  await fillDetails(page, title);
  await advanceToLastStep(page);
}

function rejectItem(moderator: TestUser, { id, revision }: ItemDetail) {
  return moderator.api.post(`/moderation/items/${id}/reject`, { revision, reason: 'wrong_band' });
}

test('check 2: a saved item is in review on Profile and absent from other feeds', async ({
  createResident,
  moderator,
  openApp,
}) => {
  const [elif, deniz] = [await createResident(), await createResident()];
  await publishItem(await createResident(), moderator, { title: 'Onaylı kamera' });
  const page = await openApp(elif);

  await page.getByRole('tab', { name: t('navigation.addItem') }).click();
  await fillNewItem(page, 'Kumaş berjer');
  await pressButton(page, t('editor.publish'));

  await expect(page.getByText(t('editor.submitted'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Kumaş berjer' })).toContainText(
    t('common.itemState.pending_review'),
  );
  expect(await fetchOwnItems(elif)).toMatchObject([{ band: 2, photos: [{}, {}] }]);
  const otherPage = await openApp(deniz);
  await expect(otherPage.getByText('Onaylı kamera')).toBeVisible();
  await expect(otherPage.getByText('Kumaş berjer')).toBeHidden();
});

test('an upload that fails halfway saves no item, and Retry saves exactly one', async ({
  createTrader,
  openApp,
}) => {
  const elif = await createTrader();
  const page = await openApp(elif, '/editor');
  let uploadCount = 0;
  await page.route(
    ({ pathname }) => UPLOAD_PATH.test(pathname),
    (route) => (++uploadCount === 1 ? route.fallback() : route.abort()),
  );
  await fillNewItem(page, 'Kumaş berjer');

  await pressButton(page, t('editor.publish'));
  await expect(page.getByText(t('editor.saveFailed'))).toBeVisible();
  expect(await fetchOwnItems(elif)).toEqual([]);

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('editor.submitted'))).toBeVisible();
  expect(await fetchOwnItems(elif)).toMatchObject([{ photos: [{}, {}] }]);
});

test('the draft and its photo files survive a restart', async ({ createTrader, openApp }) => {
  const elif = await createTrader();
  const page = await openApp(elif, '/editor');
  await page.route(
    ({ pathname }) => UPLOAD_PATH.test(pathname),
    (route) => route.abort(),
  );
  await fillNewItem(page, '<b>x</b> {{name}}');
  await page.getByRole('tab', { name: t('editor.trade.auction.label') }).click();
  await page.getByRole('radio', { name: t('editor.trade.dayCount', { count: 14 }) }).click();

  await waitForStoredSlice(page, 'itemDrafts', addDays(Date.now(), 14).slice(0, 10));
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(t('editor.draft.restored'))).toBeVisible();
  await pressButton(page, t('editor.publish'));

  await expect(page.getByRole('button', { name: '<b>x</b> {{name}}' })).toBeVisible();
  const items = await fetchOwnItems(elif);
  expect(items).toMatchObject([{ photos: [{}, {}] }]);
  expect(getDayOffset(items[0]?.auctionEndsAt ?? '', Date.now())).toBe(14);
});

test('changing the cover warns of the requests that it closes', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [elif, deniz] = [await createTrader(), await createTrader()];
  const item = await publishItem(elif, moderator, { photos: ['camera', 'lens'] });
  await requestTrade(deniz, await publishItem(deniz, moderator), item);
  const page = await openApp(elif, `/items/${item.id}`);

  await pressButton(page, t('common.edit'));
  await getPhotoTile(page, 2, 2).click();
  await page.getByRole('button', { name: t('editor.photos.makeCover') }).click();
  await advanceToLastStep(page);
  await pressButton(page, t('editor.saveChanges'));
  await expect(page.getByText(t('item.withdraw.closesRequests', { count: 1 }))).toBeVisible();
  await confirmSheet(page, t('editor.impact.confirm'));

  await expect(page.getByText(t('item.status.pending_review'))).toBeVisible();
  expect(await fetchOwnItems(elif)).toMatchObject([{ photoKeys: [...item.photoKeys].reverse() }]);
});

test('the owner is notified of a rejection with its reason', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const elif = await createTrader();
  const item = await submitItem(elif);
  const page = await openApp(elif, `/items/${item.id}`, { socket: 'connected' });
  await page.getByText(t('item.status.pending_review')).waitFor();

  await rejectItem(moderator, item);

  await expect(page.getByText(t('item.review.rejected'))).toBeVisible();
  await expect(page.getByText(t('item.rejection.wrong_band'))).toBeVisible();
});

test('the owner of a resubmitted item is notified of its approval', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const elif = await createTrader();
  const item = await submitItem(elif);
  await rejectItem(moderator, item);
  const page = await openApp(elif, `/items/${item.id}`, { socket: 'connected' });

  await pressButton(page, t('item.actions.resubmit'));
  await advanceToLastStep(page);
  await pressButton(page, t('editor.resubmit'));
  await page.getByText(t('item.status.pending_review')).waitFor();
  await approveItem(moderator, await fetchItem(elif, item.id));

  await expect(page.getByText(t('item.review.approved'))).toBeVisible();
});

test('the owner withdraws an item', async ({ createTrader, moderator, openApp }) => {
  const elif = await createTrader();
  const item = await publishItem(elif, moderator);
  const page = await openApp(elif, `/items/${item.id}`);

  await pressButton(page, t('item.withdraw.action'));
  await confirmSheet(page, t('item.withdraw.action'));

  await expect(page.getByText(t('item.status.withdrawn'))).toBeVisible();
});

test('the owner lists a withdrawn item again', async ({ createTrader, moderator, openApp }) => {
  const elif = await createTrader();
  const item = await publishItem(elif, moderator);
  await withdrawItem(elif, item);
  const page = await openApp(elif, `/items/${item.id}`);

  await pressButton(page, t('item.relist.action'));

  await expect(page.getByText(t('item.status.active'))).toBeVisible();
});
