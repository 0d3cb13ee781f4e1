import type { Page } from '@playwright/test';

import type { PageItemCard } from '@/api/generated';

import { getApiUrl } from './environment';

// The runner loads this module first, and its workers inherit the variable.
const RUN_START_TIME = Number((process.env.E2E_RUN_START_TIME ??= String(Date.now())));

/** Removes the items that tests published from the feed, so that no other spec changes a capture. */
export async function restrictFeedToSeededItems(page: Page): Promise<void> {
  const apiUrl = getApiUrl();
  await page.route(
    ({ origin, pathname }) => origin === apiUrl && pathname === '/items',
    async (route) => {
      const url = new URL(route.request().url());
      const results: PageItemCard['results'] = [];
      for (;;) {
        const response = await route.fetch({ url: url.href });
        const { results: items, nextCursor } = (await response.json()) as PageItemCard;
        results.push(...items.filter((item) => Date.parse(item.publishedAt!) < RUN_START_TIME));
        if (nextCursor === null) {
          return route.fulfill({ response, json: { results, nextCursor } });
        }
        url.searchParams.set('cursor', nextCursor);
      }
    },
  );
}
