import { selectRadio } from '../support/controls';
import { getItemCard } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { getAuctionFields } from '../support/offers';
import { publishItem, requestTrade } from '../support/trades';
import { t } from '../support/translations';

test('a search lists auctions ending soonest first, with offer counts', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [owner, viewer] = [await createTrader(), await createTrader()];
  const sooner = await publishItem(owner, moderator, {
    title: 'Gramofon A',
    ...getAuctionFields(50),
  });
  await publishItem(owner, moderator, { title: 'Gramofon B', ...getAuctionFields(100) });
  await publishItem(owner, moderator, { title: 'Gramofon iğnesi' });
  await requestTrade(viewer, await publishItem(viewer, moderator), sooner);
  const page = await openApp(viewer, '/auctions');

  await page.getByRole('searchbox', { name: t('home.auctions.search') }).fill('gramo');

  await expect(getItemCard(page, 'Gramofon')).toHaveText([
    /Gramofon A.*2 days left.*1 offer/,
    /Gramofon B.*4 days left.*No offers/,
  ]);
});

test('a band chip filters the auctions', async ({ createTrader, moderator, openApp }) => {
  const owner = await createTrader();
  await publishItem(owner, moderator, { title: 'Plak arşivi', band: 0, ...getAuctionFields(25) });
  await publishItem(owner, moderator, { title: 'Pikap', band: 3, ...getAuctionFields(25) });
  const page = await openApp(await createTrader(), '/auctions');
  await expect(getItemCard(page, 'Pikap')).toBeVisible();

  await selectRadio(page, 'Under 1,000 TL');

  await expect(getItemCard(page, 'Plak arşivi')).toBeVisible();
  await expect(getItemCard(page, 'Pikap')).toBeHidden();
});

test('the My auctions pill counts and opens the user’s auctions', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const owner = await createTrader();
  const auction = await publishItem(owner, moderator, {
    title: 'Daktilo',
    ...getAuctionFields(72),
  });
  const page = await openApp(owner, '/auctions');

  await page.getByRole('button', { name: `${t('home.auctions.own')} · 1` }).click();

  await expect(getItemCard(page, auction.title)).toBeVisible();
});
