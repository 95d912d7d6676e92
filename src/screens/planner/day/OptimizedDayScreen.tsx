import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ItemOrder } from '../../../api/plannerApi';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useToast } from '../../../components/toast/useToast';
import type { TripDay } from '../../../domain/trip';
import { applyItemOrder } from '../../../domain/trip';
import type { PlannerParamList } from '../../../navigation/routes/plannerRoutes';
import { spacing } from '../../../theme/tokens';
import { KIND_ICONS, useCatalogEntries } from '../useCatalogEntries';
import { usePlannerFormatters } from '../usePlannerFormatters';
import { DayGuard } from './DayGuard';
import { EstimateNotes } from './EstimateNotes';
import { SavingsCard } from './SavingsCard';
import { TimelineRow } from './TimelineRow';
import { useUpdateDay } from './useUpdateDay';

/** Previews an optimized order. The day changes only when the user applies it. */
export function OptimizedDayScreen({
  navigation,
  route,
}: NativeStackScreenProps<PlannerParamList, 'OptimizedDay'>): ReactNode {
  const { dayId, itemOrder } = route.params;
  const closePreview = (): void => navigation.popTo('PlannerDay', { dayId });
  return (
    <DayGuard
      dayId={dayId}
      renderDay={day => <Preview day={day} itemOrder={itemOrder} onClose={closePreview} />}
    />
  );
}

interface PreviewProps {
  day: TripDay;
  itemOrder: ItemOrder;
  onClose: () => void;
}

function Preview({ day, itemOrder, onClose }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatDayCaption } = usePlannerFormatters();
  const { entriesById } = useCatalogEntries(day.parkId);
  const updateDay = useUpdateDay(day.id);
  const { timeline, optimizedTimeline } = itemOrder;
  const { stops } = optimizedTimeline ?? timeline;
  const rows = stops.flatMap(estimate =>
    day.items.filter(item => item.id === estimate.id).map(item => ({ item, estimate })),
  );
  const unfitTitles = rows
    .filter(row => row.estimate.status !== 'scheduled')
    .map(row => row.item.title);

  function applyOrder(): void {
    updateDay(current => applyItemOrder(current, stops));
    onClose();
    showToast({ message: t('planner.optimized.applied') });
  }

  const footer = optimizedTimeline ? (
    <ButtonRow>
      <Button variant="outlined" label={t('planner.dayOrder.reorder.decline')} onPress={onClose} />
      <Button icon={Check} label={t('planner.optimized.apply')} onPress={applyOrder} />
    </ButtonRow>
  ) : (
    <Button label={t('common.done')} onPress={onClose} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('planner.optimized.title')}
          caption={formatDayCaption(day)}
          onBack={onClose}
        />
      }
      footer={footer}>
      <SavingsCard before={timeline} after={optimizedTimeline} />
      {unfitTitles.length > 0 && (
        <Banner
          icon={ClockAlert}
          title={t('planner.optimized.unfit', { count: unfitTitles.length })}
          message={[...new Set(unfitTitles)].join(' · ')}
        />
      )}
      <Card style={styles.card}>
        {rows.map(({ item, estimate }, index) => {
          const entry = entriesById.get(item.attractionId ?? '');
          return (
            <TimelineRow
              key={item.id}
              item={item}
              parkId={day.parkId}
              icon={entry?.icon ?? KIND_ICONS[item.kind]}
              warning={entry?.warning}
              estimate={estimate}
              previousWaitMinutes={timeline.stops.find(stop => stop.id === item.id)?.waitMinutes}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
            />
          );
        })}
      </Card>
      <EstimateNotes day={day} estimate={itemOrder} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 6 },
});
