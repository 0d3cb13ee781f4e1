import type { Page } from '@playwright/test';

const MIN_DISABLED_DELAY_MS = 2000;

/** Keeps the next toast or celebration on screen: until a page load, no new long timeout fires. */
export function disableLongTimeouts(page: Page): Promise<void> {
  return page.evaluate((minDelayMs) => {
    const setTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs < minDelayMs ? setTimeout(handler, delayMs, ...args) : 0,
    });
  }, MIN_DISABLED_DELAY_MS);
}
