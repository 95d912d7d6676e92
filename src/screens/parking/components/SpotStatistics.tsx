import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statistic } from '../../../components/StatisticsCard';
import { StatisticsCard } from '../../../components/StatisticsCard';
import { getDistanceMeters } from '../../../domain/geometry';
import type { ParkedSpot } from '../../../domain/parkedSpot';
import { getWalkingMinutes } from '../../../domain/parkedSpot';
import { useLocation } from '../../../hooks/useLocation';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDistanceFormat } from '../hooks/useDistanceFormat';
import { formatElapsedTime } from '../parkingFormats';

/** The time parked, and the distance while the user's position is known. */
export function SpotStatistics({ spot }: { spot: ParkedSpot }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatDistanceFrom } = useDistanceFormat();
  const { fix } = useLocation();
  const now = useNow();

  const statistics: Statistic[] = [];
  if (fix) {
    const minutes = getWalkingMinutes(getDistanceMeters(fix, spot));
    statistics.push({
      label: t('parking.spot.distance'),
      value: formatDistanceFrom(fix, spot),
      caption: minutes === null ? undefined : t('parking.spot.walkTime', { minutes }),
    });
  }
  statistics.push({
    label: t('parking.spot.parkedAt'),
    value: formatTime(new Date(spot.parkedAt)),
    caption: formatElapsedTime(spot.parkedAt, now, t),
  });
  return <StatisticsCard statistics={statistics} />;
}
