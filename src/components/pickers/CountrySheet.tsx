import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRIES, getCountryAliases, getDefaultCurrency } from '../../domain/countries';
import { resolveSurcharge } from '../../domain/feeRules';
import { useFeeRules } from '../../hooks/useFeeRules';
import { useSurchargeLabel } from '../../hooks/useSurchargeLabel';
import { useRegionNames } from '../../i18n/useRegionNames';
import { Flag } from '../artwork/Flag';
import { Sheet } from '../sheet/Sheet';
import type { PickerSheetProps } from './pickerSheetProps';
import { SearchableList } from './SearchableList';

export function CountrySheet(props: PickerSheetProps<string>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isFullHeight
      isOpen={props.isOpen}
      title={t('common.pickers.country')}
      onClose={props.onClose}>
      <CountryList {...props} />
    </Sheet>
  );
}

function CountryList({ value, onChange, onClose }: PickerSheetProps<string>): ReactNode {
  const { t } = useTranslation();
  const { getCountryName } = useRegionNames();
  const feeRules = useFeeRules();
  const getSurchargeLabel = useSurchargeLabel();

  const options = COUNTRIES.map(country => {
    const surcharge = resolveSurcharge(feeRules, country, null);
    const feeLabel = surcharge.pct > 0 ? getSurchargeLabel(surcharge) : t('common.fee.none');
    return {
      code: country,
      name: getCountryName(country),
      caption: `${getDefaultCurrency(country)} · ${feeLabel}`,
      aliases: getCountryAliases(country),
      leading: <Flag country={country} width={34} />,
    };
  });

  return (
    <SearchableList
      searchLabel={t('common.pickers.searchCountries')}
      options={options}
      selectedCode={value}
      onSelect={country => {
        onChange(country);
        onClose();
      }}
    />
  );
}
