import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { getItemCard, searchHome } from '../support/feed';
import { ISTANBUL_CITY_CODE, test } from '../support/fixtures';
import { BLANK_PAGE, forceError, forceLoading, forceOffline } from '../support/networkStates';
import { createMatch, findCategoryId, publishItem } from '../support/trades';
import { t } from '../support/translations';

test('saved items', async ({ createTrader, moderator, openApp }) => {
  const [viewer, owner, blocker] = [
    await createTrader(),
    await createTrader(),
    await createTrader(),
  ];
  const match = await createMatch(owner, blocker, moderator);
  const tent = await publishItem(owner, moderator, { title: 'Kamp çadırı', photos: ['tent'] });
  const sofa = await publishItem(owner, moderator, { title: 'Deri kanepe', photos: ['sofa'] });
  for (const item of [match.partner.item, tent, match.own.item, sofa]) {
    await viewer.api.put(`/me/saved-items/${item.id}`);
  }
  await owner.api.post(`/items/${tent.id}/withdraw`);
  await blocker.api.put(`/blocks/${viewer.id}`);

  const page = await openApp(viewer, '/saved');
  await page.getByText(t('saved.items.gone.matched')).waitFor();
  await captureScreen(page, 'saved-items');

  await forceOffline(page);
  await page.getByText(t('common.offline')).last().waitFor();
  await captureScreen(page, 'saved-items-offline');
});

test('saved searches', async ({ createTrader, moderator, openApp }) => {
  const [viewer, owner] = [await createTrader(), await createTrader()];
  const categoryId = await findCategoryId(viewer, 'Furniture');
  const cityCode = ISTANBUL_CITY_CODE;
  const searches = [
    { query: 'az kullanılmış katlanabilir elektrikli şehir bisikleti', band: 4, condition: 'new' },
    { categoryId, cityCode, district: 'Kadıköy', band: 2 },
    { query: 'longboard' },
    { query: 'manuel odaklı objektif', cityCode },
  ];
  for (const filters of searches) {
    await viewer.api.post('/me/saved-searches', filters);
  }
  for (const title of ['Manuel odaklı objektif, 35 mm', 'Manuel odaklı objektif, 85 mm']) {
    await publishItem(owner, moderator, { title, photos: ['lens'] });
  }
  await publishItem(owner, moderator, { title: 'Akçaağaç longboard', photos: ['skateboard'] });

  const page = await openApp(viewer, '/saved?tab=searches');
  await page.getByText('longboard', { exact: true }).waitFor();
  await captureScreen(page, 'saved-searches');

  const restoreConnection = await forceOffline(page);
  await page.getByText(t('common.offline')).last().waitFor();
  await captureScreen(page, 'saved-searches-offline');
  await restoreConnection();
  await page.getByText(t('common.offline')).last().waitFor({ state: 'hidden' });

  await pressButton(page, t('saved.searches.deleteNamed', { name: 'longboard' }));
  await captureScreen(page, 'saved-search-delete');

  await page.goto('/profile');
  const savedRow = page.getByRole('button', { name: new RegExp(`${t('profile.saved')} \\d`) });
  await savedRow.waitFor();
  await captureScreen(page, 'saved-profile-row', { scrollTo: savedRow });

  await page.goto('/');
  await searchHome(page, 'akçaağaç');
  await pressButton(page, t('saved.searches.save'));
  const savedChip = page.getByRole('button', { name: t('saved.searches.saved'), exact: true });
  await savedChip.waitFor();
  // A new launch, because saving shows a toast over the header.
  await page.reload();
  await searchHome(page, 'akçaağaç');
  await savedChip.waitFor();
  await getItemCard(page, 'Akçaağaç longboard').waitFor();
  await captureScreen(page, 'saved-search-chip');
});

for (const [tab, path] of [
  ['items', '/me/saved-items'],
  ['searches', '/me/saved-searches'],
] as const) {
  test(`saved ${tab} without content`, async ({ createTrader, openApp }) => {
    const page = await openApp(await createTrader(), BLANK_PAGE);
    const restoreResponses = await forceError(page, path);
    const finishLoading = await forceLoading(page, path);
    await page.goto(`/saved?tab=${tab}`);
    await page.getByRole('heading', { name: t('saved.title') }).waitFor();
    await captureScreen(page, `saved-${tab}-loading`);

    await finishLoading();
    await page.getByText(t('common.loadFailed')).waitFor();
    await captureScreen(page, `saved-${tab}-error`);

    await restoreResponses();
    await pressButton(page, t('common.retry'));
    await page.getByText(t(`saved.${tab}.empty`)).waitFor();
    await captureScreen(page, `saved-${tab}-empty`);
  });
}
