import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';
import { createUseStyles, useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

const contentColors = {
  primary: 'onPrimary',
  tonal: 'onPrimaryContainer',
  outlined: 'textPrimary',
  inverse: 'onInverseSurface',
  text: 'onPrimaryContainer',
  destructive: 'onRiskHigh',
  destructiveTonal: 'textError',
  onBrand: 'brandSurface',
} satisfies Record<string, ColorToken>;

export type ButtonVariant = keyof typeof contentColors;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isSmall = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textSecondary' : contentColors[variant];
  const iconSize = isSmall ? 17 : 19;
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        isSmall && styles.small,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={iconSize} />}
      <Text
        isCentered
        variant={isSmall ? 'label' : 'titleSmall'}
        color={color}
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors, tones }) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  small: { minHeight: MIN_TOUCH_TARGET, gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outlined: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.border },
  inverse: { backgroundColor: colors.inverseSurface },
  text: { minHeight: MIN_TOUCH_TARGET },
  destructive: { backgroundColor: colors.riskHigh },
  destructiveTonal: { backgroundColor: tones.error.container },
  onBrand: { backgroundColor: colors.onBrandSurface },
  disabled: { backgroundColor: colors.surfaceContainer, borderColor: colors.surfaceContainer },
}));
