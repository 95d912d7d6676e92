import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { MAX_DISCOUNT_COUNT } from '../../../domain/scanRecord';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { usePriceTexts } from '../usePriceTexts';
import { DiscountSheet } from './DiscountSheet';

const QUICK_PCTS = [20, 30, 40, 50];

export interface DiscountChipsProps {
  tagPriceUsd: number;
  discountPcts: readonly number[];
  onChange: (discountPcts: number[]) => void;
}

/** Offers the common discounts, then lists the applied ones with a way to stack another. */
export function DiscountChips({
  tagPriceUsd,
  discountPcts,
  onChange,
}: DiscountChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { describeDiscount } = usePriceTexts();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  return (
    <View style={styles.section}>
      <Text variant="label">{t('prices.discount.title')}</Text>
      {discountPcts.length === 0 ? (
        <ChipRow>
          <Chip isSelected label={t('prices.discount.none')} style={styles.quickChip} />
          {QUICK_PCTS.map(pct => (
            <Chip
              key={pct}
              label={formatPercent(pct)}
              style={styles.quickChip}
              onPress={() => onChange([pct])}
            />
          ))}
          <Chip
            label={t('prices.discount.other')}
            style={styles.quickChip}
            onPress={() => setEditedIndex(0)}
          />
        </ChipRow>
      ) : (
        <ChipRow>
          {discountPcts.map((pct, index) => (
            <Chip
              key={index}
              isSelected
              role="button"
              aria-checked={undefined}
              label={describeDiscount(pct, index)}
              trailingIcon={Pencil}
              onPress={() => setEditedIndex(index)}
            />
          ))}
          {discountPcts.length < MAX_DISCOUNT_COUNT && (
            <Chip
              icon={Plus}
              label={t('prices.discount.add')}
              onPress={() => setEditedIndex(discountPcts.length)}
            />
          )}
        </ChipRow>
      )}
      <DiscountSheet
        tagPriceUsd={tagPriceUsd}
        discountPcts={discountPcts}
        editedIndex={editedIndex}
        onChange={onChange}
        onClose={() => setEditedIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  quickChip: { paddingHorizontal: spacing.sm },
});
