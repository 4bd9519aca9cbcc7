import { createI18n } from '../i18n/createI18n';
import { useLanguage } from '../stores/preferencesStore';
import { createFormatters, type Formatters } from '../utils/formatters';
import type { Language } from '../utils/language';

const FORMATTERS: Record<Language, Formatters> = {
  tr: createFormatters('tr', createI18n('tr').t),
  en: createFormatters('en', createI18n('en').t),
};

export function useFormat(): Formatters {
  return FORMATTERS[useLanguage()];
}
