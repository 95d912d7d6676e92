import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayOrder } from '../../../api/plannerApi';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/DividedList';
import { SampleDataBadge } from '../../../components/SampleDataBadge';
import { Sheet } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import { addDays } from '../../../domain/calendarDate';
import type { ParkId } from '../../../domain/parks';
import { useFormatters } from '../../../i18n/useFormatters';
import { useParkName } from '../../../i18n/useParkName';
import { spacing } from '../../../theme/tokens';
import { DayLabel } from '../DayLabel';
import { usePlannerFormatters } from '../usePlannerFormatters';

interface CurrentDay {
  id: string;
  parkId: ParkId;
  /** Absent in a trip that is only proposed. */
  date?: string;
}

export interface DayOrderSheetProps {
  /** The sheet is open while this is set. */
  dayOrder: DayOrder | null;
  days: readonly CurrentDay[];
  onAccept: (dayOrder: DayOrder) => void;
  onClose: () => void;
}

/** Previews a suggested order of days, with the reason for each. */
export function DayOrderSheet({
  dayOrder,
  days,
  onAccept,
  onClose,
}: DayOrderSheetProps): ReactNode {
  const { t } = useTranslation();
  const rows = (dayOrder?.days ?? []).flatMap(assignment =>
    days.filter(day => day.id === assignment.id).map(day => ({ day, assignment })),
  );
  const count = rows.filter(({ day, assignment }) => day.date !== assignment.date).length;
  const isNewTrip = days.every(day => day.date === undefined);
  const variant = isNewTrip ? 'proposal' : 'reorder';
  // A weekday alone is ambiguous in a trip of more than a week.
  const isLongTrip = rows.some(({ assignment }) =>
    rows.some(row => row.assignment.date >= addDays(assignment.date, 7)),
  );

  function acceptOrder(): void {
    if (dayOrder) {
      onAccept(dayOrder);
    }
    onClose();
  }

  const footer =
    count > 0 ? (
      <>
        <Button
          icon={Check}
          label={t(`planner.dayOrder.${variant}.accept`)}
          onPress={acceptOrder}
        />
        <Button variant="text" label={t(`planner.dayOrder.${variant}.decline`)} onPress={onClose} />
      </>
    ) : (
      <Button label={t('common.done')} onPress={onClose} />
    );

  return (
    <Sheet
      isOpen={dayOrder !== null}
      onClose={onClose}
      title={count > 0 ? t(`planner.dayOrder.${variant}.title`) : t('planner.alreadyBest')}
      caption={count > 0 ? t(`planner.dayOrder.${variant}.caption`, { count }) : undefined}
      footer={footer}>
      <View>
        <DividedList>
          {rows.map(row => (
            <SuggestedDay key={row.day.id} {...row} isLongTrip={isLongTrip} />
          ))}
        </DividedList>
      </View>
      <Text variant="caption" color="textSecondary">
        {t(
          rows.some(row => row.assignment.hours?.isUsual)
            ? 'planner.dayOrder.noteWithUsualHours'
            : 'planner.dayOrder.note',
        )}
      </Text>
      {rows.some(row => row.assignment.hours?.isSample) && <SampleDataBadge />}
    </Sheet>
  );
}

interface SuggestedDayProps {
  day: CurrentDay;
  assignment: DayOrder['days'][number];
  isLongTrip: boolean;
}

function SuggestedDay({ day, assignment, isLongTrip }: SuggestedDayProps): ReactNode {
  const { t } = useTranslation();
  const getParkName = useParkName();
  const { formatCalendarDate, formatPercent, formatTimeOfDay } = useFormatters();
  const { formatShortDate } = usePlannerFormatters();
  const { date, hours, reason } = assignment;
  const formatOldDate = (oldDate: string): string =>
    isLongTrip ? formatShortDate(oldDate) : formatCalendarDate(oldDate, { weekday: 'short' });
  return (
    <View accessible style={styles.row}>
      <DayLabel date={date} parkId={day.parkId} emblemSize={46} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="titleSmall">{getParkName(day.parkId)}</Text>
          {day.date && day.date !== date ? (
            <Text variant="caption" tone="primary">
              {t('planner.dayOrder.was', { date: formatOldDate(day.date) })}
            </Text>
          ) : null}
        </View>
        <Text
          variant="bodySmall"
          color={reason.code === 'park_closed' ? 'textError' : 'textSecondary'}>
          {t(`planner.reasons.${reason.code}`, {
            percent: formatPercent(reason.percent ?? 0),
            time: hours ? formatTimeOfDay(hours.closeTime) : '',
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
