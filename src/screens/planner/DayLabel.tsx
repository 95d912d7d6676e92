import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ParkEmblem } from '../../components/artwork/ParkEmblem';
import { Text } from '../../components/Text';
import type { ParkId } from '../../domain/parks';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/tokens';

export interface DayLabelProps {
  date: string;
  parkId: ParkId;
  emblemSize: number;
}

/** The weekday, the day of the month and the park's emblem, which start a day's row. */
export function DayLabel({ date, parkId, emblemSize }: DayLabelProps): ReactNode {
  const { formatCalendarDate } = useFormatters();
  return (
    <View style={styles.label}>
      <View style={styles.date}>
        <Text variant="overline" color="textSecondary">
          {formatCalendarDate(date, { weekday: 'short' })}
        </Text>
        <Text variant="titleLarge">{Number(date.slice(8))}</Text>
      </View>
      <ParkEmblem parkId={parkId} size={emblemSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { minWidth: 40, alignItems: 'center' },
});
