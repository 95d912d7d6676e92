import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Flag } from '../../components/artwork/Flag';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { CountrySheet } from '../../components/pickers/CountrySheet';
import { useRegionNames } from '../../i18n/useRegionNames';

export type CountrySource = 'guessing' | 'guessFailed' | 'guessed' | 'chosen';

export interface CountryRowProps {
  country: string | null;
  source: CountrySource;
  onChange: (country: string) => void;
}

export function CountryRow({ country, source, onChange }: CountryRowProps): ReactNode {
  const { t } = useTranslation();
  const { getCountryName } = useRegionNames();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListItem
        hasChevron
        title={country ? getCountryName(country) : t('onboarding.chooseCountry')}
        subtitle={t(`onboarding.${source}`)}
        leading={
          country ? (
            <IconTile tone="neutral">
              <Flag country={country} width={27} />
            </IconTile>
          ) : (
            <IconTile icon={Globe} />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <CountrySheet
        isOpen={isSheetOpen}
        value={country}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
