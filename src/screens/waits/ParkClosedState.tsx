import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { ParkId } from '../../domain/parks';
import { getParkDate } from '../../domain/parks';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n/useFormatters';
import { useParkName } from '../../i18n/useParkName';
import { useParksActions } from '../parks/ParksActions';

export interface ParkClosedStateProps {
  parkId: ParkId;
  opensAt: string | null;
}

export function ParkClosedState({ parkId, opensAt }: ParkClosedStateProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatParkTime } = useFormatters();
  const getParkName = useParkName();
  const { openParkPicker, selectSegment } = useParksActions();
  const today = useToday();

  function describeOpening(openingTime: Date): string {
    const time = formatParkTime(openingTime);
    const parkDate = getParkDate(openingTime);
    const date = formatCalendarDate(parkDate, { weekday: 'long', day: 'numeric', month: 'long' });
    return parkDate === today
      ? t('waits.parkClosed.opensToday', { time })
      : t('waits.parkClosed.opensOn', { date, time });
  }

  return (
    <EmptyState
      illustration="waitsUnavailable"
      title={t('waits.parkClosed.title', { park: getParkName(parkId) })}
      message={opensAt ? describeOpening(new Date(opensAt)) : t('waits.parkClosed.opensUnknown')}>
      <Button label={t('waits.openPlan')} onPress={() => selectSegment('planner')} />
      <Button variant="text" label={t('parks.chip.change')} onPress={openParkPicker} />
    </EmptyState>
  );
}
