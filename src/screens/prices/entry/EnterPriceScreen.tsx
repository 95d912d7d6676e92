import CameraIcon from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { PRICE_RULE } from '../../../domain/numberInput';
import { useIsOnline } from '../../../hooks/useDeviceState';
import { useParsedNumber } from '../../../hooks/useParsedNumber';
import type { PricesScreenProps } from '../../../navigation/routes/pricesRoutes';
import { spacing } from '../../../theme/tokens';
import { useConversion } from '../useConversion';
import { ConverterCard } from './ConverterCard';
import { Keypad } from './Keypad';
import { ManualRateForm } from './ManualRateForm';
import { ScanFailureBanner } from './ScanFailureBanner';

export function EnterPriceScreen({
  navigation,
  route,
}: PricesScreenProps<'EnterPrice'>): ReactNode {
  const { failure, initialPrice, photoUri } = route.params;
  const { t } = useTranslation();
  const conversion = useConversion();
  const isOnline = useIsOnline();
  const [text, setText] = useState(initialPrice?.toFixed(2) ?? '');
  const { value: price } = useParsedNumber(text, PRICE_RULE);

  if (!conversion.rate && !conversion.isLoading) {
    return <ManualRateForm onBack={navigation.goBack} />;
  }

  const shownFailure = failure ?? (isOnline ? null : 'offline');

  function showBreakdown(): void {
    if (price !== null) {
      // `pop` returns to a breakdown whose price is being edited, with its label and discounts.
      navigation.navigate('Breakdown', { tagPriceUsd: price, photoUri }, { pop: true });
    }
  }

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={t('prices.entry.title')}
          trailing={
            <IconButton
              icon={CameraIcon}
              label={t('prices.scanner.scanTag')}
              onPress={() => navigation.popToTop()}
            />
          }
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <Keypad setText={setText} />
          <Button
            label={t('prices.entry.submit')}
            isDisabled={price === null}
            onPress={showBreakdown}
          />
        </>
      }>
      {shownFailure && <ScanFailureBanner failure={shownFailure} photoUri={photoUri} />}
      <ConverterCard
        conversion={conversion}
        text={text}
        hasTermBadges={!shownFailure}
        onChangeText={setText}
        onEditManualRate={() => navigation.navigate('ManualRate')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: 2 },
});
