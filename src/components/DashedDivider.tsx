import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

export interface DashedDividerProps {
  color?: ColorToken;
}

/** Drawn in SVG, because iOS cannot dash a single border. */
export function DashedDivider({ color = 'borderStrong' }: DashedDividerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={8}>
      <Line
        x1={0}
        x2="100%"
        y1={4}
        y2={4}
        stroke={colors[color]}
        strokeOpacity={0.5}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}
