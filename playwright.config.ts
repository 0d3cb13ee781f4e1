import { createConfig } from './e2e/support/createConfig';

export default createConfig({
  name: 'journeys',
  isSeeded: false,
  timeout: 120_000,
  projects: [{ name: 'journeys', testDir: 'e2e/journeys', use: { locale: 'en-GB' } }],
});
