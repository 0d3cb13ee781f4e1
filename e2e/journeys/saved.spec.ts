import { pressButton } from '../support/controls';
import { searchHome } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { publishItem, withdrawItem } from '../support/trades';
import { t } from '../support/translations';

test('a saved item shows that it is gone once its owner withdraws it', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader();
  const item = await publishItem(owner, moderator, { title: 'Kamp çadırı', photos: ['tent'] });
  const page = await openApp(await createTrader(), `/traders/${owner.id}`);
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT'),
    pressButton(page, t('saved.items.add')),
  ]);

  await withdrawItem(owner, item);
  await page.goto('/saved');

  await expect(page.getByText('Kamp çadırı')).toBeVisible();
  await expect(page.getByText(t('saved.items.gone.unavailable'))).toBeVisible();
});

test('a saved item that is gone can be removed', async ({ createTrader, moderator, openApp }) => {
  const [owner, viewer] = [await createTrader(), await createTrader()];
  const item = await publishItem(owner, moderator);
  await viewer.api.put(`/me/saved-items/${item.id}`);
  await withdrawItem(owner, item);
  const page = await openApp(viewer, '/saved');

  await pressButton(page, t('saved.items.remove'));

  await expect(page.getByText(t('saved.items.empty'))).toBeVisible();
});

test('a heart set on the detail shows on the card behind it', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader();
  await publishItem(owner, moderator, { title: 'Mekanik klavye', photos: ['keyboard'] });
  const page = await openApp(await createTrader(), `/traders/${owner.id}`);
  await page.getByRole('button', { name: 'Mekanik klavye' }).click();
  await page.getByRole('heading', { name: 'Mekanik klavye' }).waitFor();

  await pressButton(page, t('saved.items.add'));
  await pressButton(page, t('common.back'));

  await expect(page.getByRole('heading', { name: t('ratings.profile.title') })).toBeVisible();
  await expect(page.getByRole('button', { name: t('saved.items.remove') })).toBeVisible();
});

test('a saved search counts a newly approved item until it is opened', async ({
  city,
  createResident,
  moderator,
  openApp,
}) => {
  const newItemLabel = t('saved.searches.newCount', { amount: 1 });
  const page = await openApp(await createResident());
  await searchHome(page, 'teleskop');
  await pressButton(page, t('saved.searches.save'));
  await page.getByRole('button', { name: t('saved.searches.saved'), exact: true }).waitFor();

  await publishItem(await createResident(), moderator, { title: 'Aynalı teleskop', band: 5 });
  await page.getByRole('tab', { name: t('navigation.profile') }).click();
  await page.getByRole('button', { name: `${t('profile.saved')} ${newItemLabel}` }).click();
  await page.getByRole('tab', { name: newItemLabel }).click();
  await page.getByRole('button', { name: `teleskop ${city.name} ${newItemLabel}` }).click();
  await expect(page.getByRole('button', { name: 'Aynalı teleskop' })).toBeVisible();

  await pressButton(page, t('saved.searches.saved'));
  await expect(
    page.getByRole('button', { name: new RegExp(`^teleskop ${city.name}`) }),
  ).toBeVisible();
});

test('a saved search is deleted after a confirmation', async ({ createTrader, openApp }) => {
  const trader = await createTrader();
  await trader.api.post('/me/saved-searches', { query: 'pikap' });
  const page = await openApp(trader, '/saved?tab=searches');

  await pressButton(page, t('saved.searches.deleteNamed', { name: 'pikap' }));
  await pressButton(page, t('saved.searches.delete'));

  await expect(page.getByText(t('saved.searches.empty'))).toBeVisible();
});
