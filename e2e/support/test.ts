import { test as base, expect } from '@playwright/test';
import { serve } from './server';

/** Serves `dist/`, and fails any test whose pages throw or ask for anything from outside. */
export const test = base.extend<{ watchdog: void }, { site: string }>({
  site: [
    async ({}, use) => {
      const server = await serve('dist');
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, use) => use(site),
  watchdog: [
    async ({ context }, use) => {
      const faults: string[] = [];
      await context.route(
        (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
        (route) => {
          faults.push(`outside request: ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on('weberror', (event) => faults.push(String(event.error().stack)));
      await use();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
