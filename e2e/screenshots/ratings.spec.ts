import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { createLongText, LONGEST_DISPLAY_NAME } from '../support/longestValues';
import { forceError, forceLoading, forceOffline } from '../support/networkStates';
import { createCompletedMatch, publishRating, rateTrade } from '../support/ratings';
import { publishItem } from '../support/trades';
import { t } from '../support/translations';

test('rating a trade', async ({ createTrader, moderator, openApp }) => {
  const [elif, deniz] = [await createTrader({ displayName: 'Elif' }), await createTrader()];
  const match = await createCompletedMatch(elif, deniz, moderator);
  const page = await openApp(deniz, `/chats/${match.id}`);
  const fourStars = page.getByRole('radio', { name: t('ratings.starCount', { count: 4 }) });
  await fourStars.waitFor();
  await captureScreen(page, 'rating-card');

  await fourStars.click();
  await page.getByLabel(t('ratings.comment')).fill('Berjer fotoğraftaki gibiydi, teşekkürler.');
  await captureScreen(page, 'rating-sheet');

  await pressButton(page, t('ratings.send'));
  await page.getByText(t('ratings.sent')).click();
  await page.getByText(t('ratings.given')).waitFor();
  await captureScreen(page, 'rating-card-hidden');

  await rateTrade(elif, match.id, { score: 5 });
  await page.getByText(t('ratings.received')).waitFor();
  await captureScreen(page, 'rating-card-published');
});

test('trader profile', async ({ createTrader, moderator, openApp }) => {
  const [elif, viewer] = [await createTrader({ displayName: 'Elif' }), await createTrader()];
  const ratings = [
    { displayName: 'Burak', score: 4, comment: '' },
    { displayName: LONGEST_DISPLAY_NAME, score: 5, comment: createLongText(300) },
    { displayName: 'Selin', score: 5, comment: 'Tam saatinde geldi, her şeyi birlikte denedik.' },
  ];
  for (const { displayName, ...rating } of ratings) {
    await publishRating(elif, await createTrader({ displayName }), moderator, rating);
  }
  await moderator.api.put(`/moderation/users/${elif.id}/badge`);
  await publishItem(elif, moderator, { title: 'Şehir bisikleti', photos: ['bicycle'] });
  await publishItem(elif, moderator, { title: 'Cruiser kaykay', photos: ['skateboard'], band: 1 });
  await publishItem(elif, moderator, { title: 'Kamp çadırı', photos: ['tent'], band: 1 });
  await publishItem(elif, moderator, { title: 'Şipşak makine', photos: ['instantCamera'] });

  const page = await openApp(viewer, `/traders/${elif.id}`);
  await page.getByText('Şipşak makine').filter({ visible: true }).waitFor();
  await captureScreen(page, 'trader-items');

  await page.getByRole('tab', { name: t('ratings.profile.ratingsTab') }).click();
  await page.getByText('Selin').waitFor();
  await captureScreen(page, 'trader-ratings');

  const restore = await forceOffline(page);
  await page.getByText(t('common.offline')).last().waitFor();
  await captureScreen(page, 'trader-offline');
  await restore();
  await page.getByText(t('common.offline')).last().waitFor({ state: 'hidden' });
  await captureScreen(page, 'trader-ratings-scrolled', { scrollTo: page.getByText('Burak') });

  await page
    .getByRole('button', { name: t('ratings.options') })
    .first()
    .click();
  await captureScreen(page, 'trader-rating-menu');

  const moderatorPage = await openApp(moderator, `/traders/${elif.id}`);
  await pressButton(moderatorPage, t('common.moreOptions'));
  await captureScreen(moderatorPage, 'trader-menu-moderator');
  await pressButton(moderatorPage, t('moderation.badge.remove.action'));
  await moderatorPage.getByText(t('moderation.badge.remove.title')).waitFor();
  await captureScreen(moderatorPage, 'trader-remove-badge-sheet');
});

test('trader profile states', async ({ createTrader, openApp }) => {
  const trader = await createTrader({ displayName: LONGEST_DISPLAY_NAME });
  const page = await openApp(await createTrader(), `/traders/${randomUUID()}`);
  await page.getByText(t('ratings.profile.unavailable')).waitFor();
  await captureScreen(page, 'trader-unavailable');

  const restoreError = await forceError(page, /^\/traders/);
  const finishLoading = await forceLoading(page, /^\/traders/);
  await page.goto(`/traders/${trader.id}`);
  await page.getByRole('heading', { name: t('ratings.profile.title') }).waitFor();
  await captureScreen(page, 'trader-loading');

  await finishLoading();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'trader-error');

  await restoreError();
  await pressButton(page, t('common.retry'));
  await page.getByText(t('ratings.profile.noItems')).waitFor();
  await captureScreen(page, 'trader-items-empty');

  const restoreRatings = await forceError(page, /\/ratings$/);
  const finishLoadingRatings = await forceLoading(page, /\/ratings$/);
  await page.getByRole('tab', { name: t('ratings.profile.ratingsTab') }).click();
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'trader-ratings-loading');

  await finishLoadingRatings();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'trader-ratings-error', {
    scrollTo: page.getByRole('button', { name: t('common.retry') }),
  });

  await restoreRatings();
  await pressButton(page, t('common.retry'));
  await page.getByText(t('ratings.profile.noRatings')).waitFor();
  await captureScreen(page, 'trader-ratings-empty');

  await pressButton(page, t('common.moreOptions'));
  await captureScreen(page, 'trader-menu');

  await pressButton(page, t('ratings.profile.block'));
  await page.getByText(t('safety.block.effects.items')).waitFor();
  await captureScreen(page, 'trader-block-sheet');
});
