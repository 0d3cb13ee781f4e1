import type { Page } from '@playwright/test';

import type { MatchRatings, ModerationSummary } from '@/api/generated';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { test, type TestUser } from '../support/fixtures';
import { longestItem } from '../support/longestItem';
import { createLongText, LONGEST_DISPLAY_NAME } from '../support/longestValues';
import { fileComplaint, openQueue, upholdComplaint } from '../support/moderation';
import { BLANK_PAGE, forceError, forceLoading, forceOffline } from '../support/networkStates';
import {
  approveItem,
  createMatch,
  lockPrices,
  publishItem,
  sendMessage,
  setPrice,
  submitItem,
} from '../support/trades';
import { t } from '../support/translations';

const LISTS = [
  { name: 'badge-candidates', emptyKey: 'moderation.candidates.emptyTitle' },
  { name: 'suspended-users', emptyKey: 'moderation.suspendedUsers.emptyTitle' },
  { name: 'audit-log', emptyKey: 'moderation.audit.emptyTitle' },
] as const;

/** The seeded lists are not empty, so this answers `path` with an empty page. */
function forceEmptyList(page: Page, path: string) {
  return page.route(
    ({ pathname }) => pathname === path,
    async (route) =>
      route.fulfill({ response: await route.fetch(), json: { results: [], nextCursor: null } }),
  );
}

/** Reports a count of 0 for `section`, so that the header agrees with an emptied list. */
function forceEmptyBacklog(page: Page, section: keyof ModerationSummary) {
  return page.route('**/moderation/summary', async (route) => {
    const response = await route.fetch();
    const summary = (await response.json()) as ModerationSummary;
    const json = { ...summary, [section]: { count: 0, oldestAt: null } };
    await route.fulfill({ response, json });
  });
}

/** Keeps the rows of the list at `path` that name one of `users`, because all tests share it. */
function restrictList(page: Page, path: string, users: TestUser[]) {
  return page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      const response = await route.fetch({
        url: `${route.request().url().split('?')[0]}?limit=50`,
      });
      const list = (await response.json()) as { results: unknown[] };
      const results = list.results.filter((row) =>
        users.some(({ id }) => JSON.stringify(row).includes(id)),
      );
      await route.fulfill({ response, json: { results, nextCursor: null } });
    },
  );
}

async function captureOffline(page: Page, name: string) {
  const restoreConnection = await forceOffline(page);
  await page.getByText(t('common.offline')).last().waitFor();
  await captureScreen(page, name);
  await restoreConnection();
  await page.getByText(t('common.offline')).last().waitFor({ state: 'hidden' });
}

async function captureSheet(page: Page, buttonName: string, name: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await page.getByLabel(t('common.close')).click({ position: { x: 20, y: 10 } });
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('item queue', async ({ createTrader, moderator, openApp }) => {
  const owner = await createTrader({ displayName: 'Selin', district: 'Kadıköy' });
  await publishItem(await createTrader(), moderator, { photos: ['instantCamera'] });
  await submitItem(owner, {
    title: 'Şipşak fotoğraf makinesi',
    description: 'İki kez kullanıldı. Kutusu ve bir paket filmiyle birlikte.',
    band: 1,
    photos: ['instantCamera', 'lens'],
  });
  const contestedItem = await submitItem(owner, {
    title: longestItem.title,
    description: 'Detaylar için WhatsApp’tan yazabilirsin.',
    band: 4,
    photos: ['tent', 'bicycle', 'chairs', 'sofa', 'tablet', 'laptop'],
  });
  const page = await openApp(moderator);
  await openQueue(page, owner);
  await page.getByRole('heading', { name: 'Şipşak' }).waitFor();
  await captureScreen(page, 'review-item-duplicate');
  await captureSheet(page, t('moderation.queue.reject'), 'review-reject-sheet');

  await pressButton(page, t('moderation.queue.approve'));
  await page.getByRole('tab', { name: t('moderation.queue.showPhoto', { position: 3 }) }).click();
  await page
    .getByRole('button', { name: t('item.photos.open', { position: 3, total: 6 }) })
    .waitFor();
  await captureScreen(page, 'review-item-flagged');
  await captureScreen(page, 'review-item-scrolled', { scrollTo: page.getByText('WhatsApp') });
  await forceEmptyBacklog(page, 'items');
  await approveItem(moderator, contestedItem);
  await pressButton(page, t('moderation.queue.approve'));
  await page.getByText(t('moderation.queue.emptyTitle')).waitFor();
  await captureScreen(page, 'review-conflict-and-empty');
});

test('review tab states', async ({ createTrader, moderator, openApp }) => {
  await submitItem(await createTrader(), { photos: ['skateboard'], title: 'Kaykay' });
  const page = await openApp(moderator);
  await forceLoading(page, '/moderation/items');
  await page.goto('/review');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'review-loading');
  await forceError(page, '/moderation/items');
  await page.reload();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'review-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, t('common.retry'));
  await page.getByRole('button', { name: t('moderation.queue.approve') }).waitFor();
  await captureScreen(page, 'review-item');
  await captureOffline(page, 'review-offline');
  await page.getByRole('tab', { name: t('moderation.sections.manage') }).click();
  await captureScreen(page, 'review-manage');
});

