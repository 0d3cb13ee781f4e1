import { confirmAgreement, enterPrice, getPriceField } from '../support/chat';
import { getSheetButton, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { fetchMatch } from '../support/queries';
import { test } from '../support/tradeFixtures';
import { agreeToPrices, setPrice } from '../support/trades';
import { t } from '../support/translations';

test('check 7: with prices of 3,000 and 2,200, one side receives 800 TL and the other pays it', async ({
  trade,
  openApp,
}) => {
  const { deniz, elif, chatPath } = trade;
  const [denizPage, elifPage] = [await openApp(deniz, chatPath), await openApp(elif, chatPath)];

  await enterPrice(denizPage, '3000');
  await enterPrice(elifPage, '2200');

  await expect(denizPage.getByTestId('price-summary')).toContainText('You receive 800 TL');
  await expect(elifPage.getByTestId('price-summary')).toContainText('You pay 800 TL');
});

test('check 8: after both agree, neither can edit a price and the summary remains', async ({
  pricedTrade,
  openApp,
}) => {
  const { deniz, elif, chatPath } = pricedTrade;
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

test('check 9: a price change resets Agreed on both sides', async ({ pricedTrade, openApp }) => {
  const { deniz, elif, chatPath } = pricedTrade;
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

test.describe('the price field', () => {
  const priceFieldTest = test.extend({
    page: async ({ trade: { deniz, elif, matchId, chatPath }, openApp }, use) => {
      await setPrice(elif, matchId, 1_000);
      const page = await openApp(deniz, chatPath);
      await pressButton(page, t('prices.enter'));
      await use(page);
    },
  });

  priceFieldTest('groups the digits as they are typed', async ({ page }) => {
    await getPriceField(page).pressSequentially('1234567');

    await expect(getPriceField(page)).toHaveValue('1,234,567');
  });

  priceFieldTest('previews the difference for each notation of a price', async ({ page }) => {
    const preview = page.getByRole('dialog').getByText('You receive 200 TL');

    for (const text of ['1.200', '1,200', '1 200 TL', '₺1.200,00']) {
      await getPriceField(page).clear();
      await expect(preview).toBeHidden();
      await getPriceField(page).pressSequentially(text);
      await expect(preview).toBeVisible();
    }
  });

  priceFieldTest('says what is wrong with a price', async ({ page }) => {
    for (const [text, expectedMessage] of [
      ['1234567', 'Your price is outside its range'],
      ['12,5', t('prices.errors.fractional')],
      ['0', t('prices.errors.too_low')],
      ['10.000.001', t('prices.errors.too_high')],
    ] as const) {
      await getPriceField(page).clear();
      await getPriceField(page).pressSequentially(text);
      await expect(page.getByRole('dialog')).toContainText(expectedMessage);
    }
  });
});

test.describe('Agreed on a price that changed just before the tap', () => {
  const conflictTest = test.extend({
    page: async ({ pricedTrade: { deniz, elif, matchId, chatPath }, openApp }, use) => {
      const page = await openApp(deniz, chatPath);
      await page.route(
        ({ pathname }) => pathname.endsWith('/agreement'),
        async (route) => {
          await setPrice(elif, matchId, 9_000);
          await route.fallback();
        },
      );
      await pressButton(page, t('prices.agreement.agree'));
      await Promise.all([
        page.waitForResponse((response) => response.status() === 409),
        getSheetButton(page, t('prices.agreement.agree')).click(),
      ]);
      await use(page);
    },
  });

  conflictTest('agrees to nothing', async ({ page, pricedTrade: { deniz, matchId } }) => {
    await expect(page.getByRole('dialog')).toContainText('You pay 1,000 TL');
    await expect(getSheetButton(page, t('prices.agreement.agree'))).toHaveCount(0);
    expect((await fetchMatch(deniz, matchId)).own.agreed).toBe(false);
  });

  conflictTest('succeeds once the change is acknowledged', async ({ page }) => {
    await pressButton(page, t('prices.agreement.acknowledge'));
    await getSheetButton(page, t('prices.agreement.agree')).click();

    await expect(page.getByText(t('chat.events.own.agreed'))).toBeVisible();
  });
});

test('Agreed can be undone before the lock', async ({ pricedTrade, openApp }) => {
  const { deniz, matchId, chatPath } = pricedTrade;
  await agreeToPrices(deniz, matchId);
  const page = await openApp(deniz, chatPath);

  await pressButton(page, t('prices.agreement.undo'));

  await expect(page.getByTestId('price-card-own')).toContainText('Waiting for you');
  await expect(page.getByText(t('chat.events.own.agreementUndone'))).toBeVisible();
});

test('a trade is completed once both sides have marked it', async ({ lockedTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = lockedTrade;
  const page = await openApp(deniz, chatPath);

  await pressButton(page, t('chat.completion.mark'));
  await pressButton(page, t('chat.completion.confirm'));
  await expect(page.getByText('Waiting for Elif to confirm')).toBeVisible();
  await elif.api.post(`/matches/${matchId}/completion`);

  await expect(page.getByTestId('price-summary')).toContainText(t('common.itemState.traded'));
  await expect(page.getByText(t('ratings.prompt', { name: 'Elif' }))).toBeInViewport();
});
