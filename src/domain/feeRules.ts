/** The default card surcharge of one home country. */
export interface CountryFeeRule {
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  feeName: string;
  defaultPct: number;
}

export interface Surcharge {
  pct: number;
  /** A proper name that is the same in every language (IOF), or null for a plain card fee. */
  name: string | null;
}

/** The `feeName` of an issuer's ordinary fee, which the app translates. */
const GENERIC_FEE_NAME = 'Foreign-exchange fee';

/**
 * Returns the surcharge that applies to a user: `surchargePctOverride` if set (0 included),
 * otherwise the default of `homeCountry`, otherwise 0.
 */
export function resolveSurcharge(
  rules: readonly CountryFeeRule[],
  homeCountry: string | null,
  surchargePctOverride: number | null,
): Surcharge {
  if (surchargePctOverride !== null) {
    return { pct: surchargePctOverride, name: null };
  }
  const rule = rules.find(({ country }) => country === homeCountry);
  if (!rule) {
    return { pct: 0, name: null };
  }
  return { pct: rule.defaultPct, name: rule.feeName === GENERIC_FEE_NAME ? null : rule.feeName };
}
