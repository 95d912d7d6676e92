import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import type { RiskLevel } from '../../../domain/riskZones';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { RiskBadge } from '../components/RiskBadge';

export const CAR_PIN_SIZE = { width: 52, height: 68 };
/** The tip of the pin, as fractions of `CAR_PIN_SIZE`. */
export const CAR_PIN_ANCHOR = { x: 0.5, y: 63 / 68 };

export function CarPin(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={CAR_PIN_SIZE}>
      <Svg {...CAR_PIN_SIZE}>
        <Ellipse cx={26} cy={63} rx={8} ry={3.5} fill={colors.scrim} opacity={0.6} />
        <Path
          d="M26 62C20 53 3 42 3 26a23 23 0 0 1 46 0c0 16-17 27-23 36Z"
          fill={colors.primary}
          stroke={colors.onBrandSurface}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.carIcon}>
        <Icon icon={CarFront} color="onPrimary" size={24} />
      </View>
    </View>
  );
}

export function UserDot(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={48} height={48}>
      <Circle cx={24} cy={24} r={24} fill={colors.userLocation} opacity={0.2} />
      <Circle
        cx={24}
        cy={24}
        r={9}
        fill={colors.userLocation}
        stroke={colors.onBrandSurface}
        strokeWidth={4}
      />
    </Svg>
  );
}

export interface ZoneLabelProps {
  level: RiskLevel;
  hasText: boolean;
}

/** The padding keeps the badge's shadow inside the bitmap that the native map makes of it. */
export function ZoneLabel({ level, hasText }: ZoneLabelProps): ReactNode {
  return (
    <View style={styles.zoneLabel}>
      <RiskBadge status={level} size={hasText ? 'mapLabel' : 'mapIcon'} />
    </View>
  );
}

const styles = StyleSheet.create({
  carIcon: { position: 'absolute', top: 13, left: 14 },
  zoneLabel: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    padding: 9,
  },
});
