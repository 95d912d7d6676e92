import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSetting } from '../../hooks/useSettings';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { SettingsRow } from './SettingsRow';

/** A larger party, or a narrower window, shows a count instead of each age. */
const MAX_VISIBLE_AGE_COUNT = 4;

export function TripSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const ages = useSetting('partyAges');
  const isNarrowScreen = useIsNarrowScreen();
  const areAgesVisible = ages.length > 0 && ages.length <= MAX_VISIBLE_AGE_COUNT && !isNarrowScreen;
  const summary =
    ages.length === 0
      ? t('settings.party.addAges')
      : t('settings.party.count', { count: ages.length });

  return (
    <>
      <SectionLabel>{t('settings.sections.trip')}</SectionLabel>
      <ListCard>
        <SettingsRow
          icon={Users}
          title={t('settings.party.title')}
          value={areAgesVisible ? undefined : summary}
          trailing={
            areAgesVisible && (
              <View style={styles.ages}>
                {ages.map((age, index) => (
                  <View key={index} style={styles.age}>
                    <Text variant="caption" tone="primary">
                      {age}
                    </Text>
                  </View>
                ))}
              </View>
            )
          }
          onPress={() => navigation.navigate('Party')}
        />
      </ListCard>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  ages: { flexDirection: 'row', gap: spacing.xs },
  age: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
