import { defineConfig, type Project } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  API_PORT,
  API_URL,
  getDatabaseUrl,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_ROOT,
} from './environment';

const POETRY_RUN = 'poetry -C server run';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

interface SuiteOptions {
  name: string;
  isSeeded: boolean;
  timeout: number;
  projects: Project[];
}

/** Configures a suite that runs the exported preview against the API on a database of its own. */
export function createConfig({ name, isSeeded, timeout, projects }: SuiteOptions) {
  const databaseName = `denkas_${name}_${API_PORT}`;
  const resetFlag = process.env.E2E_KEEP_DATABASE ? '' : '--reset';

  return defineConfig({
    projects,
    timeout,
    expect: { timeout: 15_000 },
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: Number(process.env.E2E_WORKERS ?? 2),
    reporter: 'list',
    outputDir: path.join(REPOSITORY_ROOT, 'test-results'),
    use: {
      baseURL: PREVIEW_URL,
      viewport: PHONE_VIEWPORT,
      timezoneId: 'Europe/Istanbul',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium() },
    },
    webServer: [
      {
        name: 'api',
        command: [
          `${POETRY_RUN} python -m dev.prepare ${resetFlag} ${isSeeded ? '' : '--no-seed'}`,
          `${POETRY_RUN} uvicorn --factory dev.api:create_development_app --port ${API_PORT} --log-level warning`,
        ].join(' && '),
        cwd: REPOSITORY_ROOT,
        env: {
          DATABASE_URL: getDatabaseUrl(databaseName),
          PHOTO_DIRECTORY: path.join(REPOSITORY_ROOT, 'server/var', databaseName),
        },
        url: `${API_URL}/health/ready`,
        timeout: 300_000,
      },
      {
        name: 'preview',
        command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        cwd: REPOSITORY_ROOT,
        url: PREVIEW_URL,
      },
    ],
  });
}
