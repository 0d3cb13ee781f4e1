import type { MatchResponse } from '@/api/generated';

import { confirmAgreement, enterPrice, getPriceField } from '../support/chat';
import { getSheetButton, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { test } from '../support/tradeFixtures';
import { agreeToPrices, lockPrices, setPrice } from '../support/trades';
import { t } from '../support/translations';

test('check 7: with prices of 3,000 and 2,200, one side receives 800 TL and the other pays it', async ({
  createTrade,
  openApp,
}) => {
  const { deniz, elif, chatPath } = await createTrade();
  const [denizPage, elifPage] = [await openApp(deniz, chatPath), await openApp(elif, chatPath)];

  await enterPrice(denizPage, '3000');
  await enterPrice(elifPage, '2200');

  await expect(denizPage.getByTestId('price-summary')).toContainText('You receive 800 TL');
  await expect(elifPage.getByTestId('price-summary')).toContainText('You pay 800 TL');
});

test('check 8: after both agree, neither can edit a price and the summary remains', async ({
  createTrade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = await createTrade();
  await setPrice(deniz, matchId, 8_000);
  await setPrice(elif, matchId, 7_200);
  const [denizPage, elifPage] = [await openApp(deniz, chatPath), await openApp(elif, chatPath)];

  await confirmAgreement(denizPage);
  await confirmAgreement(elifPage);
  await denizPage.reload();

  for (const [page, expectedSummary] of [
    [denizPage, /8,000\sTL.*7,200\sTL.*You receive 800\sTL/],
    [elifPage, /7,200\sTL.*8,000\sTL.*You pay 800\sTL/],
  ] as const) {
    await expect(page.getByTestId('locked-summary')).toContainText(expectedSummary);
    await expect(page.getByTestId('price-card-own')).toHaveCount(0);
    await page.getByTestId('price-summary').click();
    await expect(page.getByRole('dialog')).toContainText(t('prices.locked.title'));
    await expect(getPriceField(page)).toHaveCount(0);
  }
});

test('check 9: a price change resets Agreed on both sides', async ({ createTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = await createTrade();
  await setPrice(deniz, matchId, 8_000);
  await setPrice(elif, matchId, 7_200);
  const [denizPage, elifPage] = [await openApp(deniz, chatPath), await openApp(elif, chatPath)];
  await confirmAgreement(denizPage);
  await expect(elifPage.getByTestId('price-card-partner')).toContainText(t('prices.status.agreed'));

  await enterPrice(elifPage, '7500');

  for (const page of [denizPage, elifPage]) {
    await expect(page.getByTestId('price-card-own')).toContainText('Waiting for you');
    await expect(page.getByTestId('price-card-partner')).toContainText('Not agreed yet');
  }
  await expect(denizPage.getByText('Elif changed their price: 7,200 → 7,500 TL')).toBeVisible();
});

test('the price field groups digits, previews the difference and names each error', async ({
  createTrade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = await createTrade();
  await setPrice(elif, matchId, 1_000);
  const page = await openApp(deniz, chatPath);
  await pressButton(page, t('prices.enter'));
  const sheet = page.getByRole('dialog');

  await getPriceField(page).pressSequentially('1234567');
  await expect(getPriceField(page)).toHaveValue('1,234,567');
  await expect(sheet).toContainText('Your price is outside its range');

  for (const [text, expectedText] of [
    ['1.200', 'You receive 200 TL'],
    ['12,5', t('prices.errors.fractional')],
    ['1,200', 'You receive 200 TL'],
    ['0', t('prices.errors.too_low')],
    ['1 200 TL', 'You receive 200 TL'],
    ['10.000.001', t('prices.errors.too_high')],
    ['₺1.200,00', 'You receive 200 TL'],
  ] as const) {
    await getPriceField(page).clear();
    await getPriceField(page).pressSequentially(text);
    await expect(sheet).toContainText(expectedText);
  }
});

test('Agreed on a price that changed just before the tap agrees to nothing', async ({
  createTrade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = await createTrade();
  await setPrice(deniz, matchId, 8_000);
  await setPrice(elif, matchId, 7_200);
  const page = await openApp(deniz, chatPath);
  await page.route(
    ({ pathname }) => pathname.endsWith('/agreement'),
    async (route) => {
      await setPrice(elif, matchId, 9_000);
      await route.fallback();
    },
  );
  await pressButton(page, t('prices.agreement.agree'));

  const conflict = page.waitForResponse((response) => response.status() === 409);
  await getSheetButton(page, t('prices.agreement.agree')).click();
  await conflict;

  await expect(page.getByRole('dialog')).toContainText('You pay 1,000 TL');
  await expect(getSheetButton(page, t('prices.agreement.agree'))).toHaveCount(0);
  expect((await deniz.api.get<MatchResponse>(`/matches/${matchId}`)).own.agreed).toBe(false);

  await pressButton(page, t('prices.agreement.acknowledge'));
  await getSheetButton(page, t('prices.agreement.agree')).click();
  await expect(page.getByText(t('chat.events.own.agreed'))).toBeVisible();
});

test('Agreed can be undone before the lock', async ({ createTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = await createTrade();
  await setPrice(deniz, matchId, 8_000);
  await setPrice(elif, matchId, 8_000);
  await agreeToPrices(deniz, matchId);
  const page = await openApp(deniz, chatPath);

  await pressButton(page, t('prices.agreement.undo'));

  await expect(page.getByTestId('price-card-own')).toContainText('Waiting for you');
  await expect(page.getByText(t('chat.events.own.agreementUndone'))).toBeVisible();
});

test('a trade is completed once both sides have marked it', async ({ createTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = await createTrade();
  await lockPrices(deniz, elif, matchId);
  const page = await openApp(deniz, chatPath);

  await pressButton(page, t('chat.completion.mark'));
  await pressButton(page, t('chat.completion.confirm'));
  await expect(page.getByText('Waiting for Elif to confirm')).toBeVisible();
  await elif.api.post(`/matches/${matchId}/completion`);

  await expect(page.getByTestId('price-summary')).toContainText(t('common.itemState.traded'));
  await expect(page.getByText(t('ratings.prompt', { name: 'Elif' }))).toBeInViewport();
});
