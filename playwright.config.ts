import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/lib/tools.mjs';

const DISABLED_FEATURES = [
  // Each window would render its hidden address bar's menus, at a second of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // A renderer made in advance, which a context of one page never uses.
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last list, so those of Playwright's that matter here are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  retries: 0,
  timeout: 120_000,
  // Under the app's 30-second poll, so that what a test sees arrive came by a live event.
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 740 },
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // A test's page closes before optimising its code has paid off.
    launchOptions: { ...CHROMIUM, args: [...CHROMIUM.args, '--js-flags=--no-turbofan --no-maglev'] },
  },
});
