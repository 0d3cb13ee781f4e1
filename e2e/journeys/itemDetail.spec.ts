import type { Page } from '@playwright/test';

import { pressButton } from '../support/controls';
import { SMALL_PHONE_VIEWPORT } from '../support/environment';
import { getItemCard } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { longestItem } from '../support/longestItem';
import { forceLoading } from '../support/networkStates';
import { publishItem, submitItem, withdrawItem } from '../support/trades';
import { t } from '../support/translations';

async function swipeToSecondPhoto(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: t('item.photos.open', { position: 1, total: 2 }) })
    .hover({ position: { x: 350, y: 220 } });
  await page.mouse.down();
  await page.mouse.move(20, 220, { steps: 10 });
  await page.mouse.up();
}

test('a card opens before its detail arrives', async ({ createResident, moderator, openApp }) => {
  const elif = await createResident({ displayName: 'Elif' });
  const item = await publishItem(elif, moderator);
  const page = await openApp(await createResident());
  const releaseDetail = await forceLoading(page, `/items/${item.id}`);

  await page.getByRole('button', { name: item.title }).click();
  await expect(page.getByRole('heading', { name: item.title })).toBeVisible();

  await releaseDetail();
  await expect(page.getByRole('button', { name: 'Elif' })).toBeVisible();
});

test('a card leaves Home once its detail shows that the item is gone', async ({
  createResident,
  moderator,
  openApp,
}) => {
  const elif = await createResident();
  const item = await publishItem(elif, moderator);
  const page = await openApp(await createResident(), '/', { socket: 'blocked' });
  const card = getItemCard(page, item.title);
  await card.waitFor();
  await withdrawItem(elif, item);

  await card.click();
  await pressButton(page, t('item.gone.action'));

  await expect(page.getByText(t('home.empty.title'))).toBeVisible();
});

test('the header shows the title once the photo scrolls away', async ({
  createTrader,
  openApp,
}) => {
  const owner = await createTrader();
  const item = await submitItem(owner, { ...longestItem, photos: ['tent'] });
  const page = await openApp(owner, `/items/${item.id}`);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.getByText(longestItem.description).waitFor();
  await expect(page.getByText(item.title)).toHaveCount(1);

  await page.getByText(t('item.youWant')).scrollIntoViewIfNeeded();

  await expect(page.getByText(item.title).nth(1)).toBeInViewport();
});

test.describe('an item with two photos', () => {
  const galleryTest = test.extend({
    page: async ({ createTrader, openApp }, use) => {
      const owner = await createTrader();
      const item = await submitItem(owner, { photos: ['camera', 'lens'] });
      await use(await openApp(owner, `/items/${item.id}`));
    },
  });

  galleryTest('shows the second after a swipe', async ({ page }) => {
    await swipeToSecondPhoto(page);

    await expect(page.getByText('2 / 2')).toBeVisible();
  });

  galleryTest('opens the viewer at the tapped photo', async ({ page }) => {
    await swipeToSecondPhoto(page);
    await page.getByText('2 / 2').waitFor();

    await pressButton(page, t('item.photos.open', { position: 2, total: 2 }));

    await expect(page.getByRole('button', { name: t('item.photos.next') })).toBeDisabled();
    await pressButton(page, t('item.photos.previous'));
    await expect(page.getByText('1 / 2')).toBeVisible();
  });
});
