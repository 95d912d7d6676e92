import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCIES } from '../../domain/countries';
import { useRegionNames } from '../../i18n/useRegionNames';
import { Sheet } from '../sheet/Sheet';
import { CurrencyTile } from './CurrencyTile';
import type { PickerSheetProps } from './pickerSheetProps';
import { SearchableList } from './SearchableList';

export function CurrencySheet(props: PickerSheetProps<string>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isFullHeight
      isOpen={props.isOpen}
      title={t('common.pickers.currency')}
      onClose={props.onClose}>
      <CurrencyList {...props} />
    </Sheet>
  );
}

function CurrencyList({ value, onChange, onClose }: PickerSheetProps<string>): ReactNode {
  const { t } = useTranslation();
  const { getCurrencyName, getCurrencySymbol } = useRegionNames();
  const options = CURRENCIES.map(currency => ({
    code: currency,
    name: getCurrencyName(currency),
    caption: currency,
    aliases: [getCurrencySymbol(currency)],
    leading: <CurrencyTile currency={currency} />,
  }));

  return (
    <SearchableList
      searchLabel={t('common.pickers.searchCurrencies')}
      options={options}
      selectedCode={value}
      onSelect={currency => {
        onChange(currency);
        onClose();
      }}
    />
  );
}
