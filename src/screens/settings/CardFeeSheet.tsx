import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { ListItem } from '../../components/ListItem';
import { SampleDataBadge } from '../../components/SampleDataBadge';
import { RadioMark } from '../../components/SelectionMarks';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { resolveSurcharge } from '../../domain/feeRules';
import { FEE_RULE } from '../../domain/numberInput';
import { calculateBreakdown, EXAMPLE_PRICE_USD, TAG_CURRENCY } from '../../domain/pricing';
import { useExchangeRate } from '../../hooks/useExchangeRate';
import { useFeeRules } from '../../hooks/useFeeRules';
import { useParsedNumber } from '../../hooks/useParsedNumber';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { joinCaption } from '../../i18n/joinCaption';
import { useFormatters } from '../../i18n/useFormatters';
import { useRegionNames } from '../../i18n/useRegionNames';
import { spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';

const STEP_PCT = 0.1;

export interface CardFeeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Chooses between the home country's default fee and the card's own. Only Save applies it. */
export function CardFeeSheet({ isOpen, onClose }: CardFeeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('common.fee.name')}
      caption={t('settings.fee.caption')}
      onClose={onClose}>
      <CardFeeForm onSaved={onClose} />
    </Sheet>
  );
}

function CardFeeForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatPercent } = useFormatters();
  const { getCountryName } = useRegionNames();

  const updateSettings = useUpdateSettings();
  const homeCountry = useSetting('homeCountry');
  const savedOverride = useSetting('surchargePctOverride');
  const defaultFee = resolveSurcharge(useFeeRules(), homeCountry, null);
  const [isOwnFee, setIsOwnFee] = useState(savedOverride !== null);
  const [feeText, setFeeText] = useState(formatNumber(savedOverride ?? defaultFee.pct));
  const { value: ownPct, errorMessage } = useParsedNumber(feeText, FEE_RULE);
  const chosenPct = isOwnFee ? ownPct : defaultFee.pct;

  function stepFee(stepPct: number): void {
    const pct = Math.min(Math.max((ownPct ?? 0) + stepPct, FEE_RULE.min), FEE_RULE.max);
    setFeeText(formatNumber(pct, { maximumFractionDigits: FEE_RULE.maxFractionDigits }));
  }

  function saveFee(): void {
    void updateSettings({ surchargePctOverride: isOwnFee ? ownPct : null });
    onSaved();
  }

  return (
    <>
      <View style={[styles.option, !isOwnFee && styles.selectedOption]}>
        <ListItem
          role="radio"
          aria-checked={!isOwnFee}
          leading={<RadioMark isChecked={!isOwnFee} />}
          title={t('settings.fee.default')}
          subtitle={joinCaption(getCountryName(homeCountry), defaultFee.name)}
          trailing={<Amount>{formatPercent(defaultFee.pct)}</Amount>}
          onPress={() => setIsOwnFee(false)}
        />
      </View>
      <View style={[styles.option, isOwnFee && styles.selectedOption]}>
        <ListItem
          role="radio"
          aria-checked={isOwnFee}
          leading={<RadioMark isChecked={isOwnFee} />}
          title={t('settings.fee.own')}
          subtitle={t('settings.fee.range', { max: formatPercent(FEE_RULE.max) })}
          onPress={() => setIsOwnFee(true)}
        />
        {isOwnFee && (
          <View style={styles.editor}>
            <View style={styles.stepper}>
              <IconButton
                icon={Minus}
                size={52}
                label={t('settings.fee.decrease')}
                onPress={() => stepFee(-STEP_PCT)}
              />
              <TextField
                isLabelHidden
                selectTextOnFocus
                label={t('common.fee.name')}
                inputMode="decimal"
                suffix="%"
                value={feeText}
                containerStyle={styles.field}
                style={styles.input}
                onChangeText={setFeeText}
              />
              <IconButton
                icon={Plus}
                size={52}
                label={t('settings.fee.increase')}
                onPress={() => stepFee(STEP_PCT)}
              />
            </View>
            {errorMessage && <FieldError message={errorMessage} />}
          </View>
        )}
      </View>
      <FeeExample surchargePct={chosenPct} />
      <Button label={t('common.save')} isDisabled={chosenPct === null} onPress={saveFee} />
    </>
  );
}

/** What a sample tag costs with `surchargePct`. It is omitted while there is no exchange rate. */
function FeeExample({ surchargePct }: { surchargePct: number | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const currency = useSetting('currency');
  const { rate } = useExchangeRate(currency);
  if (!rate) {
    return null;
  }
  const terms = { tagPriceUsd: EXAMPLE_PRICE_USD, currency, fxRate: rate.value };
  const total =
    surchargePct === null
      ? '–'
      : formatMoney(calculateBreakdown({ ...terms, surchargePct }).finalHome, currency);
  return (
    <View style={styles.example}>
      <View style={styles.exampleLabel}>
        <Text color="textSecondary">
          {t('settings.fee.example', { price: formatMoney(EXAMPLE_PRICE_USD, TAG_CURRENCY) })}
        </Text>
        {rate.isSample && <SampleDataBadge />}
      </View>
      <Amount variant="titleLarge">{total}</Amount>
    </View>
  );
}

const useStyles = createUseStyles(({ colors, typography }) => ({
  option: {
    paddingHorizontal: 14,
    borderRadius: 20,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  editor: { gap: spacing.sm, paddingBottom: 14 },
  stepper: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  input: { ...typography.numeric, fontSize: 20, lineHeight: undefined, textAlign: 'center' },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  exampleLabel: { flex: 1, gap: spacing.xs },
}));
