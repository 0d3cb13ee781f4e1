import { randomUUID } from 'node:crypto';

import type { ItemDetail, ListCategoriesApiResponse } from '@/api/generated';

import { confirmSheet, getSheetButton, pressButton } from '../support/controls';
import { expect, test, type TestUser } from '../support/fixtures';
import { fileComplaint, openQueue, submitReason } from '../support/moderation';
import { BLANK_PAGE, forceLoading } from '../support/networkStates';
import { fetchItem, fetchMe } from '../support/queries';
import { approveItem, createMatch, publishItem, sendMessage, submitItem } from '../support/trades';
import { t } from '../support/translations';

test('approving an item publishes it and advances the queue', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader();
  const camera = await submitItem(owner, { title: 'Film camera' });
  await submitItem(owner, { title: 'Next tent', photos: ['tent'] });
  const page = await openApp(moderator, BLANK_PAGE);
  await openQueue(page, owner);
  await expect(page.getByRole('heading', { name: 'Film camera' })).toBeVisible();

  await pressButton(page, t('moderation.queue.approve'));

  await expect(page.getByRole('heading', { name: 'Next tent' })).toBeVisible();
  expect((await fetchItem(owner, camera.id)).state).toBe('active');
});

test('the owner of a rejected item sees the moderator’s reason and note', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader();
  const item = await submitItem(owner);
  const page = await openApp(moderator, BLANK_PAGE);
  await openQueue(page, owner);

  await pressButton(page, t('moderation.queue.reject'));
  await page.getByLabel(t('common.note')).fill('Take it in daylight.');
  await submitReason(
    page,
    t('moderation.rejection.reasons.unclear_photos'),
    t('moderation.rejection.action'),
  );

  await expect(page.getByText(t('moderation.queue.emptyTitle'))).toBeVisible();
  const ownerPage = await openApp(owner, `/items/${item.id}`);
  await expect(ownerPage.getByText(t('item.rejection.unclear_photos'))).toBeVisible();
  await expect(ownerPage.getByText('Take it in daylight.')).toBeVisible();
});

test('the next item and its photo are ready before the decision', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader();
  await submitItem(owner);
  const nextItem = await submitItem(owner, { title: 'Next tent', photos: ['tent'] });
  const page = await openApp(moderator, BLANK_PAGE);
  await Promise.all([
    page.waitForRequest(new RegExp(`/photos/${nextItem.photoKeys[0]}/full`)),
    openQueue(page, owner),
  ]);
  await forceLoading(page, '/moderation/items');

  await pressButton(page, t('moderation.queue.approve'));

  await expect(page.getByRole('heading', { name: 'Next tent' })).toBeVisible();
});

test.describe('an item that changes while the queue shows it', () => {
  const conflictTest = test.extend<{ owner: TestUser; item: ItemDetail }>({
    owner: async ({ createTrader }, use) => use(await createTrader()),
    item: async ({ owner }, use) => use(await submitItem(owner)),
    page: async ({ item, moderator, openApp, owner }, use) => {
      const page = await openApp(moderator, BLANK_PAGE, { socket: 'blocked' });
      await openQueue(page, owner);
      await page.getByRole('heading', { name: item.title }).waitFor();
      await use(page);
    },
  });

  conflictTest('is reported as decided by another moderator', async ({ item, moderator, page }) => {
    await approveItem(moderator, item);

    await pressButton(page, t('moderation.queue.approve'));

    await expect(
      page.getByText(t('moderation.queue.conflict.approved', { title: item.title })),
    ).toBeVisible();
  });

  conflictTest('is shown again with its owner’s edit', async ({ item, owner, page }) => {
    await owner.api.put(`/items/${item.id}`, { ...item, title: 'Second title' });

    await pressButton(page, t('moderation.queue.approve'));

    await expect(
      page.getByText(t('moderation.queue.conflict.edited', { title: item.title })),
    ).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Second title' })).toBeVisible();
  });
});

