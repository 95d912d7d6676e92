import type { ReactNode } from 'react';
import { memo } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/Divider';
import { Touchable } from '../../components/Touchable';
import type { ParkId } from '../../domain/parks';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { useParksActions } from '../parks/ParksActions';
import type { WaitRowContentProps } from './WaitRowContent';
import { WaitRowContent } from './WaitRowContent';

export interface WaitRowProps extends WaitRowContentProps {
  parkId: ParkId;
  attractionId: string;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a section's card. Its props are primitive or stable, so an unchanged row skips updates. */
export const WaitRow = memo(function WaitRowView({
  parkId,
  attractionId,
  isFirst,
  isLast,
  ...contentProps
}: WaitRowProps): ReactNode {
  const styles = useStyles();
  const { openRide } = useParksActions();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touchable onPress={() => openRide({ parkId, attractionId, name: contentProps.name })}>
        <WaitRowContent {...contentProps} />
      </Touchable>
      {!isLast && <Divider />}
    </View>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