test('complaints', async ({ createTrader, moderator, openApp }) => {
  const reporter = await createTrader({ isMinor: true });
  const target = await createTrader({ displayName: 'Burak' });
  const match = await createMatch(reporter, target, moderator);
  await sendMessage(reporter, match.id, 'Merhaba, cumartesi buluşabilir miyiz?');
  await setPrice(target, match.id, 9_000);
  await sendMessage(target, match.id, 'Önce 500 TL kapora gönder, sonra konuşuruz.');
  await upholdComplaint(moderator, await fileComplaint(reporter, target), 'warn');
  const text = 'Buluşmadan önce kapora istedi.';
  const chatComplaint = await fileComplaint(reporter, target, { matchId: match.id, text });
  const item = await publishItem(target, moderator, {
    title: 'Spor ayakkabı',
    description: 'Orijinal, 42 numara. Bir kez giyildi.',
    photos: ['sneakers'],
  });
  const itemComplaint = await fileComplaint(reporter, target, { itemId: item.id, reason: 'fake' });

  const page = await openApp(moderator, '/review');
  await page.getByRole('tab', { name: t('moderation.sections.complaints') }).click();
  await page.getByText(t('moderation.complaint.priority')).first().waitFor();
  await captureScreen(page, 'review-complaints');
  await captureOffline(page, 'review-complaints-offline');
  await page.goto(`/review/complaints/${chatComplaint.id}`);
  await page.getByText('kapora gönder').waitFor();
  await captureScreen(page, 'complaint-chat');
  await captureScreen(page, 'complaint-chat-scrolled', {
    scrollTo: page.getByRole('button', { name: t('moderation.badge.grant.action') }),
  });
  await captureSheet(page, t('moderation.suspend.action'), 'complaint-suspend-sheet');
  await captureSheet(page, t('moderation.warn.action'), 'complaint-warn-sheet');
  await captureSheet(page, t('moderation.dismiss.action'), 'complaint-dismiss-sheet');
  await page.goto(`/review/complaints/${itemComplaint.id}`);
  await page.getByText(t('moderation.complaint.evidence')).waitFor();
  await captureScreen(page, 'complaint-item');
  await captureSheet(page, t('moderation.badge.grant.action'), 'complaint-badge-sheet');
});

test('complaint queue states', async ({ moderator, openApp }) => {
  const page = await openApp(moderator, '/review');
  await forceError(page, '/moderation/complaints');
  const finishLoading = await forceLoading(page, '/moderation/complaints');
  await page.getByRole('tab', { name: t('moderation.sections.complaints') }).click();
  await captureScreen(page, 'review-complaints-loading');
  await finishLoading();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'review-complaints-error');
  await forceEmptyList(page, '/moderation/complaints');
  await forceEmptyBacklog(page, 'complaints');
  await page.reload();
  await page.getByRole('tab', { name: t('moderation.sections.complaints') }).click();
  await page.getByText(t('moderation.complaint.emptyTitle')).waitFor();
  await captureScreen(page, 'review-complaints-empty');
});

test('complaint states with the longest text', async ({ createTrader, moderator, openApp }) => {
  const target = await createTrader({ displayName: LONGEST_DISPLAY_NAME });
  const complaint = await fileComplaint(await createTrader(), target, {
    text: createLongText(500),
  });
  const page = await openApp(moderator);
  const restoreServer = await forceError(page, `/moderation/complaints/${complaint.id}`);
  const finishLoading = await forceLoading(page, `/moderation/complaints/${complaint.id}`);
  await page.goto(`/review/complaints/${complaint.id}`);
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'complaint-loading');
  await finishLoading();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'complaint-error');
  await restoreServer();
  await pressButton(page, t('common.retry'));
  await page.getByText(LONGEST_DISPLAY_NAME).first().waitFor();
  await captureScreen(page, 'complaint-longest');

  await upholdComplaint(moderator, complaint, 'suspend', {
    reason: 'fake',
    note: createLongText(300),
  });
  await page.reload();
  await page.getByText(t('moderation.complaint.outcomes.suspended')).first().waitFor();
  await forceOffline(page);
  await captureScreen(page, 'complaint-resolved-offline');
});

