import { defineConfig } from 'vitest/config';

// The mobile app's tests run in Jest, and the browser's in Playwright.
export default defineConfig({
  test: {
    // Files share a process, so the server's modules and the embedded database are compiled once.
    isolate: false,
    projects: [
      {
        extends: true,
        test: { name: 'domain', include: ['packages/domain/**/*.test.ts'], testTimeout: 60_000 },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts'],
          globalSetup: 'apps/server/test/support/global-setup.ts',
          // These only end a test that hangs: a loaded machine is many times slower than an idle one.
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
