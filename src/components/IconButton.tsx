import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorToken } from '../theme/colors';
import { MIN_TOUCH_TARGET, radii, shadows } from '../theme/tokens';
import { createUseStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

const iconColors = {
  surface: 'textPrimary',
  subtle: 'textPrimary',
  floating: 'textPrimary',
  primary: 'onPrimary',
  tonal: 'onPrimaryContainer',
  plain: 'textSecondary',
} satisfies Record<string, ColorToken>;

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: LucideIcon;
  /** The name that a screen reader speaks. */
  label: string;
  /** `surface` sits on the background, `subtle` on a card or sheet, `floating` on a map or photo. */
  variant?: keyof typeof iconColors;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = MIN_TOUCH_TARGET,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}>
      <Icon icon={icon} color={iconColors[variant]} />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  subtle: { backgroundColor: colors.surfaceVariant },
  floating: {
    backgroundColor: colors.floatingSurface,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    boxShadow: shadows.floating,
  },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: {},
  disabled: { opacity: 0.4 },
}));
