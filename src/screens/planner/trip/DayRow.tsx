import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { TripDay } from '../../../domain/trip';
import { joinCaption } from '../../../i18n/joinCaption';
import { useParkName } from '../../../i18n/useParkName';
import type { PlannerParamList } from '../../../navigation/routes/plannerRoutes';
import { spacing } from '../../../theme/tokens';
import { DayLabel } from '../DayLabel';
import type { DragHandleProps } from '../SortableList';
import { DragHandle, DragHighlight } from '../SortableList';
import { usePlannerFormatters } from '../usePlannerFormatters';

export interface DayRowProps extends Omit<DragHandleProps, 'name'> {
  day: TripDay;
  isToday: boolean;
}

export const DayRow = memo(function DayRowView({
  day,
  isToday,
  ...handleProps
}: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const getParkName = useParkName();
  const { formatLongDate } = usePlannerFormatters();
  const navigation = useNavigation<NativeStackNavigationProp<PlannerParamList>>();
  const name = getParkName(day.parkId);
  const count = day.items.length;
  const caption = joinCaption(
    count > 0 ? t('planner.trip.stopCount', { count }) : t('planner.trip.noStops'),
    isToday && t('planner.today'),
  );
  return (
    <Card style={styles.card}>
      <DragHighlight />
      <Touchable
        accessibilityHint={formatLongDate(day.date)}
        style={styles.content}
        onPress={() => navigation.navigate('PlannerDay', { dayId: day.id })}>
        <DayLabel date={day.date} parkId={day.parkId} emblemSize={54} />
        <View style={styles.texts}>
          <Text variant="titleSmall">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
      </Touchable>
      <DragHandle name={name} {...handleProps} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1, gap: 3 },
});
