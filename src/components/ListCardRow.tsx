import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../theme/tokens';
import { createUseStyles } from '../theme/useTheme';
import { Divider } from './Divider';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export interface ListCardRowProps extends RowPosition {
  children: ReactNode;
}

/** One row of a `ListCard`, for a virtualized list, where no view can contain all the rows. */
export function ListCardRow({ isFirst, isLast, children }: ListCardRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
