import type { Page } from '@playwright/test';

import type {
  ComplaintReceipt,
  ListReviewItemsApiResponse,
  NewComplaint,
  NewSanction,
} from '@/api/generated';

import { confirmSheet } from './controls';
import type { TestUser } from './fixtures';

export function fileComplaint(
  reporter: TestUser,
  target: TestUser,
  fields: Partial<NewComplaint> = {},
) {
  const complaint = { targetUserId: target.id, reason: 'scam', ...fields } satisfies NewComplaint;
  return reporter.api.post<ComplaintReceipt>('/complaints', complaint);
}

export function upholdComplaint(
  moderator: TestUser,
  complaint: ComplaintReceipt,
  decision: 'warn' | 'suspend',
  sanction: NewSanction = { reason: 'scam' },
) {
  return moderator.api.post(`/moderation/complaints/${complaint.id}/${decision}`, sanction);
}

/** Hides other users' items from the page's review queue, which all tests share. */
function restrictQueue(page: Page, owner: TestUser) {
  return page.route(/\/moderation\/items\?/, async (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '50');
    const ownerItems: ListReviewItemsApiResponse['results'] = [];
    for (;;) {
      const response = await route.fetch({ url: url.href });
      const { results, nextCursor } = (await response.json()) as ListReviewItemsApiResponse;
      ownerItems.push(...results.filter((item) => item.owner.user.id === owner.id));
      if (!nextCursor) {
        return route.fulfill({ response, json: { results: ownerItems, nextCursor: null } });
      }
      url.searchParams.set('cursor', nextCursor);
    }
  });
}

/** Chooses `reason` in the open reason sheet and submits it. */
export async function submitReason(page: Page, reason: string, submitLabel: string) {
  await page.getByRole('radio', { name: reason }).click();
  await confirmSheet(page, submitLabel);
}

export async function openQueue(page: Page, owner: TestUser) {
  await restrictQueue(page, owner);
  await page.goto('/review');
}
