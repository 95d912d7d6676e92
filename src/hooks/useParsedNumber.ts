import type { NumberRule } from '../domain/numberInput';
import { parseNumberInput } from '../domain/numberInput';
import { useNumberInputMessage } from './useNumberInputMessage';

/** Exactly one of the two is null. */
export interface ParsedNumber {
  value: number | null;
  errorMessage: string | null;
}

/** Parses the text of a numeric field into its value or a translated message. */
export function useParsedNumber(text: string, rule: NumberRule): ParsedNumber {
  const getMessage = useNumberInputMessage();
  const result = parseNumberInput(text, rule);
  return result.isValid
    ? { value: result.value, errorMessage: null }
    : { value: null, errorMessage: getMessage(result.error, rule) };
}
