import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { RadioMark } from '../../../components/SelectionMarks';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { Touchable } from '../../../components/Touchable';
import type { ConversionTerms } from '../../../domain/pricing';
import { radii, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import { LargeAmount } from '../LargeAmount';
import { usePriceTexts } from '../usePriceTexts';

export interface SingleCandidateProps {
  price: number;
  terms: ConversionTerms | null;
  onEdit: () => void;
}

export function SingleCandidate({ price, terms, onEdit }: SingleCandidateProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatFinalPrice, formatTagPrice } = usePriceTexts();
  return (
    <>
      <Title>{t('prices.confirm.singleTitle')}</Title>
      <View style={styles.candidate}>
        <LargeAmount text={formatTagPrice(price)} />
        <Button
          isSmall
          variant="outlined"
          icon={Pencil}
          label={t('common.edit')}
          onPress={onEdit}
        />
      </View>
      {terms && (
        <View style={styles.totalRow}>
          <Text color="textSecondary">{t('prices.youPay')}</Text>
          <Amount variant="titleLarge" tone="primary">
            {formatFinalPrice({ ...terms, tagPriceUsd: price })}
          </Amount>
        </View>
      )}
    </>
  );
}

export interface CandidateChoiceProps {
  candidates: readonly number[];
  selectedPrice: number;
  terms: ConversionTerms | null;
  onSelect: (price: number) => void;
}

export function CandidateChoice({
  candidates,
  selectedPrice,
  terms,
  onSelect,
}: CandidateChoiceProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatFinalPrice, formatTagPrice } = usePriceTexts();
  return (
    <>
      <View>
        <Title>{t('prices.confirm.choiceTitle')}</Title>
        <Text variant="bodySmall" color="textSecondary">
          {t('prices.confirm.choiceMessage')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('prices.tagPrice')} style={styles.choices}>
        {candidates.map(price => (
          <Touchable
            key={price}
            role="radio"
            aria-checked={price === selectedPrice}
            style={[styles.candidate, price === selectedPrice && styles.selected]}
            onPress={() => onSelect(price)}>
            <RadioMark isChecked={price === selectedPrice} />
            <Amount variant="titleLarge" style={styles.price}>
              {formatTagPrice(price)}
            </Amount>
            {terms && (
              <View style={styles.total}>
                <Text variant="bodySmall" color="textSecondary">
                  {t('prices.youPay')}
                </Text>
                <Amount>{formatFinalPrice({ ...terms, tagPriceUsd: price })}</Amount>
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  choices: { gap: spacing.sm },
  candidate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  price: { flex: 1 },
  total: { alignItems: 'flex-end' },
  totalRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
}));
