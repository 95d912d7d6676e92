import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RetryButton } from '../../components/RetryButton';
import { useToast } from '../../components/toast/useToast';
import { MAX_DAY_COUNT } from '../../domain/trip';
import { useTripState } from '../../hooks/useTrip';
import { spacing } from '../../theme/tokens';
import { AddDaySheet } from './trip/AddDaySheet';
import { ProposeTripSheet } from './trip/ProposeTripSheet';
import { TripDays } from './trip/TripDays';
import { useSheetState } from './useSheetState';

/** The Planner segment of the Parks tab. It fills its parent and sets its own side margins. */
export function PlannerSegment(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const status = useTripState(state => state.status);
  const loadTrip = useTripState(state => state.loadTrip);
  const dayCount = useTripState(state => state.trip.length);
  const addDaySheet = useSheetState();
  const proposeSheet = useSheetState();

  function openAddDay(): void {
    if (dayCount < MAX_DAY_COUNT) {
      addDaySheet.openSheet();
    } else {
      showToast({ message: t('planner.limits.days', { limit: MAX_DAY_COUNT }), isError: true });
    }
  }

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return (
      <View style={styles.content}>
        <Banner
          icon={CircleAlert}
          tone="error"
          title={t('planner.loadFailed')}
          action={<RetryButton onRetry={loadTrip} />}
        />
      </View>
    );
  }
  return (
    <>
      {dayCount > 0 ? (
        <TripDays onAddDay={openAddDay} />
      ) : (
        <View style={styles.content}>
          <EmptyState
            illustration="plannerEmpty"
            title={t('planner.empty.title')}
            message={t('planner.empty.message')}>
            <Button icon={Plus} label={t('planner.addDay.title')} onPress={openAddDay} />
            <Button
              variant="text"
              icon={Sparkles}
              label={t('planner.trip.planAcrossParks')}
              onPress={() => proposeSheet.openSheet()}
            />
          </EmptyState>
        </View>
      )}
      <AddDaySheet
        key={`add-${addDaySheet.key}`}
        isOpen={addDaySheet.isOpen}
        onClose={addDaySheet.closeSheet}
      />
      <ProposeTripSheet
        key={`propose-${proposeSheet.key}`}
        isOpen={proposeSheet.isOpen}
        onClose={proposeSheet.closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.screen },
});
