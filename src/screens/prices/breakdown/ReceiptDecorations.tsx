import type { ReactNode } from 'react';
import { Line, Path, Svg } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

const TOOTH_COUNT = 24;
const SERRATED_PATH = `M0 0${'l1 1l1 -1'.repeat(TOOTH_COUNT)}Z`;

/** The torn bottom edge of a receipt. */
export function SerratedEdge(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={8}
      viewBox={`0 0 ${TOOTH_COUNT * 2} 1`}
      preserveAspectRatio="none">
      <Path d={SERRATED_PATH} fill={colors.surface} />
    </Svg>
  );
}

/** Drawn in SVG, because iOS cannot dash a single border. */
export function DashedDivider(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={8}>
      <Line
        x1={0}
        x2="100%"
        y1={4}
        y2={4}
        stroke={colors.borderStrong}
        strokeOpacity={0.5}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}
