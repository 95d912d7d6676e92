import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Forecast } from '../../api/plannerApi';
import { Text } from '../../components/Text';
import { useServices } from '../../context/SessionContext';
import { formatHour } from '../../domain/timeOfDay';
import { getWaitLevel } from '../../domain/waits';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 8;
const LABEL_HEIGHT = 20;
const FIGURE_WIDTH = 20;
/** The scale never ends below this, so that short waits look short. */
const MIN_SCALE_MINUTES = 30;
export const FORECAST_CHART_HEIGHT = MAX_BAR_HEIGHT + 2 * LABEL_HEIGHT;

const FILLS_BY_LEVEL = { short: 'primary', medium: 'warningFill', long: 'errorFill' } as const;

export interface ForecastChartProps {
  forecast: Forecast;
  currentWaitMinutes: number | null;
}

/** One bar for each open hour. Past hours are grey and have no figure. */
export function ForecastChart({ forecast, currentWaitMinutes }: ForecastChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useServices();
  const { formatTimeOfDay } = useFormatters();
  const currentHour = forecast.currentHour ?? -1;
  const waits = forecast.waits.map(({ hour, waitMinutes }) => ({
    hour,
    minutes: hour === currentHour ? (currentWaitMinutes ?? waitMinutes) : waitMinutes,
  }));
  // When the columns are narrower than a figure, only every second one has a label.
  const columnWidth = (useWindowDimensions().width - 2 * spacing.screen) / waits.length;
  const figureStep = Math.ceil(FIGURE_WIDTH / columnWidth);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...waits.map(wait => wait.minutes));
  const description = waits
    .filter(({ hour }) => hour >= currentHour)
    .map(
      ({ hour, minutes }) =>
        `${formatTimeOfDay(formatHour(hour))} ${t('planner.duration.minutes', { minutes })}`,
    )
    .join(', ');

  function getHourLabel(hour: number): string {
    if (hour === currentHour) {
      return t('planner.forecast.now');
    }
    const clockHour = device.uses24HourClock ? hour % 24 : hour % 12 || 12;
    return (hour - currentHour) % (2 * figureStep) === 0 ? String(clockHour) : '';
  }

  function getBarColor(hour: number, minutes: number): string {
    if (hour < currentHour) {
      return colors.surfaceContainer;
    }
    return hour === currentHour
      ? colors.inverseSurface
      : colors[FILLS_BY_LEVEL[getWaitLevel(minutes)]];
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description || t('planner.forecast.title')}
      style={styles.chart}>
      {waits.map(({ hour, minutes }) => {
        const isEmphasized = hour === currentHour || hour === forecast.bestHour?.hour;
        const hasFigure = hour >= currentHour && (hour - currentHour) % figureStep === 0;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / scaleMinutes);
        return (
          <View key={hour} style={styles.column}>
            <ChartLabel text={hasFigure ? String(minutes) : ''} isEmphasized={isEmphasized} />
            <View style={[styles.bar, { height, backgroundColor: getBarColor(hour, minutes) }]} />
            <ChartLabel text={getHourLabel(hour)} isEmphasized={hour === currentHour} />
          </View>
        );
      })}
    </View>
  );
}

function ChartLabel({ text, isEmphasized }: { text: string; isEmphasized: boolean }): ReactNode {
  return (
    <Text
      isCentered
      maxFontSizeMultiplier={1}
      variant={isEmphasized ? 'numeric' : 'caption'}
      color={isEmphasized ? 'textPrimary' : 'textSecondary'}
      style={styles.label}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { height: FORECAST_CHART_HEIGHT, flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { alignSelf: 'stretch', borderRadius: 7 },
  // A label is wider than its column, so that it never wraps.
  label: {
    width: 64,
    height: LABEL_HEIGHT,
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
    letterSpacing: -0.5,
  },
});
