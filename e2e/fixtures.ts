import { test as base, expect } from '@playwright/test';
import { WEB_BUILD } from '../scripts/run.js';
import { startLocalServer, type LocalServer } from './localServer';

/** Near the fixed runs and the Hamburg samples. */
export const ALTONA = { latitude: 53.552, longitude: 9.935 };

interface WorkerFixtures {
  /** `test.use({ serverSettings: { SAMPLE_ROUTES: 'off' } })` gives a file a server of its own. */
  serverSettings: Record<string, string>;
  /** Shared by the tests that one worker runs, so each test signs in as a new user. */
  server: LocalServer;
}

export const test = base.extend<object, WorkerFixtures>({
  serverSettings: [{}, { option: true, scope: 'worker' }],
  server: [
    async ({ serverSettings }, use) => {
      const WEB_DIR = process.env.WEB_DIR ?? WEB_BUILD;
      const server = await startLocalServer({ WEB_DIR, ...serverSettings });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await use(page);
    expect(uncaught).toEqual([]);
  },
});

export { expect };
