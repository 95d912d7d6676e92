export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ja: '日本語',
};

const DEFAULT_REGIONS: Record<Language, string> = {
  en: 'US',
  es: 'MX',
  pt: 'BR',
  fr: 'FR',
  de: 'DE',
  it: 'IT',
  ja: 'JP',
};

/** One of the phone's preferred locales. */
export interface DeviceLocale {
  languageCode: string;
  countryCode: string;
}

/** Returns the first supported language of `deviceLocales`, or English. */
export function findPreferredLanguage(deviceLocales: readonly DeviceLocale[]): Language {
  const supportedLanguages = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter(language => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Returns the BCP 47 tag that formats `language`, in the phone's regional variant if it has one. */
export function getLocaleTag(language: Language, deviceLocales: readonly DeviceLocale[]): string {
  const deviceLocale = deviceLocales.find(({ languageCode }) => languageCode === language);
  return `${language}-${deviceLocale?.countryCode || DEFAULT_REGIONS[language]}`;
}
