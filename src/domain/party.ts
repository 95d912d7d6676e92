import type { NumberRule } from './numberInput';
import { parseNumberInput } from './numberInput';

export const MAX_PARTY_SIZE = 20;
export const ADULT_AGE = 18;
export const AGE_RULE: NumberRule = { min: 0, max: 120, maxFractionDigits: 0 };

/** Parses a typed age in years. Returns null if `text` is no whole number within range. */
export function parseAge(text: string): number | null {
  const result = parseNumberInput(text, AGE_RULE);
  return result.isValid ? result.value : null;
}
