import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { RiskLevel, ZoneCheck } from '../../../domain/riskZones';
import { radii } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

export const RISK_APPEARANCE = {
  high: { icon: TriangleAlert, tone: 'error' },
  elevated: { icon: CircleAlert, tone: 'warning' },
  unflagged: { icon: ShieldCheck, tone: 'success' },
  unavailable: { icon: CircleQuestionMark, tone: 'neutral' },
} as const;

const TEXT_VARIANTS_BY_SIZE = {
  regular: 'titleDense',
  compact: 'label',
  mapLabel: 'caption',
} as const;

export type RiskBadgeProps =
  | { status: ZoneCheck['status']; size?: 'regular' | 'compact' }
  | { status: RiskLevel; size: 'mapLabel' | 'mapIcon' };

/** The result of a zone check. On the map it shrinks to the level's name, or to its icon. */
export function RiskBadge(props: RiskBadgeProps): ReactNode {
  const { status, size = 'regular' } = props;
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { icon, tone } = RISK_APPEARANCE[status];
  const backgroundColor = status === 'high' ? colors.riskHigh : tones[tone].container;
  const contentColor = status === 'high' ? ({ color: 'onRiskHigh' } as const) : { tone };
  const label =
    props.size === 'mapLabel' ? t(`parking.level.${props.status}`) : t(`parking.badge.${status}`);

  return (
    <View style={[styles.badge, styles[size], { backgroundColor }]}>
      <Icon icon={icon} size={size === 'regular' ? 18 : 14} strokeWidth={2.2} {...contentColor} />
      {size !== 'mapIcon' && (
        <Text variant={TEXT_VARIANTS_BY_SIZE[size]} style={styles.label} {...contentColor}>
          {label}
        </Text>
      )}
    </View>
  );
}

const MAP_SHADOW = '0 2px 6px rgba(24, 33, 29, 0.22)';

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  regular: { minHeight: 38, gap: 8, paddingHorizontal: 14 },
  compact: { paddingHorizontal: 10 },
  mapLabel: { paddingHorizontal: 10, boxShadow: MAP_SHADOW },
  mapIcon: { paddingHorizontal: 6, boxShadow: MAP_SHADOW },
  label: { flexShrink: 1 },
});
