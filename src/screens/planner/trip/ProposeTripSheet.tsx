import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayOrder } from '../../../api/plannerApi';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import { useApis, useServices } from '../../../context/SessionContext';
import type { ParkId } from '../../../domain/parks';
import { addDay, MAX_DAY_COUNT } from '../../../domain/trip';
import { useTripState } from '../../../hooks/useTrip';
import { joinCaption } from '../../../i18n/joinCaption';
import { ParkGrid } from '../ParkGrid';
import { useSuggestionRequest } from '../useSuggestionRequest';
import { WeekPicker } from '../WeekPicker';
import { DayOrderSheet } from './DayOrderSheet';

interface Selection {
  dates: string[];
  days: { id: string; parkId: ParkId }[];
}

export interface ProposeTripSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Takes dates and parks, and proposes one date for each park. Spare dates stay free. */
export function ProposeTripSheet({ isOpen, onClose }: ProposeTripSheetProps): ReactNode {
  const { t } = useTranslation();
  const { assistant } = useApis();
  const { createId } = useServices();
  const updateTrip = useTripState(state => state.updateTrip);
  const [selection, setSelection] = useState<Selection>({ dates: [], days: [] });
  const [dayOrder, setDayOrder] = useState<DayOrder | null>(null);
  const { isPending, startRequest } = useSuggestionRequest(isOpen && selection);
  const { dates, days } = selection;

  function toggleDate(date: string): void {
    const otherDates = dates.filter(other => other !== date);
    setSelection({ days, dates: dates.includes(date) ? otherDates : [...dates, date].sort() });
  }

  function togglePark(parkId: ParkId): void {
    const otherDays = days.filter(day => day.parkId !== parkId);
    const isSelected = otherDays.length < days.length;
    setSelection({ dates, days: isSelected ? otherDays : [...days, { id: createId(), parkId }] });
  }

  function acceptProposal(proposal: DayOrder): void {
    const newDays = days.flatMap(day =>
      proposal.days
        .filter(({ id }) => id === day.id)
        .map(({ date }) => ({ ...day, date, items: [] })),
    );
    updateTrip(current => newDays.reduce(addDay, current));
    onClose();
  }

  function findValidationMessage(): string | null {
    if (dates.length > MAX_DAY_COUNT) {
      return t('planner.limits.days', { limit: MAX_DAY_COUNT });
    }
    return dates.length < days.length
      ? t('planner.propose.needsDates', { count: days.length - dates.length })
      : null;
  }

  const validationMessage = findValidationMessage();
  const footer = (
    <>
      <Text
        isCentered
        variant="bodySmall"
        color={validationMessage ? 'textWarning' : 'textSecondary'}>
        {validationMessage ??
          joinCaption(
            t('planner.trip.dayCount', { count: dates.length }),
            t('planner.propose.parkCount', { count: days.length }),
          )}
      </Text>
      <Button
        icon={Sparkles}
        label={t('planner.propose.submit')}
        isDisabled={validationMessage !== null || days.length === 0}
        isLoading={isPending}
        onPress={() =>
          startRequest(
            signal => assistant.suggestDayOrder({ days, freeDates: dates }, signal),
            setDayOrder,
          )
        }
      />
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen && !dayOrder}
        onClose={onClose}
        title={t('planner.trip.planAcrossParks')}
        caption={t('planner.propose.caption')}
        footer={footer}>
        <WeekPicker role="checkbox" selectedDates={dates} onPressDate={toggleDate} />
        <Text role="heading" variant="titleMedium">
          {t('planner.propose.parks')}
        </Text>
        <ParkGrid
          role="checkbox"
          selectedParkIds={days.map(day => day.parkId)}
          onPressPark={togglePark}
        />
      </Sheet>
      <DayOrderSheet
        dayOrder={dayOrder}
        days={days}
        onAccept={acceptProposal}
        onClose={() => setDayOrder(null)}
      />
    </>
  );
}
