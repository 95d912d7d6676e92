import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParkEmblem } from '../../components/artwork/ParkEmblem';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ParkId } from '../../domain/parks';
import { getParkTimeOfDay } from '../../domain/parks';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useNow } from '../../hooks/useNow';
import { useSetting } from '../../hooks/useSettings';
import { useParkName } from '../../i18n/useParkName';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';

function getDayPeriod(time: Date): 'morning' | 'afternoon' | 'evening' {
  const timeOfDay = getParkTimeOfDay(time);
  if (timeOfDay < '04:00' || timeOfDay >= '18:00') {
    return 'evening';
  }
  return timeOfDay < '12:00' ? 'morning' : 'afternoon';
}

export function GreetingCard({ parkId }: { parkId: ParkId }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getParkName = useParkName();
  const ages = useSetting('partyAges');
  const isNarrowScreen = useIsNarrowScreen();
  // A park's name in katakana does not fit on one line at the larger size.
  const isTitleSmall = useSetting('language') === 'ja' || isNarrowScreen;
  const otherAges = ages.slice(0, -1).join(t('parks.listSeparator'));
  const ageList = otherAges
    ? t('parks.listEnd', { others: otherAges, last: ages.at(-1) })
    : ages[0];

  return (
    <Card tone={parkId} style={[styles.card, !isNarrowScreen && styles.tallCard]}>
      <View style={styles.texts}>
        <Text variant="overline" tone={parkId}>
          {t(`assistant.greeting.${getDayPeriod(useNow())}`)}
        </Text>
        <Text role="heading" variant={isTitleSmall ? 'titleMedium' : 'titleLarge'}>
          {t('assistant.greeting.title', { park: getParkName(parkId) })}
        </Text>
        <Touchable style={styles.party} onPress={() => navigation.navigate('Party')}>
          <Icon icon={Users} tone={parkId} size={16} />
          <Text variant="label" tone={parkId} style={styles.partyLabel}>
            {ages.length > 0
              ? t('assistant.greeting.ages', { count: ages.length, ages: ageList })
              : t('waits.ride.addParty')}
          </Text>
        </Touchable>
      </View>
      <ParkEmblem parkId={parkId} size={isNarrowScreen ? 64 : 112} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.screen,
  },
  tallCard: { minHeight: 170 },
  texts: { flex: 1, gap: 6 },
  party: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  partyLabel: { flexShrink: 1 },
});
