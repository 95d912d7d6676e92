import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListItem } from '../../components/ListItem';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { getDefaultCurrency } from '../../domain/countries';
import { resolveSurcharge } from '../../domain/feeRules';
import { FEE_RULE, parseNumberInput } from '../../domain/numberInput';
import { useFeeRules } from '../../hooks/useFeeRules';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { CardFeeRow } from './CardFeeRow';
import { CountryRow } from './CountryRow';
import { CurrencyRow } from './CurrencyRow';
import { PageIndicator } from './PageIndicator';
import { PriceExample } from './PriceExample';
import { QuickPickGrid } from './QuickPickGrid';
import { useHomeCountry } from './useHomeCountry';

/** The second onboarding page: country, currency and card fee, with a live example. */
export function HomeCountryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const isShortScreen = useIsShortScreen();
  const feeRules = useFeeRules();
  const { country, source, setCountry } = useHomeCountry();
  const [chosenCurrency, setChosenCurrency] = useState<string | null>(null);
  const [feeText, setFeeText] = useState<string | null>(null);

  const currency = chosenCurrency ?? (country && getDefaultCurrency(country));
  const fee = feeText === null ? null : parseNumberInput(feeText, FEE_RULE);
  const surchargePctOverride = fee?.isValid ? fee.value : null;
  const isComplete = country !== null && currency !== null && fee?.isValid !== false;
  const hasRoomForIntroduction = !isShortScreen || feeText === null;

  function changeCountry(newCountry: string): void {
    setCountry(newCountry);
    setChosenCurrency(null);
  }

  function finishOnboarding(): void {
    if (isComplete) {
      void updateSettings({
        onboarded: true,
        homeCountry: country,
        currency,
        surchargePctOverride,
        heightUnit: country === 'US' ? 'in' : 'cm',
      });
    }
  }

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <>
          <PageIndicator step={2} />
          <Button
            label={t('onboarding.start')}
            isDisabled={!isComplete}
            onPress={finishOnboarding}
          />
        </>
      }>
      {hasRoomForIntroduction && (
        <View style={styles.introduction}>
          <Title variant="headline">{t('onboarding.title')}</Title>
          <Text color="textSecondary">{t('onboarding.introduction')}</Text>
        </View>
      )}
      <ListCard>
        <CountryRow country={country} source={source} onChange={changeCountry} />
        {currency ? (
          <CurrencyRow currency={currency} onChange={setChosenCurrency} />
        ) : (
          <ListItem
            title={t('common.pickers.currency')}
            subtitle={t('onboarding.followsCountry')}
            leading={<IconTile icon={Coins} tone="neutral" />}
          />
        )}
        <CardFeeRow
          defaultSurcharge={resolveSurcharge(feeRules, country, null)}
          feeText={feeText}
          onChange={setFeeText}
        />
      </ListCard>
      {currency ? (
        <PriceExample
          currency={currency}
          surcharge={resolveSurcharge(feeRules, country, surchargePctOverride)}
        />
      ) : (
        <QuickPickGrid onSelect={changeCountry} />
      )}
      <View style={styles.privacyNote}>
        <Icon icon={ShieldCheck} color="textSecondary" size={16} />
        <Text variant="bodySmall" color="textSecondary" style={styles.privacyText}>
          {t('onboarding.privacy')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
  },
  privacyText: { flexShrink: 1 },
});
