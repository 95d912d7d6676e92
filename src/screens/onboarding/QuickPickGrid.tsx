import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Flag } from '../../components/artwork/Flag';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRegionNames } from '../../i18n/useRegionNames';
import { radii, shadows, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';

const QUICK_PICK_COUNTRIES = ['BR', 'GB', 'CA', 'MX', 'DE', 'JP'];

export interface QuickPickGridProps {
  onSelect: (country: string) => void;
}

/** One-tap countries, offered while none is chosen. */
export function QuickPickGrid({ onSelect }: QuickPickGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { getCountryName } = useRegionNames();
  return (
    <>
      <SectionLabel>{t('onboarding.quickPick')}</SectionLabel>
      <View style={styles.grid}>
        {QUICK_PICK_COUNTRIES.map(country => (
          <Touchable key={country} style={styles.tile} onPress={() => onSelect(country)}>
            <Flag country={country} width={36} />
            <Text isCentered variant="label">
              {getCountryName(country)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    minHeight: 88,
    flexGrow: 1,
    flexBasis: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
