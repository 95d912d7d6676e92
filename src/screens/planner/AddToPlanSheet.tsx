import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { useServices } from '../../context/SessionContext';
import type { ParkId } from '../../domain/parks';
import { truncateText } from '../../domain/textLength';
import type { TripDay } from '../../domain/trip';
import {
  addDay,
  createPlanItem,
  findFreeDate,
  MAX_DAY_COUNT,
  MAX_ITEM_COUNT,
  MAX_TITLE_LENGTH,
  saveItem,
  updateDay,
} from '../../domain/trip';
import { useToday } from '../../hooks/useToday';
import { useTripState } from '../../hooks/useTrip';
import { useParkName } from '../../i18n/useParkName';
import { useCatalogEntries } from './useCatalogEntries';
import { usePlannerFormatters } from './usePlannerFormatters';
import { WeekPicker } from './WeekPicker';

export interface AddToPlanSheetProps {
  /** The sheet is open while this is set. */
  attraction: { id: string; name: string } | null;
  parkId: ParkId;
  onClose: () => void;
}

/** Adds an attraction to one of the trip's days in its park, or to a new day. */
export function AddToPlanSheet({ attraction, parkId, onClose }: AddToPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const isReady = useTripState(state => state.status === 'ready');
  return (
    <Sheet
      isOpen={attraction !== null}
      onClose={onClose}
      title={t('planner.addToPlan.title')}
      caption={attraction?.name}>
      {attraction && isReady && (
        <DayChooser attraction={attraction} parkId={parkId} onClose={onClose} />
      )}
    </Sheet>
  );
}

type DayChooserProps = AddToPlanSheetProps & { attraction: { id: string; name: string } };

function DayChooser({ attraction, parkId, onClose }: DayChooserProps): ReactNode {
  const { t } = useTranslation();
  const getParkName = useParkName();
  const { createId } = useServices();
  const showToast = useToast();
  const { formatLongDate, formatShortDate } = usePlannerFormatters();
  const trip = useTripState(state => state.trip);
  const updateTrip = useTripState(state => state.updateTrip);
  const today = useToday();
  const entry = useCatalogEntries(parkId).entriesById.get(attraction.id);
  const [itemId] = useState(createId);
  const [date, setDate] = useState(
    () =>
      trip.find(day => day.parkId === parkId && day.date >= today)?.date ??
      findFreeDate(trip, today),
  );
  const existingDay = trip.find(day => day.date === date);

  function findLimitMessage(): string | null {
    if (existingDay) {
      return existingDay.items.length < MAX_ITEM_COUNT
        ? null
        : t('planner.limits.stops', { limit: MAX_ITEM_COUNT });
    }
    return trip.length < MAX_DAY_COUNT ? null : t('planner.limits.days', { limit: MAX_DAY_COUNT });
  }

  function addItem(): void {
    const day: TripDay = existingDay ?? { id: createId(), date, parkId, items: [] };
    const title = truncateText(attraction.name, MAX_TITLE_LENGTH);
    const item = createPlanItem({
      id: itemId,
      kind: entry?.kind ?? 'ride',
      title,
      attractionId: attraction.id,
    });
    updateTrip(current =>
      updateDay(addDay(current, day), day.id, target => saveItem(target, item)),
    );
    onClose();
    showToast({ message: t('planner.addToPlan.added', { date: formatShortDate(date) }) });
  }

  const limitMessage = findLimitMessage();
  const park = getParkName(parkId);
  const isPlanned = existingDay?.items.some(
    item => item.attractionId === attraction.id && item.id !== itemId,
  );
  const dayNote = existingDay
    ? t('planner.addToPlan.existingDay', { park })
    : t('planner.addToPlan.newDay', { park });
  return (
    <>
      {entry?.warning ? <Banner icon={Ruler} title={entry.warning} /> : null}
      <WeekPicker
        role="radio"
        selectedDates={[date]}
        isDaySelectable={day => day.parkId === parkId}
        onPressDate={setDate}
      />
      <Text variant="bodySmall" color={limitMessage ? 'textError' : 'textSecondary'}>
        {limitMessage ?? (isPlanned ? t('planner.addToPlan.alreadyPlanned') : dayNote)}
      </Text>
      <Button
        label={t('planner.addToPlan.confirm', { date: formatLongDate(date) })}
        isDisabled={limitMessage !== null}
        onPress={addItem}
      />
    </>
  );
}
