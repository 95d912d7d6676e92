import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/sheet/Sheet';
import { TextField } from '../../../components/TextField';
import { DISCOUNT_RULE } from '../../../domain/numberInput';
import { applyDiscounts } from '../../../domain/pricing';
import { useParsedNumber } from '../../../hooks/useParsedNumber';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { ResultCard } from '../ResultCard';
import { usePriceTexts } from '../usePriceTexts';

const PRESET_PCTS = [10, 15, 20, 25, 30, 40, 50];

export interface DiscountSheetProps {
  tagPriceUsd: number;
  discountPcts: readonly number[];
  /** The discount to edit, the length of `discountPcts` to add one, or null while closed. */
  editedIndex: number | null;
  onChange: (discountPcts: number[]) => void;
  onClose: () => void;
}

export function DiscountSheet({ editedIndex, ...formProps }: DiscountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { formatTagPrice } = usePriceTexts();
  const index = editedIndex ?? 0;
  const before = applyDiscounts(formProps.tagPriceUsd, formProps.discountPcts.slice(0, index));
  const price = formatTagPrice(before.netPriceUsd);
  return (
    <Sheet
      isOpen={editedIndex !== null}
      title={t(index === 0 ? 'prices.discount.title' : 'prices.discount.extraTitle')}
      caption={
        index === 0
          ? t('prices.discount.appliedTo', { price })
          : t('prices.discount.appliedAfter', {
              price,
              percent: formatPercent(before.totalDiscountPct),
            })
      }
      onClose={formProps.onClose}>
      <DiscountForm key={index} {...formProps} index={index} />
    </Sheet>
  );
}

interface DiscountFormProps extends Omit<DiscountSheetProps, 'editedIndex'> {
  index: number;
}

function DiscountForm({
  tagPriceUsd,
  discountPcts,
  index,
  onChange,
  onClose,
}: DiscountFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { formatTagPrice } = usePriceTexts();
  const initialPct = discountPcts[index];
  const [text, setText] = useState(initialPct ? formatNumber(initialPct) : '');
  const [isCustom, setIsCustom] = useState(
    initialPct !== undefined && !PRESET_PCTS.includes(initialPct),
  );
  const { value: pct, errorMessage } = useParsedNumber(text, DISCOUNT_RULE);

  function replaceDiscount(newPct: number | null): number[] {
    return [
      ...discountPcts.slice(0, index),
      ...(newPct === null ? [] : [newPct]),
      ...discountPcts.slice(index + 1),
    ];
  }

  function submitDiscount(newPct: number | null): void {
    onChange(replaceDiscount(newPct));
    onClose();
  }

  function selectPreset(presetPct: number | null): void {
    setIsCustom(presetPct === null);
    setText(presetPct?.toString() ?? '');
  }

  const preview = applyDiscounts(tagPriceUsd, replaceDiscount(pct));
  return (
    <>
      <View role="radiogroup" aria-label={t('prices.discount.title')} style={styles.presets}>
        {PRESET_PCTS.map(presetPct => (
          <Chip
            key={presetPct}
            label={formatPercent(presetPct)}
            isSelected={!isCustom && pct === presetPct}
            style={styles.preset}
            onPress={() => selectPreset(presetPct)}
          />
        ))}
        <Chip
          label={t('prices.discount.other')}
          isSelected={isCustom}
          style={styles.preset}
          onPress={() => selectPreset(null)}
        />
      </View>
      {isCustom && (
        <TextField
          autoFocus
          label={t('prices.discount.inputLabel')}
          inputMode="decimal"
          suffix="%"
          value={text}
          errorMessage={text === '' ? null : errorMessage}
          onChangeText={setText}
        />
      )}
      <ResultCard
        title={t('prices.discount.newPrice')}
        caption={t('prices.discount.total', { percent: formatPercent(preview.totalDiscountPct) })}
        amount={formatTagPrice(preview.netPriceUsd)}
      />
      <ButtonRow>
        {initialPct !== undefined && (
          <Button
            variant="destructiveTonal"
            label={t('prices.discount.remove')}
            onPress={() => submitDiscount(null)}
          />
        )}
        <Button
          label={
            pct === null
              ? t('prices.discount.applyEmpty')
              : t('prices.discount.apply', { percent: formatPercent(pct) })
          }
          isDisabled={pct === null}
          onPress={() => submitDiscount(pct)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: 0 },
});
