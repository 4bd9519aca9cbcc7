import { createInstance, type i18n } from 'i18next';

import type { Language } from '../utils/language';
import { en } from './locales/en';
import { tr } from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

/**
 * Hermes has no Intl.PluralRules, RelativeTimeFormat or ListFormat, so locale files use only
 * `_one` and `_other` plurals and none of i18next's formatters.
 */
function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { tr: { translation: tr }, en: { translation: en } },
    initAsync: false,
    // Values are rendered as text, and are never interpreted as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export const translators: Record<Language, i18n> = { tr: createI18n('tr'), en: createI18n('en') };
