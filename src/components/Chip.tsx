import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';
import { createUseStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

const selectedContentColors = { filter: 'onInverseSurface', value: 'onPrimaryContainer' } as const;

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip a radio button. Leave it out for a chip that performs an action. */
  isSelected?: boolean;
  /** A selected `filter` inverts; a selected `value` is tinted and outlined. */
  variant?: keyof typeof selectedContentColors;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  variant = 'value',
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? selectedContentColors[variant] : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.chip, isSelected && styles[variant], style]}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

export interface ChipRowProps {
  children: ReactNode;
}

/** A row of chips that scrolls horizontally, out to the edges of the screen. */
export function ChipRow({ children }: ChipRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  filter: { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface },
  value: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
