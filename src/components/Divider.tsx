import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../theme/useTheme';

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createUseStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
