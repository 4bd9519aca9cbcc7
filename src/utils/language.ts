export const LANGUAGES = ['tr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Turkish, unless the phone's `languageCode` is English. */
export function selectDefaultLanguage(languageCode: string | null): Language {
  return languageCode === 'en' ? 'en' : 'tr';
}
