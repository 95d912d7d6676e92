import { convertAmount, sumAmounts } from './pricing';

/** The value of goods that one adult air traveller brings home duty-free. */
export interface CustomsAllowance {
  amount: number;
  currency: string;
}

export interface AllowanceUsage {
  /** In the allowance's currency. */
  usedAmount: number;
  /** Negative once the allowance is exceeded. */
  remainingAmount: number;
  /** `usedAmount` over the allowance. It can exceed 1. */
  fraction: number;
  level: 'normal' | 'warning' | 'exceeded';
}

const WARNING_FRACTION = 0.8;

const EU_COUNTRIES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');

// docs/prices.md lists the source and date of each figure.
const EU_ALLOWANCE: CustomsAllowance = { amount: 430, currency: 'EUR' };
const NATIONAL_ALLOWANCES: Readonly<Record<string, CustomsAllowance>> = {
  AR: { amount: 500, currency: 'USD' },
  BR: { amount: 1000, currency: 'USD' },
  CA: { amount: 800, currency: 'CAD' },
  CL: { amount: 300, currency: 'USD' },
  CO: { amount: 2000, currency: 'USD' },
  GB: { amount: 390, currency: 'GBP' },
  JP: { amount: 200_000, currency: 'JPY' },
  MX: { amount: 500, currency: 'USD' },
};

/** Returns the allowance of `country`, or null when there is no sourced figure. */
export function findCustomsAllowance(country: string): CustomsAllowance | null {
  return EU_COUNTRIES.includes(country) ? EU_ALLOWANCE : (NATIONAL_ALLOWANCES[country] ?? null);
}

/** Compares purchases with `allowance`. `fxRate` is the allowance's currency per USD. */
export function calculateAllowanceUsage(
  allowance: CustomsAllowance,
  subtotalsUsd: readonly number[],
  fxRate: number,
): AllowanceUsage {
  const usedAmount = convertAmount(sumAmounts(subtotalsUsd), fxRate, allowance.currency);
  const fraction = usedAmount / allowance.amount;
  return {
    usedAmount,
    remainingAmount: sumAmounts([allowance.amount, -usedAmount]),
    fraction,
    level: getUsageLevel(fraction),
  };
}

function getUsageLevel(fraction: number): AllowanceUsage['level'] {
  if (fraction > 1) {
    return 'exceeded';
  }
  return fraction >= WARNING_FRACTION ? 'warning' : 'normal';
}
