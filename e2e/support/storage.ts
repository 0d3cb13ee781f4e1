import { expect, type Page } from '@playwright/test';

function readStoredValue(page: Page, storageKey: string, field: string): Promise<string> {
  return page.evaluate(
    ({ storageKey, field }) => {
      const fields = JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Record<string, string>;
      return fields[field] ?? '';
    },
    { storageKey, field },
  );
}

/** Waits until the stored API cache, which the next launch reads, contains each of `texts`. */
export async function waitForStoredCache(page: Page, ...texts: string[]): Promise<void> {
  for (const text of texts) {
    await expect.poll(() => readStoredValue(page, 'persist:apiCache', 'queries')).toContain(text);
  }
}

/** Waits until the stored copy of the store's slice `sliceName` contains `text`. */
export function waitForStoredSlice(page: Page, sliceName: string, text: string): Promise<void> {
  return expect.poll(() => readStoredValue(page, 'persist:root', sliceName)).toContain(text);
}
