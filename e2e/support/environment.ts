import path from 'node:path';

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);

export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/** Returns the URL of `databaseName` on the PostgreSQL server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@localhost:5432');
  url.pathname = databaseName;
  return url.href;
}
