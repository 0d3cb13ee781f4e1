import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const POETRY_RUN = 'poetry -C server run';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? 'localhost';
}

const preparation = spawnSync(`${POETRY_RUN} python -m dev.prepare`, {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(preparation.status ?? 1);
}

const lanAddress = getLanAddress();
const localApiUrl = `http://localhost:${API_PORT}`;

console.log(`
Denkas is starting. Ctrl-C stops everything.

  Browser preview    http://localhost:${PREVIEW_PORT}
  Phone              enter http://${lanAddress}:${METRO_PORT} in the development build

  Sign in with any e-mail address or Turkish mobile number, or as
  deniz@example.com (sample trades) or moderator@example.com.
  The code appears in the [api] log, and at
  ${localApiUrl}/dev/sign-in-code?identifier=moderator@example.com
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${POETRY_RUN} uvicorn --factory dev.api:create_development_app --host 0.0.0.0 --port ${API_PORT} --no-access-log --reload`,
    },
    { name: 'worker', command: `${POETRY_RUN} celery -A dev.worker worker --beat --concurrency 1` },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${API_PORT}`,
      },
    },
    {
      name: 'preview',
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: localApiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => {
  process.exitCode = 1;
});
