import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/SessionContext';
import type { ParkId } from '../../../domain/parks';
import { addDay, findFreeDate } from '../../../domain/trip';
import { useToday } from '../../../hooks/useToday';
import { useTripState } from '../../../hooks/useTrip';
import { ParkGrid } from '../ParkGrid';
import { usePlannerFormatters } from '../usePlannerFormatters';
import { WeekPicker } from '../WeekPicker';

export interface AddDaySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AddDaySheet({ isOpen, onClose }: AddDaySheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { formatLongDate } = usePlannerFormatters();
  const trip = useTripState(state => state.trip);
  const updateTrip = useTripState(state => state.updateTrip);
  const today = useToday();
  const lastDate = trip.at(-1)?.date ?? today;
  const [date, setDate] = useState(() => findFreeDate(trip, lastDate > today ? lastDate : today));
  const [parkId, setParkId] = useState<ParkId | null>(null);

  function saveDay(): void {
    if (parkId) {
      updateTrip(current => addDay(current, { id: createId(), date, parkId, items: [] }));
      onClose();
    }
  }

  const label = parkId
    ? t('planner.addDay.confirm', { date: formatLongDate(date) })
    : t('planner.addDay.choosePark');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('planner.addDay.title')}
      footer={<Button label={label} isDisabled={!parkId} onPress={saveDay} />}>
      <WeekPicker role="radio" selectedDates={[date]} onPressDate={setDate} />
      <Text role="heading" variant="titleMedium">
        {t('planner.addDay.park')}
      </Text>
      <ParkGrid role="radio" selectedParkIds={parkId ? [parkId] : []} onPressPark={setParkId} />
    </Sheet>
  );
}
