import type { ReactNode } from 'react';
import { useState } from 'react';
import { ListItem } from '../../components/ListItem';
import { CurrencySheet } from '../../components/pickers/CurrencySheet';
import { CurrencyTile } from '../../components/pickers/CurrencyTile';
import { TAG_CURRENCY } from '../../domain/pricing';
import { useExchangeRate } from '../../hooks/useExchangeRate';
import { useFormatters } from '../../i18n/useFormatters';
import { useRegionNames } from '../../i18n/useRegionNames';

export interface CurrencyRowProps {
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyRow({ currency, onChange }: CurrencyRowProps): ReactNode {
  const { getCurrencyName } = useRegionNames();
  const { formatMoney } = useFormatters();
  const { rate } = useExchangeRate(currency);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasConversion = rate && currency !== TAG_CURRENCY;
  return (
    <>
      <ListItem
        hasChevron
        title={getCurrencyName(currency)}
        subtitle={
          hasConversion ? `${currency} · US$1 = ${formatMoney(rate.value, currency)}` : currency
        }
        leading={<CurrencyTile currency={currency} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <CurrencySheet
        isOpen={isSheetOpen}
        value={currency}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
