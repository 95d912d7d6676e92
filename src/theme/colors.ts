import type { ParkId } from '../domain/parks';

/** A text colour and the container it is legible on. */
export interface ColorPair {
  text: string;
  container: string;
}

export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'error' | ParkId;

const brandColors = {
  brandSurface: '#0B3B2C',
  onBrandSurface: '#FFFFFF',
  onBrandSurfaceVariant: '#CDEBDC',
  brandLabel: '#9BE5C5',
  highlight: '#FFD166',
  scrim: '#0B120F8C',
};

export const lightColors = {
  ...brandColors,
  background: '#EEF2F0',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F2',
  surfaceContainer: '#DFE7E2',
  floatingSurface: '#FFFFFF',
  floatingBorder: '#FFFFFF',
  textPrimary: '#18211D',
  textSecondary: '#4C5751',
  textError: '#A31F1A',
  textWarning: '#744700',
  border: '#E3E9E6',
  borderStrong: '#7A8680',
  primary: '#087A54',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF1E7',
  onPrimaryContainer: '#086243',
  accent: '#0C9466',
  inverseSurface: '#18211D',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#74DDB2',
  riskHigh: '#C22E26',
  onRiskHigh: '#FFFFFF',
  riskElevated: '#A86400',
  errorFill: '#F0665A',
  warningFill: '#F5B82E',
  userLocation: '#1A66D9',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#14171A',
  surface: '#1D2326',
  surfaceVariant: '#272F32',
  surfaceContainer: '#2F383C',
  floatingSurface: '#272F32',
  floatingBorder: '#414B50',
  textPrimary: '#EEF1F0',
  textSecondary: '#B0B9B5',
  textError: '#FFA79C',
  textWarning: '#F7CB6B',
  border: '#313A3F',
  borderStrong: '#7C8883',
  primary: '#44C391',
  onPrimary: '#06231A',
  primaryContainer: '#173A2C',
  onPrimaryContainer: '#74DDB2',
  accent: '#44C391',
  inverseSurface: '#EEF1F0',
  onInverseSurface: '#18211D',
  inversePrimary: '#086243',
  riskHigh: '#FF8578',
  onRiskHigh: '#2E0906',
  riskElevated: '#F0B23E',
  errorFill: '#FF8578',
  warningFill: '#F0B23E',
  userLocation: '#6AA8FF',
};

/** Short, medium, long and closed waits use `success`, `warning`, `error` and `neutral`. */
export const lightTones: Record<Tone, ColorPair> = {
  primary: { text: '#086243', container: '#DDF1E7' },
  neutral: { text: '#4C5751', container: '#E7ECE9' },
  success: { text: '#086243', container: '#D5F0E2' },
  warning: { text: '#744700', container: '#FDEDC4' },
  error: { text: '#A31F1A', container: '#FDE2DE' },
  'magic-kingdom': { text: '#4A379F', container: '#EAE6FB' },
  epcot: { text: '#17529B', container: '#E0EDFB' },
  'hollywood-studios': { text: '#98244E', container: '#FBE4EC' },
  'animal-kingdom': { text: '#3F5F16', container: '#E8F2D6' },
  'universal-studios': { text: '#74490A', container: '#FBEED3' },
  'islands-of-adventure': { text: '#963414', container: '#FDE7DD' },
  'epic-universe': { text: '#2C3B7C', container: '#E3E7F7' },
  seaworld: { text: '#0A5B6A', container: '#D9F1F5' },
};

export const darkTones: Record<Tone, ColorPair> = {
  primary: { text: '#74DDB2', container: '#173A2C' },
  neutral: { text: '#B0B9B5', container: '#2F383C' },
  success: { text: '#74DDB2', container: '#173A2C' },
  warning: { text: '#F7CB6B', container: '#40320F' },
  error: { text: '#FFA79C', container: '#4A211E' },
  'magic-kingdom': { text: '#CBC2FA', container: '#2B2650' },
  epcot: { text: '#A8CEF9', container: '#172F4C' },
  'hollywood-studios': { text: '#F8B4CA', container: '#472030' },
  'animal-kingdom': { text: '#C4E08F', container: '#27351A' },
  'universal-studios': { text: '#FAD78E', container: '#3E2F12' },
  'islands-of-adventure': { text: '#FBBBA1', container: '#47261A' },
  'epic-universe': { text: '#B5C2F5', container: '#232B4D' },
  seaworld: { text: '#8FDAE6', container: '#12363D' },
};
