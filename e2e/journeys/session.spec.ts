import { getHomeTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { forceOffline } from '../support/networkStates';
import { waitForStoredCache } from '../support/storage';
import { t } from '../support/translations';

test('a launch without a connection stays signed in', async ({ createTrader, openApp }) => {
  const trader = await createTrader();
  const page = await openApp(trader);
  await waitForStoredCache(page, trader.id);

  await forceOffline(page);
  await page.reload();

  await expect(getHomeTab(page)).toBeVisible();
});

test('an invalid access token is refreshed at launch', async ({ createTrader, openApp }) => {
  const { tokens } = await createTrader();

  const page = await openApp({ tokens: { ...tokens, accessToken: 'expired' } });

  await expect(getHomeTab(page)).toBeVisible();
});

test('only a moderator has the Review tab', async ({ createTrader, moderator, openApp }) => {
  const traderPage = await openApp(await createTrader());
  const moderatorPage = await openApp(moderator);

  await expect(moderatorPage.getByRole('tab', { name: t('navigation.review') })).toBeVisible();
  await expect(getHomeTab(traderPage)).toBeVisible();
  await expect(traderPage.getByRole('tab', { name: t('navigation.review') })).toBeHidden();
});
