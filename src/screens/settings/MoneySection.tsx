import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Flag } from '../../components/artwork/Flag';
import { ListCard } from '../../components/ListCard';
import { CountrySheet } from '../../components/pickers/CountrySheet';
import { CurrencySheet } from '../../components/pickers/CurrencySheet';
import { SectionLabel } from '../../components/SectionLabel';
import { getDefaultCurrency } from '../../domain/countries';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useSurcharge } from '../../hooks/useSurcharge';
import { useFormatters } from '../../i18n/useFormatters';
import { useRegionNames } from '../../i18n/useRegionNames';
import { CardFeeSheet } from './CardFeeSheet';
import { SettingsRow } from './SettingsRow';

export function MoneySection(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { getCountryName, getCurrencySymbol } = useRegionNames();
  const updateSettings = useUpdateSettings();
  const homeCountry = useSetting('homeCountry');
  const currency = useSetting('currency');
  const surcharge = useSurcharge();
  const [openSheet, setOpenSheet] = useState<'country' | 'currency' | 'fee' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const currencySymbol = getCurrencySymbol(currency);

  function changeCountry(country: string): void {
    // Choosing the current country again keeps a currency that was set by hand.
    if (country !== homeCountry) {
      void updateSettings({ homeCountry: country, currency: getDefaultCurrency(country) });
    }
  }

  return (
    <>
      <SectionLabel>{t('settings.sections.money')}</SectionLabel>
      <ListCard>
        <SettingsRow
          icon={Globe}
          title={t('common.pickers.country')}
          value={getCountryName(homeCountry)}
          trailing={<Flag country={homeCountry} width={22} />}
          onPress={() => setOpenSheet('country')}
        />
        <SettingsRow
          icon={Coins}
          title={t('common.pickers.currency')}
          value={currencySymbol === currency ? currency : `${currency} · ${currencySymbol}`}
          onPress={() => setOpenSheet('currency')}
        />
        <SettingsRow
          icon={CreditCard}
          title={t('common.fee.name')}
          value={[surcharge.name, formatPercent(surcharge.pct)].filter(Boolean).join(' ')}
          onPress={() => setOpenSheet('fee')}
        />
      </ListCard>
      <CountrySheet
        isOpen={openSheet === 'country'}
        value={homeCountry}
        onChange={changeCountry}
        onClose={closeSheet}
      />
      <CurrencySheet
        isOpen={openSheet === 'currency'}
        value={currency}
        onChange={code => void updateSettings({ currency: code })}
        onClose={closeSheet}
      />
      <CardFeeSheet isOpen={openSheet === 'fee'} onClose={closeSheet} />
    </>
  );
}
