import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

export interface ListItemProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  /** A line of figures or codes below the title, in the monospaced font. */
  caption?: string;
  /** The row's current value, shown before `trailing`. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A row without horizontal padding. With `onPress`, the whole row is the touch target. */
export function ListItem({
  title,
  titleColor,
  subtitle,
  caption,
  value,
  leading,
  trailing,
  hasChevron = false,
  style,
  ...touchableProps
}: ListItemProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="titleSmall" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="bodySmall" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  value: { maxWidth: '100%' },
});
