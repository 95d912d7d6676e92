import type { RiskLevel } from '../../../domain/riskZones';
import type { MapPolygon } from '../../../platform/map/map';
import type { Theme } from '../../../theme/theme';

export type ZoneStyle = Pick<MapPolygon, 'fillColor' | 'strokeColor' | 'isDashed'>;

/** Appends `opacity` to a `#RRGGBB` colour. */
export function addOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

/** The outline tells the levels apart without colour: high is solid, elevated is dashed. */
export function getZoneStyle(level: RiskLevel, { colors, isDark }: Theme): ZoneStyle {
  const opacity = isDark ? 0.2 : 0.28;
  return level === 'high'
    ? {
        fillColor: addOpacity(colors.errorFill, opacity),
        strokeColor: colors.riskHigh,
        isDashed: false,
      }
    : {
        fillColor: addOpacity(colors.warningFill, opacity),
        strokeColor: colors.riskElevated,
        isDashed: true,
      };
}
