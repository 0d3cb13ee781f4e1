import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import {
  getAuctionFields,
  getItemCard,
  openCitySheet,
  openFilterSheet,
  searchHome,
  selectRadio,
} from '../support/feed';
import { expect, test } from '../support/fixtures';
import { forceError, forceLoading, forceOffline } from '../support/networkStates';
import { type ItemOptions, publishItem, submitItem } from '../support/trades';
import { t } from '../support/translations';

const ITEMS: ItemOptions[] = [
  { title: 'Deri spor ayakkabı, 42', photos: ['sneakers'], band: 1 },
  {
    title: 'Dizüstü bilgisayar, 16 GB bellek, kutusu ve faturasıyla',
    photos: ['laptop'],
    band: 4,
    ...getAuctionFields(24),
  },
  { title: 'Üç kişilik çadır', photos: ['tent'], band: 1, ...getAuctionFields(60) },
  { title: 'İki yemek sandalyesi', photos: ['chairs'], band: 1, categoryId: 'furniture' },
  { title: 'Analog SLR, 50 mm lens', photos: ['camera'], wantedCategoryIds: ['furniture'] },
];

test('Home and Auctions with content', async ({ createTrader, moderator, openApp }) => {
  const [owner, viewer] = [await createTrader({ district: 'Kadıköy' }), await createTrader()];
  for (const item of ITEMS) {
    await publishItem(owner, moderator, item);
  }
  const page = await openApp(viewer);
  await getItemCard(page, 'Analog SLR').first().waitFor();
  await captureScreen(page, 'home-first-visit');

  await submitItem(viewer);
  await page.reload();
  await page.getByText(t('home.inReview.title', { count: 1 })).waitFor();
  await captureScreen(page, 'home-in-review');

  await publishItem(viewer, moderator, {
    title: 'Berjer',
    photos: ['armchair'],
    categoryId: 'furniture',
    wantedCategoryIds: ['electronics'],
  });
  await page.getByText(t('common.item.mutualFit')).first().waitFor();
  await captureScreen(page, 'home');

  await selectRadio(await openFilterSheet(page), t('common.condition.good'));
  await captureScreen(page, 'home-filters');
  await pressButton(page, t('home.filters.apply'));
  await searchHome(page, 'çadır');
  await getItemCard(page, 'Analog SLR').first().waitFor({ state: 'hidden' });
  await getItemCard(page, 'Üç kişilik çadır').first().waitFor();
  await captureScreen(page, 'home-search');

  await searchHome(page, 'zeplin');
  await page.getByText(t('common.noResults')).waitFor();
  await captureScreen(page, 'home-no-results');

  await pressButton(page, t('home.filters.clear'));
  await page.getByRole('tab', { name: t('navigation.auctions') }).click();
  await getItemCard(page, 'Dizüstü bilgisayar').first().waitFor();
  await captureScreen(page, 'auctions');

  await forceOffline(page);
  await captureScreen(page, 'auctions-offline');
  await page.getByRole('tab', { name: t('navigation.home'), exact: true }).click();
  await captureScreen(page, 'home-offline');
});

test('Home while the next page loads', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader());
  await openCitySheet(page);
  await selectRadio(page, t('common.location.allTurkey'));
  await page.getByText(t('home.newEverywhere')).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await forceLoading(page, '/items');

  await expect(async () => {
    await page.mouse.move(160, 500);
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 0.5, timeout: 500 });
  }).toPass();
  await captureScreen(page, 'home-loading-more');
});

test('an empty city and the location sheets', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader({ cityCode: 3 }));
  await page.getByText(t('home.empty.title')).waitFor();
  await captureScreen(page, 'home-empty');

  await openCitySheet(page);
  await captureScreen(page, 'home-city-sheet');
  await selectRadio(page, 'Afyonkarahisar');
  await captureScreen(page, 'home-district-sheet');
});

for (const [name, path] of [
  ['home', '/'],
  ['auctions', '/auctions'],
] as const) {
  test(`${name} while loading and after an error`, async ({ createTrader, openApp }) => {
    const page = await openApp(await createTrader(), '/messages');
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
