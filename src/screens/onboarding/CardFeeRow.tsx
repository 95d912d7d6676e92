import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { SelectionRow } from '../../components/SelectionRow';
import { TextField } from '../../components/TextField';
import type { Surcharge } from '../../domain/feeRules';
import { FEE_RULE } from '../../domain/numberInput';
import { useParsedNumber } from '../../hooks/useParsedNumber';
import { useSurchargeLabel } from '../../hooks/useSurchargeLabel';
import { spacing } from '../../theme/tokens';

export interface CardFeeRowProps {
  defaultSurcharge: Surcharge;
  /** The typed override, or null while the default applies. */
  feeText: string | null;
  onChange: (feeText: string | null) => void;
}

export function CardFeeRow({ defaultSurcharge, feeText, onChange }: CardFeeRowProps): ReactNode {
  const { t } = useTranslation();
  const getSurchargeLabel = useSurchargeLabel();
  const { errorMessage } = useParsedNumber(feeText ?? '', FEE_RULE);
  return (
    <>
      <SelectionRow
        role="switch"
        title={t('onboarding.ownFee')}
        subtitle={
          defaultSurcharge.pct > 0
            ? t('onboarding.optionalWithDefault', { fee: getSurchargeLabel(defaultSurcharge) })
            : t('onboarding.optional')
        }
        leading={<IconTile icon={CreditCard} />}
        isChecked={feeText !== null}
        onChange={isChecked => onChange(isChecked ? '' : null)}
      />
      {feeText !== null && (
        <TextField
          autoFocus
          isLabelHidden
          inputMode="decimal"
          label={t('common.fee.name')}
          placeholder={t('common.fee.name')}
          suffix="%"
          errorMessage={feeText === '' ? null : errorMessage}
          containerStyle={styles.field}
          onChangeText={onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: spacing.lg },
});
