import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/toast/useToast';
import { useServices } from '../../../context/SessionContext';
import { SALES_TAX_PCT } from '../../../domain/pricing';
import { buildScanRecord, isLabelValid } from '../../../domain/scanRecord';
import type { PricesScreenProps } from '../../../navigation/routes/pricesRoutes';
import { spacing } from '../../../theme/tokens';
import { ManualRateForm } from '../entry/ManualRateForm';
import { LabelField } from '../LabelField';
import { useConversion } from '../useConversion';
import { useScanHistory } from '../useScanHistory';
import { DiscountChips } from './DiscountChips';
import { Receipt } from './Receipt';

export function BreakdownScreen({ navigation, route }: PricesScreenProps<'Breakdown'>): ReactNode {
  const { tagPriceUsd, photoUri } = route.params;
  const { t } = useTranslation();
  const { clock, createId, device } = useServices();
  const showToast = useToast();
  const addScan = useScanHistory(state => state.addScan);
  const { isLoading, rate, surcharge, terms } = useConversion();
  const [discountPcts, setDiscountPcts] = useState<number[]>([]);
  const [label, setLabel] = useState('');
  const isSaving = useRef(false);

  async function saveScan(): Promise<void> {
    if (!terms || isSaving.current) {
      return;
    }
    isSaving.current = true;
    const record = buildScanRecord({
      ...terms,
      id: createId(),
      label,
      tagPriceUsd,
      discountPcts,
      taxPct: SALES_TAX_PCT,
      surchargeName: surcharge.name,
      imageFileName: null,
      createdAt: clock.getNow().toISOString(),
    });
    const outcome = await addScan({ record, photoUri: photoUri ?? null });
    if (outcome === 'failed') {
      // The record store has told the user. The screen stays open for another attempt.
      isSaving.current = false;
      return;
    }
    device.playHaptic('success');
    // At the bottom, the toast would cover the shutter while the user scans the next item.
    showToast({
      message: t(`prices.breakdown.${outcome}`),
      isError: outcome !== 'saved',
      position: 'top',
    });
    navigation.popToTop();
  }

  if (!rate && !isLoading) {
    return <ManualRateForm onBack={navigation.goBack} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('prices.breakdown.title')}
          trailing={
            <IconButton
              icon={Pencil}
              label={t('prices.breakdown.editPrice')}
              onPress={() =>
                navigation.navigate('EnterPrice', { photoUri, initialPrice: tagPriceUsd })
              }
            />
          }
          onBack={navigation.goBack}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('prices.breakdown.newScan')}
            onPress={() => navigation.popToTop()}
          />
          <Button
            icon={BookmarkPlus}
            label={t('common.save')}
            isDisabled={!terms || !isLabelValid(label)}
            onPress={saveScan}
          />
        </ButtonRow>
      }>
      {rate && terms ? (
        <Receipt
          input={{ ...terms, tagPriceUsd, discountPcts }}
          rate={rate}
          surcharge={surcharge}
        />
      ) : (
        <Card style={styles.loading}>
          <ActivityIndicator aria-hidden />
          <Text color="textSecondary">{t('prices.rate.loading')}</Text>
        </Card>
      )}
      <DiscountChips
        tagPriceUsd={tagPriceUsd}
        discountPcts={discountPcts}
        onChange={setDiscountPcts}
      />
      <LabelField
        title={t('prices.breakdown.optionalLabel')}
        text={label}
        onChangeText={setLabel}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
