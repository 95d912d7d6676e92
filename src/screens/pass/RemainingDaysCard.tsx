import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { countRemainingDays, PASS_DURATION_DAYS } from '../../domain/entitlement';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';

export interface RemainingDaysCardProps {
  expiresAt: number;
}

/** The days left, with one mark per day. An extended pass fills the bar until 30 remain. */
export function RemainingDaysCard({ expiresAt }: RemainingDaysCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dayCount = countRemainingDays(expiresAt, useNow().getTime());
  const title = t('pass.active.daysLeft', { count: dayCount });
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('pass.active.noRenewal')}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {Array.from({ length: PASS_DURATION_DAYS }, (_, index) => (
          <View key={index} style={[styles.day, index < dayCount && styles.remainingDay]} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { gap: 10 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bar: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, height: 14, borderRadius: 4, backgroundColor: colors.surfaceContainer },
  remainingDay: { backgroundColor: colors.primary },
}));
