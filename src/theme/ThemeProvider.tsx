import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import type { Language } from '../domain/languages';
import type { Appearance } from '../domain/settings';
import { createTheme } from './theme';
import { ThemeContext } from './useTheme';

export interface ThemeProviderProps {
  appearance: Appearance;
  language: Language;
  children: ReactNode;
}

export function ThemeProvider({ appearance, language, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(() => createTheme(isDark, language), [isDark, language]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
