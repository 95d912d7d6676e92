import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import type { Formatters } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import { LargeAmount } from '../LargeAmount';
import { CurrencyPill } from './CurrencyPill';

const KEYPAD_TEXT_PATTERN = /^(\d{1,15})(?:\.(\d*))?$/;
const LAST_DIGIT_PATTERN = /\d(?!.*\d)/;

export interface KeypadFieldProps {
  label: string;
  currency: string;
  text: string;
  onChangeText: (text: string) => void;
}

/** Formats typed digits as money, keeping the fraction as typed. Pasted text stays as it is. */
function formatTypedAmount(text: string, currency: string, formatters: Formatters): string {
  if (text === '') {
    return formatters.formatMoney(0, currency);
  }
  const match = KEYPAD_TEXT_PATTERN.exec(text);
  if (!match) {
    return text;
  }
  const [, integerPart, fraction] = match;
  const suffix = fraction === undefined ? '' : formatters.decimalSeparator + fraction;
  return formatters
    .formatMoney(Number(integerPart), currency, { minimumFractionDigits: 0 })
    .replace(LAST_DIGIT_PATTERN, digit => digit + suffix);
}

/** The amount that a `Keypad` edits. */
export function KeypadField({ label, currency, text, onChangeText }: KeypadFieldProps): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.row}>
      <LargeAmount
        text={formatTypedAmount(text, currency, formatters)}
        color={text === '' ? 'textSecondary' : 'textPrimary'}
        maxFontSize={isShortScreen ? 32 : 48}
        trailing={<View style={styles.caret} />}
      />
      <CurrencyPill currency={currency} />
      {/* An invisible input takes pasted text, a hardware keyboard and dictation. */}
      <TextInput
        caretHidden
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        showSoftInputOnFocus={false}
        style={styles.input}
        value={text}
        onChangeText={onChangeText}
      />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caret: {
    width: 3,
    alignSelf: 'stretch',
    marginVertical: spacing.sm,
    marginLeft: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
