import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { IconTile } from '../../../components/IconTile';
import { ListItem } from '../../../components/ListItem';
import { Sheet } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import { useUndoToast } from '../../../components/toast/useUndoToast';
import type { TripDay } from '../../../domain/trip';
import { addDay, findFreeDate, planDateChange, removeDay } from '../../../domain/trip';
import { useTripState } from '../../../hooks/useTrip';
import { useParkName } from '../../../i18n/useParkName';
import { ParkGrid } from '../ParkGrid';
import { useDayMove } from '../useDayMove';
import { usePlannerFormatters } from '../usePlannerFormatters';
import { WeekPicker } from '../WeekPicker';
import { useUpdateDay } from './useUpdateDay';

export interface DayMenuProps {
  day: TripDay;
  isOpen: boolean;
  onClose: () => void;
}

/** Changes a day's park or date, or deletes the day. */
export function DayMenu({ day, isOpen, onClose }: DayMenuProps): ReactNode {
  const { t } = useTranslation();
  const getParkName = useParkName();
  const showUndoToast = useUndoToast();
  const { formatDayCaption, formatLongDate } = usePlannerFormatters();
  const trip = useTripState(state => state.trip);
  const updateTrip = useTripState(state => state.updateTrip);
  const updateDay = useUpdateDay(day.id);
  const { moveDays, confirmationSheet } = useDayMove();
  const [page, setPage] = useState<'menu' | 'park' | 'date'>('menu');
  const [parkId, setParkId] = useState(day.parkId);
  const [date, setDate] = useState(day.date);
  const displacedDay = trip.find(other => other.date === date && other.id !== day.id);

  function saveChange(): void {
    if (page === 'park') {
      updateDay(current => ({ ...current, parkId }));
    } else {
      moveDays(current => planDateChange(current, day, date));
    }
    onClose();
  }

  function deleteDay(): void {
    const restoreDay = (): void =>
      updateTrip(current => addDay(current, { ...day, date: findFreeDate(current, day.date) }));
    updateTrip(current => removeDay(current, day.id));
    showUndoToast({ message: t('planner.menu.deleted'), onUndo: restoreDay });
  }

  const titles = {
    menu: t('planner.menu.label'),
    park: t('planner.menu.changePark'),
    date: t('planner.menu.changeDate'),
  };
  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={titles[page]}
        caption={formatDayCaption(day)}
        footer={page !== 'menu' && <Button label={t('common.save')} onPress={saveChange} />}>
        {page === 'menu' && (
          <View>
            <ListItem
              hasChevron
              leading={<IconTile icon={FerrisWheel} />}
              title={titles.park}
              onPress={() => setPage('park')}
            />
            <Divider />
            <ListItem
              hasChevron
              leading={<IconTile icon={CalendarDays} />}
              title={titles.date}
              onPress={() => setPage('date')}
            />
            <Divider />
            <ListItem
              leading={<IconTile icon={Trash} tone="error" />}
              title={t('planner.menu.delete')}
              titleColor="textError"
              onPress={deleteDay}
            />
          </View>
        )}
        {page === 'park' && (
          <ParkGrid role="radio" selectedParkIds={[parkId]} onPressPark={setParkId} />
        )}
        {page === 'park' && parkId !== day.parkId && day.items.length > 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {t('planner.menu.stopsStay', { park: getParkName(day.parkId) })}
          </Text>
        )}
        {page === 'date' && (
          <WeekPicker
            isDaySelectable={() => true}
            role="radio"
            selectedDates={[date]}
            onPressDate={setDate}
          />
        )}
        {displacedDay && (
          <Text variant="bodySmall" color="textSecondary">
            {t('planner.menu.swap', {
              park: getParkName(displacedDay.parkId),
              date: formatLongDate(day.date),
            })}
          </Text>
        )}
      </Sheet>
      {confirmationSheet}
    </>
  );
}
