import { pressButton, selectRadio } from '../support/controls';
import { getApiUrl } from '../support/environment';
import { getItemCard, openCitySheet, openFilterSheet, searchHome } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { BLANK_PAGE, forceLoading, forceOffline } from '../support/networkStates';
import { blockSocket } from '../support/socket';
import { waitForStoredCache } from '../support/storage';
import { approveItem, publishItem, submitItem } from '../support/trades';
import { t } from '../support/translations';

test('check 1: a new user sees the empty state and Add item', async ({
  createResident,
  openApp,
}) => {
  const page = await openApp(await createResident());

  await expect(page.getByRole('heading', { name: t('home.firstItem.title') })).toBeVisible();
  await pressButton(page, t('navigation.addItem'));

  await expect(page).toHaveURL(/\/editor/);
});

test('check 3: an approved item appears for another user in the city', async ({
  createResident,
  moderator,
  openApp,
}) => {
  const item = await submitItem(await createResident(), { title: 'Yeşil çadır' });
  const page = await openApp(await createResident());
  await expect(page.getByText(t('home.empty.title'))).toBeVisible();

  await approveItem(moderator, item);
  await page.reload();

  await expect(getItemCard(page, item.title)).toBeVisible();
});

test('approval replaces the in-review card with the item’s chip', async ({
  createResident,
  moderator,
  openApp,
}) => {
  const owner = await createResident();
  const item = await submitItem(owner);
  const page = await openApp(owner);
  const cardTitle = page.getByText(t('home.inReview.title', { count: 1 }));
  await expect(cardTitle).toBeVisible();

  await approveItem(moderator, item);

  await expect(page.getByRole('radio', { name: item.title })).toBeVisible();
  await expect(cardTitle).toBeHidden();
});

test('search finds an item of any value range in any Turkish spelling', async ({
  createResident,
  moderator,
  openApp,
}) => {
  const [owner, viewer] = [await createResident(), await createResident()];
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
  createResident,
  moderator,
  openApp,
}) => {
  const [owner, viewer] = [await createResident(), await createResident()];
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
  createResident,
  moderator,
  openApp,
}) => {
  const owner = await createResident();
  await publishItem(owner, moderator, { title: 'Yeni klavye', condition: 'new' });
  await publishItem(owner, moderator, { title: 'Eski klavye', condition: 'worn' });
  const page = await openApp(await createResident());

  await selectRadio(await openFilterSheet(page), t('common.condition.worn'));
  await pressButton(page, t('home.filters.apply'));

  await expect(page.getByLabel(t('home.filters.active', { count: 1 }))).toBeVisible();
  await expect(getItemCard(page, 'Eski klavye')).toBeVisible();
  await expect(getItemCard(page, 'Yeni klavye')).toBeHidden();
});

test('the location picker shows another city’s district', async ({
  city,
  createResident,
  createTrader,
  moderator,
  openApp,
}) => {
  const [otherDistrict, chosenDistrict] = city.districts as [string, string];
  await publishItem(await createResident({ district: otherDistrict }), moderator, {
    title: 'Olta takımı',
  });
  await publishItem(await createResident({ district: chosenDistrict }), moderator, {
    title: 'Oyma baston',
  });
  const page = await openApp(await createTrader());
  const namePrefix = city.name.slice(0, -1).toLocaleUpperCase('tr');

  await openCitySheet(page);
  await page.getByRole('searchbox', { name: t('common.location.searchCities') }).fill(namePrefix);
  await selectRadio(page, city.name);
  await selectRadio(page, chosenDistrict);

  await expect(getItemCard(page, 'Oyma baston')).toBeVisible();
  await expect(getItemCard(page, 'Olta takımı')).toBeHidden();
});

test.describe('a second launch', () => {
  const ITEM_TITLE = 'Katlanır bisiklet';

  const launchTest = test.extend({
    page: async ({ createResident, moderator, openApp }, use) => {
      await publishItem(await createResident(), moderator, { title: ITEM_TITLE });
      const page = await openApp(await createResident());
      await waitForStoredCache(page, ITEM_TITLE, 'listCities(', 'Electronics', 'pendingReview');
      await use(page);
    },
  });

  launchTest('renders Home before any response arrives', async ({ city, page }) => {
    await forceLoading(page, /./);
    await page.reload();

    await expect(getItemCard(page, ITEM_TITLE)).toBeVisible();
    await expect(page.getByText(t('home.newInCity', { city: city.name }))).toBeVisible();
  });

  launchTest('makes no request twice', async ({ city, page }) => {
    // Ends the first launch, whose late requests would count as duplicates.
    await page.goto(BLANK_PAGE);
    // A socket that connects late causes a resync, which repeats the requests by design.
    await blockSocket(page);
    const paths: string[] = [];
    page.on('request', (request) => {
      if (request.resourceType() === 'xhr') {
        paths.push(request.url().replace(getApiUrl(), ''));
      }
    });

    await page.goto('/', { waitUntil: 'networkidle' });

    await expect.poll(() => paths).toContain(`/items?cityCode=${city.code}`);
    expect(paths).toEqual([...new Set(paths)]);
  });

  launchTest('without a connection shows the cached feed under the banner', async ({ page }) => {
    await forceOffline(page);
    await page.reload();

    await expect(page.getByText(t('common.offline'), { exact: true })).toBeVisible();
    await expect(getItemCard(page, ITEM_TITLE)).toBeVisible();
  });
});

test('the location picker finds a city by its plate code', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader());
  await openCitySheet(page);

  await page.getByRole('searchbox', { name: t('common.location.searchCities') }).fill('06');

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Ankara/]);
});

test('selecting a chosen filter again clears it', async ({ createTrader, openApp }) => {
  const sheet = await openFilterSheet(await openApp(await createTrader()));
  await selectRadio(sheet, t('common.condition.worn'));
  await sheet.getByRole('radio', { checked: true }).waitFor();

  await selectRadio(sheet, t('common.condition.worn'));

  await expect(sheet.getByRole('radio', { checked: true })).toHaveCount(0);
});
