import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedCredit } from '../../components/rides/FeedCredit';
import { getWaitTone } from '../../components/rides/WaitBadge';
import type { Statistic } from '../../components/StatisticsCard';
import { StatisticsCard } from '../../components/StatisticsCard';
import type { ParkId } from '../../domain/parks';
import { useWaits } from '../../hooks/useWaits';
import { useFormatters } from '../../i18n/useFormatters';
import { RideForecast, useBestTime } from '../planner/RideForecast';

export interface RideWaitsProps {
  parkId: ParkId;
  attractionId: string;
  isShow: boolean;
  /** Shown between the forecast and the feed's credit. */
  children: ReactNode;
}

/** An attraction's current wait or show times, its best time and its forecast. */
export function RideWaits({ parkId, attractionId, isShow, children }: RideWaitsProps): ReactNode {
  const { t } = useTranslation();
  const { formatParkTime, formatTimeOfDay } = useFormatters();
  const { parkWaits, isLoading } = useWaits(parkId);
  const bestTime = useBestTime(parkId, attractionId);
  const wait = parkWaits?.waits.find(row => row.attractionId === attractionId);

  function getCurrentStatistic(): Statistic {
    const label = t(isShow ? 'waits.ride.showTimes' : 'waits.ride.waitNow');
    if (!wait || !parkWaits?.asOf) {
      return {
        label,
        value: '–',
        caption: t(isLoading ? 'common.loading' : 'waits.ride.noLiveWait'),
      };
    }
    const { status, waitMinutes, showTimes } = wait;
    const stamp = t('waits.asOf', { time: formatParkTime(new Date(parkWaits.asOf)) });
    const caption = parkWaits.isSample ? `${stamp}\n${t('common.sampleData')}` : stamp;
    if (showTimes.length > 0) {
      const value = showTimes.map(time => formatParkTime(new Date(time))).join(' · ');
      return { label: t('waits.ride.showTimes'), value, caption };
    }
    if (waitMinutes !== null) {
      const value = t('waits.minutes', { minutes: waitMinutes });
      return { label: t('waits.ride.waitNow'), value, caption, tone: getWaitTone(waitMinutes) };
    }
    const closedValue = status === 'unknown' ? '–' : t('waits.badge.closed');
    const value = status === 'operating' ? t('waits.badge.open') : closedValue;
    return { label, value, caption: `${t(`waits.status.${status}`)}\n${caption}` };
  }

  const statistics = [getCurrentStatistic()];
  if (bestTime) {
    statistics.push({
      label: t('waits.ride.bestTime'),
      value: bestTime.time ? formatTimeOfDay(bestTime.time) : t('waits.ride.now'),
      caption: t('waits.ride.aboutMinutes', { minutes: bestTime.waitMinutes }),
      tone: 'primary',
    });
  }

  return (
    <>
      <StatisticsCard isInset statistics={statistics} />
      {!isShow && (
        <RideForecast
          parkId={parkId}
          attractionId={attractionId}
          currentWaitMinutes={wait?.waitMinutes ?? null}
        />
      )}
      {children}
      {parkWaits?.attribution && <FeedCredit attribution={parkWaits.attribution} />}
    </>
  );
}
