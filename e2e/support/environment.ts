import { test } from '@playwright/test';
import path from 'node:path';

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/** Returns the origin of the API that the running project uses. */
export function getApiUrl(): string {
  return String(test.info().project.metadata.apiUrl);
}

/** Returns the URL of `databaseName` on the PostgreSQL server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@localhost:5432');
  url.pathname = databaseName;
  return url.href;
}