test('badge candidates and a reported rating', async ({ createTrader, moderator, openApp }) => {
  const candidate = await createTrader({ displayName: 'Zeynep' });
  const complaintIds = [];
  for (let index = 0; index < 5; index += 1) {
    const partner = await createTrader();
    const { id } = await createMatch(candidate, partner, moderator);
    await lockPrices(candidate, partner, id);
    await candidate.api.post(`/matches/${id}/completion`);
    await partner.api.post(`/matches/${id}/completion`);
    await candidate.api.post(`/matches/${id}/rating`, { score: 5 });
    const rating = index === 0 ? { score: 1, comment: 'Tam bir yalancı.' } : { score: 5 };
    const { given } = await partner.api.post<MatchRatings>(`/matches/${id}/rating`, rating);
    if (index === 0) {
      const fields = { ratingId: given?.id, reason: 'abusive' } as const;
      complaintIds.push((await fileComplaint(candidate, partner, fields)).id);
    }
  }
  const page = await openApp(moderator, '/review/badge-candidates');
  await page.getByText(t('moderation.badge.grant.action')).first().waitFor();
  await captureScreen(page, 'manage-badge-candidates');
  await captureOffline(page, 'manage-badge-candidates-offline');
  await page.goto(`/review/complaints/${complaintIds[0]}`);
  await page.getByText(t('moderation.complaint.evidence')).waitFor();
  await captureScreen(page, 'complaint-rating');
  await captureSheet(page, t('moderation.removeComment.action'), 'complaint-comment-sheet');
});

test('warning, suspension and audit log', async ({ createTrader, moderator, openApp }) => {
  const [reporter, target] = [await createTrader(), await createTrader({ displayName: 'Kerem' })];
  const sanction = { reason: 'scam', note: 'Teslimattan önce para istemek yasaktır.' } as const;
  await upholdComplaint(moderator, await fileComplaint(reporter, target), 'warn', sanction);
  const targetPage = await openApp(target);
  await targetPage.getByRole('alertdialog').waitFor();
  await captureScreen(targetPage, 'warning');
  await upholdComplaint(moderator, await fileComplaint(reporter, target), 'suspend', sanction);
  await targetPage.getByText(t('moderation.suspended.title')).waitFor();
  await captureScreen(targetPage, 'suspended');
  await captureOffline(targetPage, 'suspended-offline');

  const page = await openApp(moderator, BLANK_PAGE);
  await restrictList(page, '/moderation/suspended-users', [target]);
  await restrictList(page, '/moderation/audit-log', [target, reporter]);
  await page.goto('/review/suspended-users');
  await page.getByText('Kerem').first().waitFor();
  await captureScreen(page, 'manage-suspended-users');
  await captureOffline(page, 'manage-suspended-users-offline');
  await captureSheet(page, t('moderation.suspendedUsers.lift'), 'manage-lift-sheet');
  await publishItem(reporter, moderator, { title: 'Cruiser kaykay', photos: ['skateboard'] });
  const { id, revision } = await submitItem(reporter, { title: 'Tablet', photos: ['tablet'] });
  await moderator.api.post(`/moderation/items/${id}/reject`, {
    revision,
    reason: 'unclear_photos',
  });
  await moderator.api.put(`/moderation/users/${reporter.id}/badge`);
  await page.goto('/review/audit-log');
  await page.getByText(t('moderation.audit.actions.badge_granted')).waitFor();
  await captureScreen(page, 'manage-audit-log');
  await captureOffline(page, 'manage-audit-log-offline');
  // The reconnection refetches the list, and that request may outlive the page.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('categories', async ({ moderator, openApp }) => {
  const page = await openApp(moderator, '/review/categories');
  await page.getByText('Elektronik').last().waitFor();
  await captureScreen(page, 'manage-categories');
  await captureOffline(page, 'manage-categories-offline');
  await captureSheet(page, 'Elektronik', 'manage-category-sheet');
  await captureSheet(page, t('moderation.categories.add'), 'manage-category-add-sheet');
  await pressButton(page, t('moderation.categories.reorder'));
  await captureScreen(page, 'manage-category-order');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('moderation.categories.add'));
  await page.getByLabel(t('moderation.categories.nameTr')).fill('KİTAP');
  await pressButton(page, t('common.save'));
  await page.getByText(t('errors.category_name_taken')).waitFor();
  await captureScreen(page, 'manage-category-errors');
});

test('category states', async ({ moderator, openApp }) => {
  const page = await openApp(moderator, BLANK_PAGE);
  await forceError(page, '/categories');
  const finishLoading = await forceLoading(page, '/categories');
  await page.goto('/review/categories');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'manage-categories-loading');
  await finishLoading();
  await page.getByText(t('common.loadFailed')).last().waitFor();
  await captureScreen(page, 'manage-categories-error');
});

test('loading, failed and empty lists', async ({ moderator, openApp }) => {
  const page = await openApp(moderator);
  for (const { name, emptyKey } of LISTS) {
    await forceError(page, `/moderation/${name}`);
    const finishLoading = await forceLoading(page, `/moderation/${name}`);
    await page.goto(`/review/${name}`);
    await page.getByRole('progressbar').waitFor();
    await captureScreen(page, `manage-${name}-loading`);
    await finishLoading();
    await page.getByText(t('common.loadFailed')).waitFor();
    await captureScreen(page, `manage-${name}-error`);
    await forceEmptyList(page, `/moderation/${name}`);
    await pressButton(page, t('common.retry'));
    await page.getByText(t(emptyKey)).waitFor();
    await captureScreen(page, `manage-${name}-empty`);
  }
});
