import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Forecast } from '../../api/plannerApi';
import { RetryButton } from '../../components/RetryButton';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useApis } from '../../context/SessionContext';
import type { ParkId } from '../../domain/parks';
import { formatHour } from '../../domain/timeOfDay';
import { radii, spacing } from '../../theme/tokens';
import { FORECAST_CHART_HEIGHT, ForecastChart } from './ForecastChart';

const REFRESH_INTERVAL_MS = 60_000;

function useForecastQuery(parkId: ParkId, attractionId: string): UseQueryResult<Forecast> {
  const { planner } = useApis();
  return useQuery({
    queryKey: ['forecast', parkId, attractionId],
    queryFn: ({ signal }) => planner.getForecast(parkId, attractionId, signal),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export interface BestTime {
  /** `HH:mm`, or null when the current hour is the best one. */
  time: string | null;
  waitMinutes: number;
}

/** Returns the rest of today's shortest expected wait, or null without a forecast. */
export function useBestTime(parkId: ParkId, attractionId: string): BestTime | null {
  const { data: forecast } = useForecastQuery(parkId, attractionId);
  if (!forecast?.bestHour) {
    return null;
  }
  const { hour, waitMinutes } = forecast.bestHour;
  const openTime = forecast.hours?.openTime ?? '';
  const isFirstHour = hour === forecast.waits[0]?.hour;
  const time = isFirstHour ? openTime : formatHour(hour);
  return { time: hour === forecast.currentHour ? null : time, waitMinutes };
}

export interface RideForecastProps {
  parkId: ParkId;
  attractionId: string;
  /** The posted wait, which replaces the estimate for the current hour. */
  currentWaitMinutes?: number | null;
}

/** Today's expected waits of one ride, or the reason why there are none. */
export function RideForecast({
  parkId,
  attractionId,
  currentWaitMinutes,
}: RideForecastProps): ReactNode {
  const { t } = useTranslation();
  const { data: forecast, isError, refetch } = useForecastQuery(parkId, attractionId);

  if (!forecast && isError) {
    return (
      <View style={styles.row}>
        <Text variant="bodySmall" color="textSecondary" style={styles.message}>
          {t('planner.forecast.failed')}
        </Text>
        <RetryButton onRetry={refetch} />
      </View>
    );
  }
  if (forecast?.waits.length === 0) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {t(forecast.hours ? 'planner.forecast.none' : 'planner.reasons.park_closed')}
      </Text>
    );
  }
  return (
    <View style={styles.section}>
      <View style={[styles.row, styles.wrapping]}>
        <Text role="heading" variant="titleMedium">
          {t('planner.forecast.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('planner.forecast.unit')}
        </Text>
      </View>
      {forecast ? (
        <ForecastChart forecast={forecast} currentWaitMinutes={currentWaitMinutes ?? null} />
      ) : (
        <Skeleton width="100%" height={FORECAST_CHART_HEIGHT} borderRadius={radii.field} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrapping: { flexWrap: 'wrap' },
  message: { flex: 1 },
});
