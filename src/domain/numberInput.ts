/** The values that a numeric field accepts. `min` and `max` are inclusive. */
export interface NumberRule {
  min: number;
  max: number;
  maxFractionDigits: number;
}

export const PRICE_RULE: NumberRule = { min: 0.01, max: 100_000, maxFractionDigits: 2 };
export const FEE_RULE: NumberRule = { min: 0, max: 15, maxFractionDigits: 2 };
export const RATE_RULE: NumberRule = { min: 0.0001, max: 10_000_000, maxFractionDigits: 6 };
export const DISCOUNT_RULE: NumberRule = { min: 1, max: 99, maxFractionDigits: 2 };

/**
 * - `ambiguous`: the only separator can mark thousands or decimals, as in `1,299`.
 * - `invalid`: not a number, or outside the rule's range. Its message states the range.
 */
export type NumberInputError = 'empty' | 'ambiguous' | 'tooManyDecimals' | 'invalid';

export type NumberInputResult =
  { isValid: true; value: number } | { isValid: false; error: NumberInputError };

const UNIT_PREFIX = /^(?:[A-Z]{0,2}[$€£¥]|USD)\s*/i;
const UNIT_SUFFIX = /\s*(?:[A-Z]{0,2}[$€£¥]|\$\s?US|USD|%|ドル|円)$/i;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Each format captures the integer part, then the fraction.
const NUMBER_FORMATS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1299.99, 1299,99
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,299.99
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.299,99
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 1 299,99, 1'299.99
];

/** Converts full-width characters to ASCII and removes a currency or percent sign. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .trim()
    .replace(UNIT_PREFIX, '')
    .replace(UNIT_SUFFIX, '');
}

/**
 * Parses a typed or pasted number. The result does not depend on the locale, because a
 * visitor copies the separators of a US tag as often as using their own.
 */
export function parseNumberInput(text: string, rule: NumberRule): NumberInputResult {
  const numberText = normalizeNumberText(text);
  if (numberText === '') {
    return { isValid: false, error: 'empty' };
  }
  if (rule.max >= 1000 && AMBIGUOUS_NUMBER.test(numberText)) {
    return { isValid: false, error: 'ambiguous' };
  }

  const match = NUMBER_FORMATS.map(format => format.exec(numberText)).find(Boolean);
  if (!match) {
    return { isValid: false, error: 'invalid' };
  }
  const [, integerPart = '', fraction = ''] = match;
  const value = Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
  if (Number.isNaN(value) || value < rule.min || value > rule.max) {
    return { isValid: false, error: 'invalid' };
  }
  if (fraction.length > rule.maxFractionDigits) {
    return { isValid: false, error: 'tooManyDecimals' };
  }
  return { isValid: true, value };
}
