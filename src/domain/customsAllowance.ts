import euCountries from '../generated/euCountries.json';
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
  /** `usedAmount` as a percentage of the allowance. It can exceed 100. */
  usedPct: number;
  level: 'normal' | 'warning' | 'exceeded';
}

const WARNING_PCT = 80;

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
  return euCountries.includes(country) ? EU_ALLOWANCE : (NATIONAL_ALLOWANCES[country] ?? null);
}

/** Compares purchases with `allowance`. `fxRate` is the allowance's currency per USD. */
export function calculateAllowanceUsage(
  allowance: CustomsAllowance,
  subtotalsUsd: readonly number[],
  fxRate: number,
): AllowanceUsage {
  const usedAmount = convertAmount(sumAmounts(subtotalsUsd), fxRate, allowance.currency);
  const usedPct = (100 * usedAmount) / allowance.amount;
  return {
    usedAmount,
    remainingAmount: sumAmounts([allowance.amount, -usedAmount]),
    usedPct,
    level: getUsageLevel(usedPct),
  };
}

function getUsageLevel(usedPct: number): AllowanceUsage['level'] {
  if (usedPct > 100) {
    return 'exceeded';
  }
  return usedPct >= WARNING_PCT ? 'warning' : 'normal';
}
