import type { Language } from '../domain/languages';
import type { ColorPair, Colors, Tone } from './colors';
import { darkColors, darkTones, lightColors, lightTones } from './colors';
import type { Typography } from './typography';
import { japaneseTypography, latinTypography } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  typography: Typography;
}

/** Builds the theme for a colour scheme and the script of `language`. */
export function createTheme(isDark: boolean, language: Language): Theme {
  return {
    isDark,
    colors: isDark ? darkColors : lightColors,
    tones: isDark ? darkTones : lightTones,
    typography: language === 'ja' ? japaneseTypography : latinTypography,
  };
}
