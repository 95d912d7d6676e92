import type { NumberRule } from './numberInput';
import { parseNumberInput } from './numberInput';
import type { Settings } from './settings';

export type HeightUnit = Settings['heightUnit'];

/** Each range lies within the limits of `POST /assistant`. */
export const HEIGHT_RANGES = { cm: { min: 50, max: 220 }, in: { min: 20, max: 86 } } as const;

const CENTIMETERS_PER_INCH = 2.54;
const ANY_NUMBER_RULE: NumberRule = { min: 0, max: 999, maxFractionDigits: 3 };

const FEET_AND_INCHES = /^(\d)\s*(?:ft|feet|['’′])\s*(?:(\d{1,2}(?:\.\d)?)\s*(?:in|["”]|′′)?)?$/;
const METERS_AND_CENTIMETERS = /^([0-2])\s*m\s*(\d{2})\s*(?:cm)?$/;
const NUMBER_AND_UNIT = /^([\d.,]+)\s*(cm|m|in|["”]|′′)?$/;

/** Keeps three decimals, so that a height typed as 44 in equals a limit of 44 in. */
function roundHeight(heightCm: number): number {
  return Math.round(heightCm * 1000) / 1000;
}

function getCentimetersPerUnit(unit: string, numberText: string): number {
  // In a field for centimetres, `1,32` can only mean metres.
  if (unit === 'm' || (unit === 'cm' && /^\d[.,]/.test(numberText))) {
    return 100;
  }
  return unit === 'cm' ? 1 : CENTIMETERS_PER_INCH;
}

function readCentimeters(text: string, defaultUnit: HeightUnit): number | null {
  const [, feet, inches = '0'] = FEET_AND_INCHES.exec(text) ?? [];
  if (feet) {
    return (Number(feet) * 12 + Number(inches)) * CENTIMETERS_PER_INCH;
  }
  const [, meters, centimeters] = METERS_AND_CENTIMETERS.exec(text) ?? [];
  if (meters) {
    return Number(meters) * 100 + Number(centimeters);
  }
  const [, numberText = '', unit = defaultUnit] = NUMBER_AND_UNIT.exec(text) ?? [];
  const number = parseNumberInput(numberText, ANY_NUMBER_RULE);
  return number.isValid ? number.value * getCentimetersPerUnit(unit, numberText) : null;
}

/**
 * Parses a typed height, such as `132`, `1,32`, `1m32` or `4ft 4`, into centimetres. A number
 * without a unit is in `defaultUnit`. Returns null if `text` is no height within range.
 */
export function parseHeight(text: string, defaultUnit: HeightUnit): number | null {
  const heightCm = readCentimeters(text.normalize('NFKC').trim().toLowerCase(), defaultUnit);
  if (heightCm === null || heightCm < HEIGHT_RANGES.cm.min || heightCm > HEIGHT_RANGES.cm.max) {
    return null;
  }
  return roundHeight(heightCm);
}

/**
 * Converts `heightCm` for display, to one decimal. It rounds down, so that a child just under a
 * ride's minimum is never shown as reaching it.
 */
export function convertHeight(heightCm: number, unit: HeightUnit): number {
  const value = unit === 'cm' ? heightCm : heightCm / CENTIMETERS_PER_INCH;
  return Math.floor(Math.round(value * 1000) / 100) / 10;
}

export function convertInchesToCm(inches: number): number {
  return roundHeight(inches * CENTIMETERS_PER_INCH);
}

/** Converts a ride's limit to whole centimetres. It rounds up, as the signs at the rides do. */
export function convertLimitToCm(inches: number): number {
  return Math.ceil(convertInchesToCm(inches));
}
