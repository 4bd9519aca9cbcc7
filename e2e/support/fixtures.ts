import { test as base } from '@playwright/test';
import type { TFunction } from 'i18next';

import { translators } from '../../src/i18n/translators';
import { startBackend, type Backend } from './backend';
import { createPhone, type Phone } from './phone';

interface Fixtures {
  /** False starts from an empty database instead of the imported data. */
  hasData: boolean;
  backend: Backend;
  /** The phone that `page` belongs to. */
  phone: Phone;
  secondPhone: Phone;
  /** The app's text in the language of the browser's locale. */
  t: TFunction;
}

export const test = base.extend<Fixtures>({
  hasData: [true, { option: true }],
  backend: async ({ hasData }, use) => {
    const backend = await startBackend(hasData);
    await use(backend);
    await backend.stop();
  },
  phone: async ({ page, backend }, use) => {
    await use(await createPhone(page, backend.url));
  },
  secondPhone: async ({ browser, backend }, use) => {
    const context = await browser.newContext();
    await use(await createPhone(await context.newPage(), backend.url));
    await context.close();
  },
  t: async ({ locale }, use) => {
    await use(translators[locale?.startsWith('en') ? 'en' : 'tr'].t);
  },
});

export { expect } from '@playwright/test';
