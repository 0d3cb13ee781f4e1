import type { Page } from '@playwright/test';

import { confirmSheet, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { forceError } from '../support/networkStates';
import { rateTrade } from '../support/ratings';
import { test } from '../support/tradeFixtures';
import { t } from '../support/translations';

async function fillRating(page: Page, score: number, comment: string) {
  await page.getByRole('radio', { name: t('ratings.starCount', { count: score }) }).click();
  await page.getByLabel(t('ratings.comment')).fill(comment);
}

function openRatingsTab(page: Page) {
  return page.getByRole('tab', { name: t('ratings.profile.ratingsTab') }).click();
}

test('a rating stays off the profile until the partner has rated', async ({
  completedTrade,
  createTrader,
  openApp,
}) => {
  const { deniz, elif, chatPath } = completedTrade;
  const chatPage = await openApp(deniz, chatPath);

  await fillRating(chatPage, 4, '');
  await pressButton(chatPage, t('ratings.send'));

  await expect(chatPage.getByText(t('ratings.given'))).toBeVisible();
  const profilePage = await openApp(await createTrader(), `/traders/${elif.id}`);
  await openRatingsTab(profilePage);
  await expect(profilePage.getByText(t('ratings.profile.noRatings'))).toBeVisible();
});

test('a rating appears in the chat and on the profile once both have rated', async ({
  completedTrade,
  createTrader,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = completedTrade;
  await rateTrade(elif, matchId, { score: 5 });
  const elifPage = await openApp(elif, chatPath);
  await elifPage.getByText(t('ratings.given')).waitFor();
  const denizPage = await openApp(deniz, chatPath);

  await fillRating(denizPage, 4, 'On time, as described.');
  await pressButton(denizPage, t('ratings.send'));

  await expect(elifPage.getByText(t('ratings.received'))).toBeVisible();
  const profilePage = await openApp(await createTrader(), `/traders/${elif.id}`);
  await openRatingsTab(profilePage);
  await expect(profilePage.getByText('On time, as described.')).toBeVisible();
  await expect(profilePage.getByRole('button', { name: /Deniz.*Rated 4 out of 5/ })).toBeVisible();
});

test('a failed rating keeps its comment', async ({ completedTrade, openApp }) => {
  const page = await openApp(completedTrade.deniz, completedTrade.chatPath);
  await fillRating(page, 3, 'A little late.');

  await forceError(page, /\/rating$/);
  await pressButton(page, t('ratings.send'));

  await expect(page.getByText(t('errors.service_unavailable'))).toBeVisible();
  await expect(page.getByLabel(t('ratings.comment'))).toHaveValue('A little late.');
});

test.describe('an abusive comment', () => {
  const COMMENT = 'An insult.';

  test.beforeEach(async ({ completedTrade: { deniz, elif, matchId } }) => {
    await rateTrade(deniz, matchId, { score: 1, comment: COMMENT });
    await rateTrade(elif, matchId, { score: 5 });
  });

  test('is reported by the rated trader', async ({ completedTrade: { elif }, openApp }) => {
    const page = await openApp(elif, `/traders/${elif.id}`);
    await openRatingsTab(page);

    await pressButton(page, t('ratings.options'));
    await pressButton(page, t('ratings.complain'));
    await page.getByRole('radio', { name: t('complaints.reasons.abusive') }).click();
    await pressButton(page, t('complaints.send'));

    await expect(page.getByText(t('complaints.sent'))).toBeVisible();
  });

  test('is removed by a moderator', async ({ completedTrade: { elif }, moderator, openApp }) => {
    const page = await openApp(moderator, `/traders/${elif.id}`);
    await openRatingsTab(page);
    await page.getByText(COMMENT).waitFor();

    await pressButton(page, t('ratings.options'));
    await pressButton(page, t('moderation.removeComment.action'));
    await confirmSheet(
      page,
      t('moderation.removeComment.action'),
      t('moderation.removeComment.title'),
    );

    await expect(page.getByText(COMMENT)).toBeHidden();
  });
});
