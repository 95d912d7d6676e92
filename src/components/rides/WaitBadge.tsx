import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WaitLevel, WaitStatus } from '../../domain/waits';
import { getWaitLevel } from '../../domain/waits';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';

const TONES_BY_LEVEL: Record<WaitLevel, Tone> = {
  short: 'success',
  medium: 'warning',
  long: 'error',
};

export function getWaitTone(waitMinutes: number): Tone {
  return TONES_BY_LEVEL[getWaitLevel(waitMinutes)];
}

export interface WaitBadgeProps {
  waitMinutes: number | null;
  /** Shown as a word when there is no wait. An `unknown` status shows nothing. */
  status?: WaitStatus;
}

export function WaitBadge({ waitMinutes, status = 'operating' }: WaitBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  if (status === 'unknown') {
    return null;
  }
  const isOperating = status === 'operating';
  const hasWait = isOperating && waitMinutes !== null;
  const tone = hasWait ? getWaitTone(waitMinutes) : 'neutral';
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].container }]}>
      {hasWait ? (
        <Text variant="numeric" tone={tone} style={styles.minutes}>
          {waitMinutes}
          <Text style={styles.space}> </Text>
          <Text variant="numeric" tone={tone} style={styles.unit}>
            {t('waits.minuteUnit')}
          </Text>
        </Text>
      ) : (
        <Text variant="caption" tone={tone}>
          {t(isOperating ? 'waits.badge.open' : 'waits.badge.closed')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 70,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  minutes: { fontSize: 17 },
  space: { fontSize: 11, lineHeight: 20 },
  unit: { fontSize: 12 },
});
