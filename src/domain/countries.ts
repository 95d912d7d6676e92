import countryData from '../generated/regions/countries.json';

const countries: Record<string, { currency: string; aliases: string[] } | undefined> = countryData;

/** The ISO 3166-1 code of every inhabited country and territory. */
export const COUNTRIES = Object.keys(countries);

/** The ISO 4217 code of every country's currency. */
export const CURRENCIES = [...new Set(COUNTRIES.map(getDefaultCurrency))];

export function getDefaultCurrency(country: string): string {
  return countries[country]?.currency ?? 'USD';
}

/** Returns the names that people search a country by, besides its name in their language. */
export function getCountryAliases(country: string): string[] {
  return countries[country]?.aliases ?? [];
}

/**
 * Chooses the country to prefill. An IP address in the US says little, since most visitors install
 * the app on hotel Wi-Fi, so the phone's region wins there. A failed guess prefills nothing.
 */
export function chooseHomeCountry(ipCountry: string | null, deviceRegion: string): string | null {
  if (ipCountry === 'US' && COUNTRIES.includes(deviceRegion)) {
    return deviceRegion;
  }
  return ipCountry !== null && COUNTRIES.includes(ipCountry) ? ipCountry : null;
}
