import Big from 'big.js';

/** Sales tax in Orange County, Florida, as a percentage. */
export const SALES_TAX_PCT = 6.5;

/** The currency of every price tag, and the base of every exchange rate. */
export const TAG_CURRENCY = 'USD';

/** The tag price of the examples in onboarding and Settings. */
export const EXAMPLE_PRICE_USD = 20;

// Listed here because the digits that Intl reports vary with the phone's ICU version.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);

/** The values that convert a USD amount into the home currency. */
export interface ConversionTerms {
  currency: string;
  /** Units of `currency` per USD. Ignored when `currency` is USD. */
  fxRate: number;
  surchargePct: number;
}

export interface PriceInput extends ConversionTerms {
  tagPriceUsd: number;
  /** Store discounts in order. Each applies to the price left by the previous one. */
  discountPcts?: readonly number[];
  /** Defaults to `SALES_TAX_PCT`. A saved record passes its own. */
  taxPct?: number;
}

export interface DiscountedPrice {
  discounts: { pct: number; amountUsd: number }[];
  /** The tag price less all discounts. */
  netPriceUsd: number;
  savingsUsd: number;
  /** The compound discount: 40 and 20 give 52. */
  totalDiscountPct: number;
}

export interface PriceBreakdown extends DiscountedPrice {
  taxUsd: number;
  subtotalUsd: number;
  convertedHome: number;
  /** `finalHome` less `convertedHome`, so that the displayed rows always sum. */
  feeHome: number;
  finalHome: number;
  /** The part of `finalHome` that is sales tax and card fee. */
  taxAndFeeHome: number;
}

/** Returns the number of decimals to which amounts in `currency` are rounded and displayed. */
export function getCurrencyFractionDigits(currency: string): number {
  return ZERO_DECIMAL_CURRENCIES.has(currency) ? 0 : 2;
}

function roundAmount(amount: Big, currency: string): Big {
  return amount.round(getCurrencyFractionDigits(currency), Big.roundHalfUp);
}

function takePercentage(amount: Big, pct: number): Big {
  return amount.times(pct).times('0.01');
}

/** Applies `discountPcts` in order, rounding each discount to a cent as a receipt does. */
export function applyDiscounts(
  tagPriceUsd: number,
  discountPcts: readonly number[],
): DiscountedPrice {
  const discounts: DiscountedPrice['discounts'] = [];
  let netPrice = Big(tagPriceUsd);
  let remainingPct = Big(100);
  for (const pct of discountPcts) {
    const amount = roundAmount(takePercentage(netPrice, pct), TAG_CURRENCY);
    discounts.push({ pct, amountUsd: amount.toNumber() });
    netPrice = netPrice.minus(amount);
    remainingPct = remainingPct.minus(takePercentage(remainingPct, pct));
  }
  return {
    discounts,
    netPriceUsd: netPrice.toNumber(),
    savingsUsd: Big(tagPriceUsd).minus(netPrice).toNumber(),
    totalDiscountPct: Big(100).minus(remainingPct).round(1).toNumber(),
  };
}

/**
 * Calculates every row of the breakdown in decimal arithmetic, rounding half up.
 * `finalHome` is rounded once, from `netPriceUsd × (1 + tax) × fxRate × (1 + surcharge)`.
 */
export function calculateBreakdown({
  tagPriceUsd,
  discountPcts = [],
  taxPct = SALES_TAX_PCT,
  currency,
  fxRate,
  surchargePct,
}: PriceInput): PriceBreakdown {
  const discountedPrice = applyDiscounts(tagPriceUsd, discountPcts);
  const netPrice = Big(discountedPrice.netPriceUsd);
  const rate = currency === TAG_CURRENCY ? 1 : fxRate;

  const exactTax = takePercentage(netPrice, taxPct);
  const exactConverted = netPrice.plus(exactTax).times(rate);
  const exactFinal = exactConverted.plus(takePercentage(exactConverted, surchargePct));

  const tax = roundAmount(exactTax, TAG_CURRENCY);
  const converted = roundAmount(exactConverted, currency);
  const final = roundAmount(exactFinal, currency);
  return {
    ...discountedPrice,
    taxUsd: tax.toNumber(),
    subtotalUsd: netPrice.plus(tax).toNumber(),
    convertedHome: converted.toNumber(),
    feeHome: final.minus(converted).toNumber(),
    finalHome: final.toNumber(),
    taxAndFeeHome: final.minus(roundAmount(netPrice.times(rate), currency)).toNumber(),
  };
}

/** Adds amounts of at most two decimals, in whole cents to avoid floating-point error. */
export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((totalCents, amount) => totalCents + Math.round(amount * 100), 0) / 100;
}

/** Converts `amountUsd` at `fxRate`, rounded to the decimals of `currency`. */
export function convertAmount(amountUsd: number, fxRate: number, currency: string): number {
  return roundAmount(Big(amountUsd).times(fxRate), currency).toNumber();
}
