import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import type { RiskLevel } from '../../../domain/riskZones';
import { radii, shadows, spacing } from '../../../theme/tokens';
import { createUseStyles, useTheme } from '../../../theme/useTheme';
import { getZoneStyle } from './zoneStyles';

/** The tab's title and the key to the zones, floating over the map. */
export function MapLegend(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Title>{t('common.tabs.Parking')}</Title>
      <View accessible role="img" aria-label={t('parking.map.legend')} style={styles.entries}>
        <LegendEntry level="high" />
        <LegendEntry level="elevated" />
      </View>
    </View>
  );
}

function LegendEntry({ level }: { level: RiskLevel }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fillColor, strokeColor, isDashed } = getZoneStyle(level, useTheme());
  return (
    <View style={styles.entry}>
      <Svg width={18} height={18}>
        <Rect
          x={1}
          y={1}
          width={16}
          height={16}
          rx={5}
          fill={fillColor}
          stroke={strokeColor}
          strokeWidth={2}
          strokeDasharray={isDashed ? [4, 2.9] : undefined}
        />
      </Svg>
      <Text variant="label">{t(`parking.level.${level}`)}</Text>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.floatingSurface,
    boxShadow: shadows.floating,
  },
  entries: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