test('a moderator warns a trader on the evidence of a reported chat', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  // A minor's complaint is on the first page, whatever other tests have filed.
  const [reporter, target] = [await createTrader({ isMinor: true }), await createTrader()];
  const match = await createMatch(reporter, target, moderator);
  await sendMessage(target, match.id, 'Send a deposit first');
  const text = `Asked for money ${randomUUID()}`;
  await fileComplaint(reporter, target, { matchId: match.id, text });
  const page = await openApp(moderator, '/review');

  await page.getByRole('tab', { name: t('moderation.sections.complaints') }).click();
  await page.getByText(text).click();
  await expect(page.getByText('Send a deposit first')).toBeVisible();
  await pressButton(page, t('moderation.warn.action'));
  await submitReason(page, t('moderation.reasons.scam'), t('moderation.warn.confirm'));

  await expect(page.getByText(text)).toHaveCount(0);
  expect((await fetchMe(target)).warning?.reason).toBe('scam');
});

test('a moderator rejects a live item from its complaint', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [reporter, target] = [await createTrader(), await createTrader()];
  const item = await publishItem(target, moderator);
  const complaint = await fileComplaint(reporter, target, { itemId: item.id });
  const page = await openApp(moderator, `/review/complaints/${complaint.id}`);

  await page.getByRole('button', { name: t('moderation.rejection.action') }).click();
  await submitReason(
    page,
    t('moderation.rejection.reasons.prohibited'),
    t('moderation.rejection.action'),
  );

  await expect(page.getByText(t('common.itemState.rejected'), { exact: true })).toBeVisible();
});

test('a moderator grants the badge from a complaint', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const target = await createTrader();
  const complaint = await fileComplaint(await createTrader(), target);
  const page = await openApp(moderator, `/review/complaints/${complaint.id}`);

  await page.getByRole('button', { name: t('moderation.badge.grant.action') }).click();
  await confirmSheet(page, t('moderation.badge.grant.action'));

  expect((await fetchMe(target)).secureTrader).toBe(true);
});

test('a moderator dismisses a complaint', async ({ createTrader, moderator, openApp }) => {
  const complaint = await fileComplaint(await createTrader(), await createTrader());
  const page = await openApp(moderator, `/review/complaints/${complaint.id}`);

  await pressButton(page, t('moderation.dismiss.action'));
  await getSheetButton(page, t('moderation.dismiss.confirm')).click();

  await expect(page.getByText(t('moderation.dismiss.done'))).toBeVisible();
});

test('a moderator removes a badge from the trader’s profile', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const trader = await createTrader();
  await moderator.api.put(`/moderation/users/${trader.id}/badge`);
  const page = await openApp(moderator, `/traders/${trader.id}`);

  await pressButton(page, t('common.moreOptions'));
  await page.getByRole('button', { name: t('moderation.badge.remove.action') }).click();
  await getSheetButton(
    page,
    t('moderation.badge.remove.action'),
    t('moderation.badge.remove.title'),
  ).click();
  await page.getByText(t('moderation.badge.remove.done')).waitFor();

  expect((await fetchMe(trader)).secureTrader).toBe(false);
});

test.describe('categories', () => {
  // Both tests change the one category list, so they never run in parallel.
  test.describe.configure({ mode: 'default' });

  test('a new category reaches a trader without an update', async ({
    createTrader,
    moderator,
    openApp,
  }) => {
    const traderPage = await openApp(await createTrader());
    await traderPage.getByText('Electronics', { exact: true }).waitFor();
    const page = await openApp(moderator, '/review/categories');

    await pressButton(page, t('moderation.categories.add'));
    await page.getByLabel(t('moderation.categories.nameTr')).fill('Kamp');
    await page.getByLabel(t('moderation.categories.nameEn')).fill('Camping');
    await pressButton(page, t('common.save'));
    await page.getByText(t('moderation.categories.saved')).waitFor();
    await traderPage.reload();

    await expect(traderPage.getByText('Camping', { exact: true })).toBeAttached();
  });

  test('a moderator moves a category up', async ({ moderator, openApp }) => {
    const page = await openApp(moderator, '/review/categories');

    await pressButton(page, t('moderation.categories.reorder'));
    await pressButton(page, t('moderation.categories.moveUp', { name: 'Garden & Tools' }));
    await pressButton(page, t('moderation.categories.saveOrder'));
    await page.getByText(t('moderation.categories.orderSaved')).waitFor();

    const { results } = await moderator.api.get<ListCategoriesApiResponse>('/categories');
    const ids = results.map(({ id }) => id);
    expect(ids.indexOf('garden')).toBeLessThan(ids.indexOf('hobbies'));
  });
});
