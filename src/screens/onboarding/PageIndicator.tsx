import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';

const STEPS = [1, 2] as const;

export interface PageIndicatorProps {
  step: (typeof STEPS)[number];
}

export function PageIndicator({ step }: PageIndicatorProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.step', { step, total: STEPS.length })}
      style={styles.row}>
      {STEPS.map(dotStep => (
        <View key={dotStep} style={[styles.dot, dotStep === step && styles.activeDot]} />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignSelf: 'center', gap: 6, paddingVertical: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  activeDot: { width: 24, backgroundColor: colors.primary },
}));
