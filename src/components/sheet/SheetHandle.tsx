import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';

export function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createUseStyles(({ colors }) => ({
  handle: {
    width: 42,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceContainer,
  },
}));
