import { defineConfig } from '@playwright/test';

import { getDataDirectory } from './dev/scripts/dataImport';
import type { CaptureOptions } from './e2e/support/captureFixtures';
import type { RunMetadata } from './e2e/support/globalSetup';
import { REGULAR_SCREEN } from './e2e/support/phoneScreens';
import baseConfig from './playwright.config';

export default defineConfig<CaptureOptions>(baseConfig, {
  testMatch: '*.capture.ts',
  metadata: { dataDirectory: getDataDirectory(), isDevelopmentBundle: true } satisfies RunMetadata,
  timeout: 600_000,
  projects: [
    { name: 'tr', use: { locale: 'tr-TR' } },
    { name: 'en', use: { locale: 'en-GB' } },
    {
      name: 'large-text',
      use: {
        locale: 'tr-TR',
        appearance: { screens: [REGULAR_SCREEN], colorSchemes: ['light'], fontScale: 2 },
      },
    },
  ],
});
