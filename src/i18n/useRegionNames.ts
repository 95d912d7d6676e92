import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/languages';

export interface RegionNames {
  getCountryName: (country: string) => string;
  getCurrencyName: (currency: string) => string;
  /** Returns the ISO code for a currency that has no symbol in the user's language. */
  getCurrencySymbol: (currency: string) => string;
  getLanguageName: (language: Language) => string;
}

/** Returns lookups for names in the user's language. An unknown code is its own name. */
export function useRegionNames(): RegionNames {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      getCountryName: country => t(`regions.countries.${country}`, country),
      getCurrencyName: currency => t(`regions.currencies.${currency}`, currency),
      getCurrencySymbol: currency => t(`regions.currencySymbols.${currency}`, currency),
      getLanguageName: language => t(`regions.languages.${language}`),
    }),
    [t],
  );
}
