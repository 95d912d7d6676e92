// Hermes has no Intl.PluralRules. Each locale module adds its own plural data.
import '@formatjs/intl-pluralrules/polyfill.js';

import type { BackendModule, i18n as I18n } from 'i18next';
import { createInstance } from 'i18next';
import type { Language } from '../domain/languages';
import type * as english from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Dynamic imports keep the six inactive languages from loading. */
export const localeLoaders: Record<Language, () => Promise<object>> = {
  en: () => import('./locales/en'),
  es: () => import('./locales/es'),
  pt: () => import('./locales/pt'),
  fr: () => import('./locales/fr'),
  de: () => import('./locales/de'),
  it: () => import('./locales/it'),
  ja: () => import('./locales/ja'),
};

const bundledBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) => {
    localeLoaders[language as Language]().then(
      translations => callback(null, { ...translations }),
      (error: Error) => callback(error, null),
    );
  },
};

/** Creates an i18next instance with `language` loaded. */
export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance().use(bundledBackend);
  await i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return i18n;
}
