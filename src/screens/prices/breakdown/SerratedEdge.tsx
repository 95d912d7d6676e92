import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';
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
