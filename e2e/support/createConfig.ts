import { defineConfig, type Project } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  getDatabaseUrl,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_ROOT,
} from './environment';

const POETRY_RUN = 'poetry -C server run';
// The headless shell comes first, because it opens a page with much less CPU time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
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

function addApiServer(project: Project, port: number, { name, isSeeded }: SuiteOptions): Project {
  const apiUrl = `http://127.0.0.1:${port}`;
  const databaseName = `denkas_${name}_${port}`;
  return {
    ...project,
    metadata: { apiUrl },
    webServer: {
      name: 'api',
      command: [
        `${POETRY_RUN} python -m dev.prepare --reset ${isSeeded ? '' : '--no-seed'}`,
        `${POETRY_RUN} uvicorn --factory dev.api:create_development_app --port ${port} --log-level warning`,
      ].join(' && '),
      cwd: REPOSITORY_ROOT,
      env: {
        DATABASE_URL: getDatabaseUrl(databaseName),
        PHOTO_DIRECTORY: path.join(REPOSITORY_ROOT, 'server/var', databaseName),
      },
      url: `${apiUrl}/health/ready`,
      timeout: 300_000,
    },
  };
}

/**
 * Configures a suite that runs the exported preview. Each project has its own API and database, so
 * that no list shows the rows that the same test created in another project.
 */
export function createConfig(suite: SuiteOptions) {
  return defineConfig({
    projects: suite.projects.map((project, index) =>
      addApiServer(project, PREVIEW_PORT + 1 + index, suite),
    ),
    timeout: suite.timeout,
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
      // Font hinting rounds glyph widths, so lines would wrap differently than on a phone.
      launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    },
    webServer: {
      name: 'preview',
      command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: REPOSITORY_ROOT,
      url: PREVIEW_URL,
    },
  });
}
