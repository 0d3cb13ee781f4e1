import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { pressButton, selectRadio } from '../support/controls';
import { getItemCard, openCitySheet, openFilterSheet, searchHome } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { longestItem } from '../support/longestItem';
import { BLANK_PAGE, forceError, forceLoading, forceOffline } from '../support/networkStates';
import { restrictFeedToSeededItems } from '../support/seededFeed';
import { findCategoryId, publishItem, submitItem } from '../support/trades';
import { t } from '../support/translations';

function waitForCards(page: Page) {
  return getItemCard(page, 'TL').first().waitFor();
}

test('Home and Auctions with content', async ({ createTrader, moderator, openApp }) => {
  const viewer = await createTrader();
  const page = await openApp(viewer, '/messages');
  await restrictFeedToSeededItems(page);
  await page.goto('/');
  await waitForCards(page);
  await captureScreen(page, 'home-first-visit');

  await submitItem(viewer);
  await page.reload();
  await page.getByText(t('home.inReview.title', { count: 1 })).waitFor();
  await captureScreen(page, 'home-in-review');

  await publishItem(viewer, moderator, {
    title: 'Berjer',
    photos: ['armchair'],
    categoryId: 'furniture',
    wantedCategoryIds: ['electronics', await findCategoryId(viewer, 'Sports & Outdoors')],
  });
  // A new launch, because the approval shows a toast over the header.
  await page.reload();
  await page.getByText(t('common.item.mutualFit')).first().waitFor();
  await captureScreen(page, 'home');

  await selectRadio(await openFilterSheet(page), t('common.condition.good'));
  await captureScreen(page, 'home-filters');
  await captureScreen(page, 'home-filters-end', {
    scrollTo: page.getByText(t('common.location.allDistricts')),
  });
  await pressButton(page, t('home.filters.apply'));
  await Promise.all([page.waitForResponse(/query=makine/), searchHome(page, 'makine')]);
  await waitForCards(page);
  await captureScreen(page, 'home-search');

  await searchHome(page, 'zeplin');
  await page.getByText(t('common.noResults')).waitFor();
  await captureScreen(page, 'home-no-results');

  await pressButton(page, t('home.filters.clear'));
  await page.getByRole('tab', { name: t('navigation.auctions') }).click();
  await waitForCards(page);
  await captureScreen(page, 'auctions');

  await forceOffline(page);
  await captureScreen(page, 'auctions-offline');
  await page.getByRole('tab', { name: t('navigation.home'), exact: true }).click();
  await captureScreen(page, 'home-offline');
});

test('the next page of Home while loading and after an error', async ({
  createTrader,
  openApp,
}) => {
  const page = await openApp(await createTrader());
  await openCitySheet(page);
  await selectRadio(page, t('common.location.allTurkey'));
  await page.getByText(t('home.newEverywhere')).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await forceError(page, '/items');
  const finishLoading = await forceLoading(page, '/items');

  await expect(async () => {
    await page.mouse.move(160, 500);
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 0.5, timeout: 500 });
  }).toPass();
  await captureScreen(page, 'home-loading-more', { scrollTo: page.getByRole('progressbar') });

  await finishLoading();
  const errorMessage = page.getByText(t('errors.service_unavailable'));
  await errorMessage.waitFor();
  await captureScreen(page, 'home-loading-more-error', { scrollTo: errorMessage });
});

test('an empty city and the location sheets', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader({ cityCode: 3 }));
  await page.getByText(t('home.empty.title')).waitFor();
  await captureScreen(page, 'home-empty', { scrollTo: page.getByText(t('home.empty.title')) });

  await openCitySheet(page);
  await captureScreen(page, 'home-city-sheet');
  await selectRadio(page, 'Afyonkarahisar');
  await captureScreen(page, 'home-district-sheet');

  await page.getByPlaceholder(t('common.location.searchDistricts')).fill('Kadıköy');
  await page.getByText(t('common.noResults')).waitFor();
  await captureScreen(page, 'home-district-sheet-no-results');
});

test('the city sheet while loading and after an error', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), BLANK_PAGE);
  await restrictFeedToSeededItems(page);
  await forceError(page, '/cities');
  const finishLoading = await forceLoading(page, '/cities');
  await page.goto('/');
  await waitForCards(page);
  await openCitySheet(page);
  await captureScreen(page, 'home-city-sheet-loading');

  await finishLoading();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'home-city-sheet-error');
});

test('an empty range', async ({ createTrader, moderator, openApp }) => {
  const viewer = await createTrader();
  await publishItem(viewer, moderator, { title: 'Berjer', photos: ['armchair'] });
  const page = await openApp(viewer);
  await openCitySheet(page);
  await selectRadio(page, 'Artvin');
  await selectRadio(page, t('common.location.allDistricts'));
  await page.getByText(t('home.empty.showAllRanges')).waitFor();
  await captureScreen(page, 'home-empty-range');
});

test('cards with the longest text', async ({ createTrader, moderator, openApp }) => {
  const location = { cityCode: 46, district: 'Dulkadiroğlu' };
  const [viewer, owner] = [await createTrader(location), await createTrader(location)];
  await publishItem(viewer, moderator, { ...longestItem, photos: ['bicycle'] });
  await publishItem(owner, moderator, { band: 5 });
  await publishItem(owner, moderator, {
    ...longestItem,
    title: 'Üç kişilik dört mevsim kamp çadırı, iki mat ve uyku tulumu',
    photos: ['tent'],
  });
  const page = await openApp(viewer);
  await waitForCards(page);
  await captureScreen(page, 'home-longest');

  await page.getByRole('tab', { name: t('navigation.auctions') }).click();
  await Promise.all([
    page.waitForResponse(/query=/),
    page.getByRole('searchbox', { name: t('home.auctions.search') }).fill('uyku tulumu'),
  ]);
  await waitForCards(page);
  await captureScreen(page, 'auctions-longest');

  await openFilterSheet(page);
  await captureScreen(page, 'auctions-filters');
});

for (const [name, path] of [
  ['home', '/'],
  ['auctions', '/auctions'],
] as const) {
  test(`${name} while loading and after an error`, async ({ createTrader, moderator, openApp }) => {
    const viewer = await createTrader();
    await publishItem(viewer, moderator, { title: 'Berjer', photos: ['armchair'] });
    const page = await openApp(viewer, BLANK_PAGE);
    await forceError(page, '/items');
    const finishLoading = await forceLoading(page, '/items');
    await page.goto(path);
    await page.getByRole('progressbar').waitFor();
    await captureScreen(page, `${name}-loading`);

    await finishLoading();
    await page.getByText(t('common.loadFailed')).waitFor();
    await captureScreen(page, `${name}-error`);
  });
}

test('Auctions without results', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/messages');
  // The seeded database always has live auctions.
  await page.route(/\/items\?.*mode=auction/, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { results: [], nextCursor: null },
    }),
  );
  await page.goto('/auctions');
  await page.getByText(t('home.auctions.emptyTitle')).waitFor();
  await captureScreen(page, 'auctions-empty');

  await page.getByRole('searchbox', { name: t('home.auctions.search') }).fill('zeplin');
  await page.getByText(t('common.noResults')).waitFor();
  await captureScreen(page, 'auctions-no-results');
});
