import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { City, Me, Onboarding, PageCity, TokenPair } from '@/api/generated';
import { HAS_SIGNED_IN_KEY } from '@/store/storageKeys';

import { previewStorageKeys } from '../../dev/storageKeys';
import { ApiClient } from './ApiClient';
import { reserveCity } from './cities';
import { getApiUrl, PREVIEW_URL } from './environment';
import { blockSocket, waitForSocketConnection } from './socket';
import { emulateTextScale } from './textScale';
import { getLanguage } from './translations';

const MODERATOR_EMAIL = 'moderator@example.com';
// Chromium itself logs refusals, lost connections, and haptics before the page's first tap.
const BROWSER_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to|Blocked call to navigator\.vibrate)/;
export const ISTANBUL_CITY_CODE = 34;

export interface TestUser extends Me {
  tokens: TokenPair;
  api: ApiClient;
}

interface LaunchOptions {
  /**
   * The app does not wait long for its socket, and refetches everything if it connects late. Pass
   * `connected` if the test needs an event itself, and `blocked` if it needs data to stay stale.
   */
  socket?: 'connected' | 'blocked';
}

interface Fixtures {
  /** The anonymous API client. */
  api: ApiClient;
  moderator: TestUser;
  /** Creates an onboarded trader, by default in İstanbul. */
  createTrader: (profile?: Partial<Onboarding>, identifier?: string) => Promise<TestUser>;
  /** A city of this test's own. Tests share the database, so one that reads the feed needs it. */
  city: City;
  /** Creates an onboarded trader in `city`. */
  createResident: (profile?: Partial<Onboarding>) => Promise<TestUser>;
  /** Opens the app at `path` in a browser context of its own, signed in unless `user` is null. */
  openApp: (
    user: Pick<TestUser, 'tokens'> | null,
    path?: string,
    options?: LaunchOptions,
  ) => Promise<Page>;
}

export function createEmail(): string {
  return `trader-${randomUUID().slice(0, 8)}@example.com`;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack ?? String(webError.error())),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  context.on('response', (response) => {
    if (response.status() === 500) {
      errors.push(`${response.request().method()} ${response.url()} returned 500`);
    }
  });
}

function createStorageState(tokens: TokenPair | undefined) {
  const entries = {
    [previewStorageKeys.serverUrl]: getApiUrl(),
    ...(tokens && {
      [previewStorageKeys.tokens]: JSON.stringify(tokens),
      [HAS_SIGNED_IN_KEY]: 'true',
    }),
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

async function closeContext(context: BrowserContext): Promise<void> {
  // A route handler that is still running when its page closes would fail the test.
  await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
  await context.close();
}

export const test = base.extend<Fixtures>({
  api: ({ request }, use) => use(new ApiClient(request)),

  moderator: async ({ api, request }, use) => {
    const tokens = await api.signIn(MODERATOR_EMAIL);
    const userApi = new ApiClient(request, tokens.accessToken);
    await use({ ...(await userApi.get<Me>('/me')), tokens, api: userApi });
  },

  createTrader: ({ api, request }, use) =>
    use(async (profile, identifier = createEmail()) => {
      const tokens = await api.signIn(identifier);
      const userApi = new ApiClient(request, tokens.accessToken);
      const user = await userApi.post<Me>('/me/onboarding', {
        displayName: 'Deniz',
        cityCode: ISTANBUL_CITY_CODE,
        isMinor: false,
        language: getLanguage(),
        acceptsRules: true,
        ...profile,
      } satisfies Onboarding);
      return { ...user, tokens, api: userApi };
    }),

  city: async ({ api }, use, { project }) => {
    const { results } = await api.get<PageCity>('/cities');
    const cities = results.filter(({ code }) => code !== ISTANBUL_CITY_CODE);
    await use(reserveCity(cities, project.outputDir));
  },

  createResident: ({ city, createTrader }, use) =>
    use((profile) => createTrader({ cityCode: city.code, ...profile })),

  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (user, path = '/', { socket } = {}) => {
      const context = await browser.newContext({ storageState: createStorageState(user?.tokens) });
      contexts.push(context);
      collectErrors(context, errors);
      await emulateTextScale(context);
      const page = await context.newPage();
      if (socket === 'blocked') {
        await blockSocket(page);
      }
      if (socket === 'connected') {
        await waitForSocketConnection(page, () => page.goto(path));
      } else {
        await page.goto(path);
      }
      return page;
    });
    await Promise.all(contexts.map(closeContext));
    expect(errors, 'console errors, uncaught exceptions and 500 responses').toEqual([]);
  },
});

export { expect };
