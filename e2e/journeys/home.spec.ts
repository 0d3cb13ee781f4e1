import { pressButton, selectRadio } from '../support/controls';
import { getApiUrl } from '../support/environment';
import { getItemCard, openCitySheet, openFilterSheet, searchHome } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { forceLoading, forceOffline } from '../support/networkStates';
import { waitForStoredCache } from '../support/storage';
import { approveItem, publishItem, submitItem } from '../support/trades';
import { t } from '../support/translations';

// The tests share a database, so each one that reads the feed has a city of its own.

test('check 1: a new user sees the empty state and Add item', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader({ cityCode: 61 }));

  await expect(page.getByRole('heading', { name: t('home.firstItem.title') })).toBeVisible();
  await pressButton(page, t('navigation.addItem'));

  await expect(page).toHaveURL(/\/editor/);
});

test('check 3: an approved item appears for another user in the city', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const item = await submitItem(await createTrader({ cityCode: 62 }), { title: 'Yeşil çadır' });
  const page = await openApp(await createTrader({ cityCode: 62 }));
  await expect(page.getByText(t('home.empty.title'))).toBeVisible();

  await approveItem(moderator, item);
  await page.reload();

  await expect(getItemCard(page, item.title)).toBeVisible();
});

test('the in-review card gives way to the item’s chip on approval', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader({ cityCode: 63 });
  const item = await submitItem(owner);
  const page = await openApp(owner);
  const cardTitle = page.getByText(t('home.inReview.title', { count: 1 }));
  await expect(cardTitle).toBeVisible();

  await approveItem(moderator, item);

  await expect(page.getByRole('radio', { name: item.title })).toBeVisible();
  await expect(cardTitle).toBeHidden();
});

test('search ignores Turkish case and covers every range', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [owner, viewer] = [
    await createTrader({ cityCode: 64 }),
    await createTrader({ cityCode: 64 }),
  ];
  await publishItem(viewer, moderator, { band: 0 });
  const mirror = await publishItem(owner, moderator, { title: 'İkinci El Işıklı Ayna', band: 4 });
  const lamp = await publishItem(owner, moderator, { title: 'Masa lambası', band: 0 });
  const page = await openApp(viewer);

  for (const text of ['ikinci', 'IŞIKLI', 'isikli', 'ayn']) {
    await expect(getItemCard(page, lamp.title)).toBeVisible();
    await searchHome(page, text);
    await expect(getItemCard(page, mirror.title)).toBeVisible();
    await expect(getItemCard(page, lamp.title)).toBeHidden();
    await pressButton(page, t('common.clearSearch'));
  }
});

test('a chip narrows Home to what one own item can be offered for', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [owner, viewer] = [
    await createTrader({ cityCode: 65 }),
    await createTrader({ cityCode: 65 }),
  ];
  await publishItem(viewer, moderator, { title: 'Kaykay', band: 0 });
  await publishItem(viewer, moderator, { title: 'Tablet', band: 4 });
  await publishItem(owner, moderator, { title: 'Masa lambası', band: 1 });
  await publishItem(owner, moderator, { title: 'Deri koltuk', band: 5 });
  const page = await openApp(viewer);
  await expect(getItemCard(page, 'Deri koltuk')).toBeVisible();

  await selectRadio(page, 'Kaykay');

  await expect(getItemCard(page, 'Masa lambası')).toBeVisible();
  await expect(getItemCard(page, 'Deri koltuk')).toBeHidden();
});

test('the filter sheet applies and counts its filters', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader({ cityCode: 66 });
  await publishItem(owner, moderator, { title: 'Yeni klavye', condition: 'new' });
  await publishItem(owner, moderator, { title: 'Eski klavye', condition: 'worn' });
  const page = await openApp(await createTrader({ cityCode: 66 }));

  await selectRadio(await openFilterSheet(page), t('common.condition.worn'));
  await pressButton(page, t('home.filters.apply'));

  await expect(page.getByLabel(t('home.filters.active', { count: 1 }))).toBeVisible();
  await expect(getItemCard(page, 'Eski klavye')).toBeVisible();
  await expect(getItemCard(page, 'Yeni klavye')).toBeHidden();
});

test('the location picker shows another city’s district', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [inEregli, inDevrek] = [
    await createTrader({ cityCode: 67, district: 'Ereğli' }),
    await createTrader({ cityCode: 67, district: 'Devrek' }),
  ];
  await publishItem(inEregli, moderator, { title: 'Olta takımı' });
  await publishItem(inDevrek, moderator, { title: 'Oyma baston' });
  const page = await openApp(await createTrader());

  await openCitySheet(page);
  await page.getByRole('searchbox', { name: t('common.location.searchCities') }).fill('ZONGUL');
  await selectRadio(page, 'Zonguldak');
  await selectRadio(page, 'Devrek');

  await expect(getItemCard(page, 'Oyma baston')).toBeVisible();
  await expect(getItemCard(page, 'Olta takımı')).toBeHidden();
});

test.describe('a second launch', () => {
  const TITLE = 'Katlanır bisiklet';

  const launchTest = test.extend({
    page: async ({ createTrader, moderator, openApp }, use) => {
      await publishItem(await createTrader({ cityCode: 68 }), moderator, { title: TITLE });
      const page = await openApp(await createTrader({ cityCode: 68 }));
      await waitForStoredCache(page, TITLE, 'Aksaray', 'Electronics', 'pendingReview');
      await use(page);
    },
  });

  launchTest('renders Home before any response arrives', async ({ page }) => {
    await forceLoading(page, /./);
    await page.reload();

    await expect(getItemCard(page, TITLE).first()).toBeVisible();
    await expect(page.getByText(t('home.newInCity', { city: 'Aksaray' }))).toBeVisible();
  });

  launchTest('makes no request twice', async ({ page }) => {
    // A socket that connects late causes a resync, which repeats the requests by design.
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    const paths: string[] = [];
    page.on('request', (request) => {
      if (request.resourceType() === 'xhr') {
        paths.push(request.url().replace(getApiUrl(), ''));
      }
    });

    await page.reload({ waitUntil: 'networkidle' });

    await expect.poll(() => paths).toContain('/items?cityCode=68');
    expect(paths).toEqual([...new Set(paths)]);
  });

  launchTest('without a connection shows the cached feed under the banner', async ({ page }) => {
    await forceOffline(page);
    await page.reload();

    await expect(page.getByText(t('common.offline'), { exact: true })).toBeVisible();
    await expect(getItemCard(page, TITLE).first()).toBeVisible();
  });
});
