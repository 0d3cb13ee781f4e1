import { randomUUID } from 'node:crypto';

import { previewStorageKeys } from '../../dev/storageKeys';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import {
  addPhotos,
  advanceToLastStep,
  chooseBand,
  fillDetails,
  getPhotoTile,
  UPLOAD_PATH,
} from '../support/editor';
import { test } from '../support/fixtures';
import { longestItem } from '../support/longestItem';
import { BLANK_PAGE, forceError, forceLoading, forceOffline } from '../support/networkStates';
import { offerNewItem, publishAuction } from '../support/offers';
import {
  createMatch,
  findCategoryId,
  publishItem,
  requestTrade,
  submitItem,
} from '../support/trades';
import { t } from '../support/translations';

test('new item', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader({ district: 'Kadıköy' }), '/editor');
  await page.getByRole('button', { name: t('common.item.category') }).waitFor();
  await captureScreen(page, 'editor-empty');
  await pressButton(page, t('common.next'));
  await captureScreen(page, 'editor-errors');
  await page.getByRole('button', { name: t('common.item.category') }).click();
  await captureScreen(page, 'editor-category-sheet');
  await page.getByRole('radio').last().click();

  await addPhotos(page, ['armchair', 'chairs', 'sofa']);
  await fillDetails(page, 'Kumaş berjer');
  await getPhotoTile(page, 3, 3).click();
  const stepLabel = page.getByText(t('editor.steps.value'), { exact: true });
  await captureScreen(page, 'editor-photo-menu', { scrollTo: stepLabel });
  await pressButton(page, t('editor.photos.moveEarlier'));
  await captureScreen(page, 'editor-item', { scrollTo: stepLabel });

  await pressButton(page, t('common.next'));
  await pressButton(page, t('common.next'));
  await page.getByText(t('editor.value.required')).waitFor();
  await captureScreen(page, 'editor-value-error');
  await chooseBand(page, 2);
  await captureScreen(page, 'editor-value');
  await captureScreen(page, 'editor-value-end', { scrollTo: page.getByRole('radio').last() });
  await pressButton(page, t('common.next'));
  await captureScreen(page, 'editor-trade');

  await page.getByRole('tab', { name: t('editor.trade.auction.label') }).click();
  await captureScreen(page, 'editor-auction');
  await captureScreen(page, 'editor-preview', {
    scrollTo: page.getByText('Kumaş berjer').filter({ visible: true }),
  });
  await page.getByRole('switch').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'editor-wanted', { scrollTo: stepLabel });

  await forceOffline(page);
  await page.reload();
  await pressButton(page, t('editor.publish'));
  await page.getByText(t('editor.saveFailed')).waitFor();
  await captureScreen(page, 'editor-restored-offline');
  await pressButton(page, t('editor.draft.discard'));
  await captureScreen(page, 'editor-discard');
});

test('denied photo permission', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/editor');
  await page.evaluate(
    (key) => localStorage.setItem(key, JSON.stringify('denied')),
    previewStorageKeys.photoPermission,
  );
  await pressButton(page, t('editor.photos.camera'));
  await page.getByText(t('editor.photos.denied.camera')).waitFor();
  await captureScreen(page, 'editor-permission-denied');
});

test('uploads', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/editor');
  await forceError(page, UPLOAD_PATH);
  const releaseUploads = await forceLoading(page, UPLOAD_PATH);
  await addPhotos(page, ['camera', 'lens', 'instantCamera', 'laptop', 'tablet']);
  await getPhotoTile(page, 5, 5).waitFor();
  await captureScreen(page, 'editor-uploading');

  await releaseUploads();
  await page.getByText(t('errors.service_unavailable')).waitFor();
  await captureScreen(page, 'editor-upload-failed');
});

test('edit with a pending request', async ({ createTrader, moderator, openApp }) => {
  const [elif, deniz] = [await createTrader(), await createTrader()];
  const item = await publishItem(elif, moderator);
  await requestTrade(deniz, await publishItem(deniz, moderator), item);
  const page = await openApp(elif, `/editor/${item.id}`);
  await addPhotos(page, ['lens']);
  await getPhotoTile(page, 2, 2).waitFor();
  await advanceToLastStep(page);
  await pressButton(page, t('editor.saveChanges'));
  await page.getByText(t('editor.impact.leavesFeed')).waitFor();
  await captureScreen(page, 'editor-impact');
});

test('edit of an auction with an offer', async ({ createTrader, moderator, openApp }) => {
  const owner = await createTrader();
  const auction = await publishAuction(owner, moderator);
  await offerNewItem(await createTrader(), moderator, auction);
  const page = await openApp(owner, `/editor/${auction.id}`);
  await advanceToLastStep(page);
  await page.getByText(t('errors.auction_terms_fixed')).waitFor();
  await captureScreen(page, 'editor-auction-fixed');
});

test('edit of a rejected item', async ({ createTrader, moderator, openApp }) => {
  const owner = await createTrader();
  const item = await submitItem(owner);
  await moderator.api.post(`/moderation/items/${item.id}/reject`, {
    revision: item.revision,
    reason: 'unclear_photos',
  });
  const page = await openApp(owner, `/editor/${item.id}`);
  await page.getByText(t('item.rejection.unclear_photos')).waitFor();
  await captureScreen(page, 'editor-rejected');
});

test('categories while loading and after an error', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), BLANK_PAGE);
  await forceError(page, '/categories');
  const finishLoading = await forceLoading(page, '/categories');
  await page.goto('/editor');
  const conditionLabel = page.getByText(t('editor.details.condition'), { exact: true });
  await conditionLabel.waitFor();
  await captureScreen(page, 'editor-categories-loading', { scrollTo: conditionLabel });

  await finishLoading();
  await page.getByText(t('errors.service_unavailable')).waitFor();
  await captureScreen(page, 'editor-categories-error', { scrollTo: conditionLabel });
});

test('the longest text', async ({ createTrader, openApp }) => {
  const owner = await createTrader();
  const categoryId = await findCategoryId(owner, 'Sports & Outdoors');
  const item = await submitItem(owner, { ...longestItem, categoryId });
  const page = await openApp(owner, `/editor/${item.id}`);
  await getPhotoTile(page, 6, 6).waitFor();
  await captureScreen(page, 'editor-longest');

  const description = page.getByLabel(t('editor.details.description'));
  await description.fill(`${longestItem.description}.`);
  await pressButton(page, t('common.next'));
  await captureScreen(page, 'editor-too-long', {
    scrollTo: page.getByText(t('common.tooLong', { max: 500 })),
  });
});

test('loading, error and not editable', async ({ createTrader, moderator, openApp }) => {
  const owner = await createTrader();
  const page = await openApp(owner, '/my-items');
  const itemId = randomUUID();
  await forceError(page, `/items/${itemId}`);
  const finishLoading = await forceLoading(page, `/items/${itemId}`);
  await page.goto(`/editor/${itemId}`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'editor-loading');

  await finishLoading();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'editor-error');

  const match = await createMatch(owner, await createTrader(), moderator);
  await page.goto(`/editor/${match.own.item.id}`);
  await page.getByText(t('errors.item_not_editable')).waitFor();
  await captureScreen(page, 'editor-not-editable');
});

test('prohibited items', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/editor');
  await pressButton(page, t('editor.details.prohibitedLink'));
  await captureScreen(page, 'prohibited-items');
  await captureScreen(page, 'prohibited-items-end', {
    scrollTo: page.getByText(t('item.prohibited.footer')),
  });
});
