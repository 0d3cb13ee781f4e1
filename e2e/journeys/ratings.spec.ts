import type { Page } from '@playwright/test';

import { getSheetButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { forceError } from '../support/networkStates';
import { createCompletedMatch, publishRating } from '../support/ratings';
import { t } from '../support/translations';

async function fillRating(page: Page, score: number, comment: string) {
  await page.getByRole('radio', { name: t('ratings.starCount', { count: score }) }).click();
  await page.getByLabel(t('ratings.comment')).fill(comment);
}

function openRatingsTab(page: Page) {
  return page.getByRole('tab', { name: t('ratings.profile.ratingsTab') }).click();
}

test('a rating appears on the profile once both have rated', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [elif, deniz] = [await createTrader({ displayName: 'Elif' }), await createTrader()];
  const match = await createCompletedMatch(elif, deniz, moderator);
  const denizChat = await openApp(deniz, `/chats/${match.id}`);
  await fillRating(denizChat, 4, 'On time, as described.');
  await pressButton(denizChat, t('ratings.send'));
  await expect(denizChat.getByText(t('ratings.given'))).toBeVisible();

  const profile = await openApp(await createTrader(), `/traders/${elif.id}`);
  await openRatingsTab(profile);
  await expect(profile.getByText(t('ratings.profile.noRatings'))).toBeVisible();

  const elifChat = await openApp(elif, `/chats/${match.id}`);
  await fillRating(elifChat, 5, '');
  await pressButton(elifChat, t('ratings.send'));
  await expect(denizChat.getByText(t('ratings.received'))).toBeVisible();

  await profile.reload();
  await openRatingsTab(profile);
  await expect(profile.getByText('On time, as described.')).toBeVisible();
  await expect(profile.getByRole('button', { name: /Deniz.*Rated 4 out of 5/ })).toBeVisible();
});

test('a failed rating keeps its comment', async ({ createTrader, moderator, openApp }) => {
  const [elif, deniz] = [await createTrader(), await createTrader()];
  const match = await createCompletedMatch(elif, deniz, moderator);
  const page = await openApp(deniz, `/chats/${match.id}`);
  await fillRating(page, 3, 'A little late.');

  await forceError(page, /\/rating$/);
  await pressButton(page, t('ratings.send'));

  await expect(page.getByText(t('errors.service_unavailable'))).toBeVisible();
  await expect(page.getByLabel(t('ratings.comment'))).toHaveValue('A little late.');
});

test('a trader complains about a rating, and a moderator removes its comment', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const elif = await createTrader();
  await publishRating(elif, await createTrader(), moderator, { score: 1, comment: 'An insult.' });
  const elifPage = await openApp(elif, `/traders/${elif.id}`);
  await openRatingsTab(elifPage);
  await pressButton(elifPage, t('ratings.options'));
  await pressButton(elifPage, t('ratings.complain'));
  await elifPage.getByRole('radio', { name: t('complaints.reasons.abusive') }).click();
  await pressButton(elifPage, t('complaints.send'));
  await expect(elifPage.getByText(t('complaints.sent'))).toBeVisible();

  const page = await openApp(moderator, `/traders/${elif.id}`);
  await openRatingsTab(page);
  await pressButton(page, t('ratings.options'));
  await pressButton(page, t('moderation.removeComment.action'));
  await getSheetButton(
    page,
    t('moderation.removeComment.action'),
    t('moderation.removeComment.title'),
  ).click();

  await expect(page.getByText('An insult.')).toBeHidden();
});

test('a profile is unavailable after blocking from it', async ({ createTrader, openApp }) => {
  const elif = await createTrader({ displayName: 'Elif' });
  const page = await openApp(await createTrader(), `/traders/${elif.id}`);

  await pressButton(page, t('common.moreOptions'));
  await pressButton(page, t('ratings.profile.block'));
  await getSheetButton(
    page,
    t('safety.block.confirm'),
    t('safety.block.title', { name: 'Elif' }),
  ).click();
  await page.getByText(t('safety.block.done', { name: 'Elif' })).waitFor();
  await page.goto(`/traders/${elif.id}`);

  await expect(page.getByText(t('ratings.profile.unavailable'))).toBeVisible();
});
