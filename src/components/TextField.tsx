import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { useState } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { TextInput, View } from 'react-native';
import { radii, spacing } from '../theme/tokens';
import { getVariantMaxFontScale } from '../theme/typography';
import { createUseStyles, useTheme } from '../theme/useTheme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where the row around the field already names it. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  /** A unit or a character count. */
  suffix?: string;
  errorMessage?: string | null;
  isPill?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  suffix,
  errorMessage,
  isPill = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.field,
          isPill && styles.pill,
          isFocused && styles.focused,
          errorMessage ? styles.invalid : null,
        ]}>
        {icon && <Icon icon={icon} color="textSecondary" size={18} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={getVariantMaxFontScale('body')}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          {...inputProps}
          style={[styles.input, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? (
          <Text variant="caption" color="textSecondary">
            {suffix}
          </Text>
        ) : null}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, typography }) => ({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  pill: { borderRadius: radii.pill },
  // An inset shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.riskHigh, boxShadow: `inset 0 0 0 1px ${colors.riskHigh}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
