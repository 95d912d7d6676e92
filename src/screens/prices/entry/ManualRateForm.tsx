import CloudOff from 'lucide-react-native/icons/cloud-off';
import Equal from 'lucide-react-native/icons/equal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { isIncompleteAmount } from '../../../domain/keypad';
import { RATE_RULE } from '../../../domain/numberInput';
import { TAG_CURRENCY } from '../../../domain/pricing';
import { useIsOnline } from '../../../hooks/useDeviceState';
import { useSetManualRate } from '../../../hooks/useExchangeRate';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useParsedNumber } from '../../../hooks/useParsedNumber';
import { useSetting } from '../../../hooks/useSettings';
import { spacing } from '../../../theme/tokens';
import { LargeAmount } from '../LargeAmount';
import { usePriceTexts } from '../usePriceTexts';
import { CurrencyPill } from './CurrencyPill';
import { Keypad } from './Keypad';
import { KeypadField } from './KeypadField';

export interface ManualRateFormProps {
  onBack: () => void;
  onDone?: () => void;
}

/** Asks for the rate of the home currency. A screen that has no rate renders it in its place. */
export function ManualRateForm({ onBack, onDone }: ManualRateFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatTagPrice } = usePriceTexts();
  const currency = useSetting('currency');
  const setManualRate = useSetManualRate();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const { value: rate, errorMessage } = useParsedNumber(text, RATE_RULE);
  const isShortScreen = useIsShortScreen();

  function submitRate(): void {
    if (rate !== null) {
      setManualRate(currency, rate);
      onDone?.();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('prices.rate.title')} onBack={onBack} />}
      footer={
        <>
          <Keypad setText={setText} />
          <Button label={t('prices.rate.submit')} isDisabled={rate === null} onPress={submitRate} />
        </>
      }>
      <Banner
        icon={isOnline ? CloudOff : WifiOff}
        title={t('prices.rate.missingTitle')}
        message={isShortScreen ? undefined : t('prices.rate.missingMessage')}
      />
      <Card style={[styles.card, isShortScreen && styles.shortCard]}>
        <View style={styles.row}>
          <LargeAmount text={formatTagPrice(1)} maxFontSize={32} />
          <CurrencyPill currency={TAG_CURRENCY} />
        </View>
        <View style={styles.row}>
          <View style={styles.rule}>
            <Divider />
          </View>
          <Icon icon={Equal} color="textSecondary" />
          <View style={styles.rule}>
            <Divider />
          </View>
        </View>
        <View>
          <KeypadField
            label={t('prices.rate.inputLabel', { currency })}
            currency={currency}
            text={text}
            onChangeText={setText}
          />
          {errorMessage && !isIncompleteAmount(text) && <FieldError message={errorMessage} />}
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-around', paddingHorizontal: spacing.screen },
  shortCard: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1 },
});
