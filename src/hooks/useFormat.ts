import { translators } from '../i18n/translators';
import { useLanguage } from '../stores/preferencesStore';
import { createFormatters, type Formatters } from '../utils/formatters';
import type { Language } from '../utils/language';

const FORMATTERS: Record<Language, Formatters> = {
  tr: createFormatters('tr', translators.tr.t),
  en: createFormatters('en', translators.en.t),
};

export function useFormat(): Formatters {
  return FORMATTERS[useLanguage()];
}
