import { defineConfig } from '@playwright/test';

import { SAMPLE_DATA_DIRECTORY } from './dev/scripts/paths';
import { findChromium } from './e2e/support/chromium';
import type { RunMetadata } from './e2e/support/globalSetup';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  metadata: {
    dataDirectory: SAMPLE_DATA_DIRECTORY,
    isDevelopmentBundle: false,
  } satisfies RunMetadata,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
});
