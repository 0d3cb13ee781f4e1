import type { Page, Route } from '@playwright/test';

import { getApiUrl } from './environment';

/** Pass to `openApp` to force a state before the app's first request. */
export const BLANK_PAGE = 'about:blank';

/** An exact API path without its query, such as `/items`, or a pattern for one. */
type PathMatcher = string | RegExp;
type Restore = () => Promise<void>;

async function interceptRequests(
  page: Page,
  path: PathMatcher,
  handler: (route: Route) => Promise<void>,
): Promise<Restore> {
  const apiUrl = getApiUrl();
  let isActive = true;
  await page.route(
    ({ origin, pathname }) =>
      origin === apiUrl && (typeof path === 'string' ? pathname === path : path.test(pathname)),
    (route) => (isActive ? handler(route) : route.fallback()),
  );
  return () => {
    isActive = false;
    return Promise.resolve();
  };
}

/** Holds the requests to `path` until the returned function is called. */
export async function forceLoading(page: Page, path: PathMatcher): Promise<Restore> {
  const heldRoutes: Route[] = [];
  const restore = await interceptRequests(page, path, (route) => {
    heldRoutes.push(route);
    return Promise.resolve();
  });
  return async () => {
    await restore();
    await Promise.all(heldRoutes.map((route) => route.fallback()));
  };
}

/** Answers the requests to `path` with 503 until the returned function is called. */
export function forceError(page: Page, path: PathMatcher): Promise<Restore> {
  return interceptRequests(page, path, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'service_unavailable', message: 'Forced by the test.' },
    }),
  );
}

/** Takes the app offline until the returned function is called. `page.reload()` still works. */
export async function forceOffline(page: Page): Promise<Restore> {
  // `context.setOffline` would also block the app's own files, which a phone always has.
  const restoreRequests = await interceptRequests(page, /./, (route) => route.abort());
  await page.addInitScript(overrideOnLine);
  await page.evaluate(overrideOnLine);
  await page.evaluate(setOffline, true);
  return async () => {
    await restoreRequests();
    await page.evaluate(setOffline, false);
  };
}

function overrideOnLine(): void {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('isOffline') !== 'true',
  });
}

function setOffline(isOffline: boolean): void {
  sessionStorage.setItem('isOffline', String(isOffline));
  (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(
    new Event('change'),
  );
}
