import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListItem } from '../../../components/ListItem';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import licenses from '../../../generated/licenses.json';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { DATA_SOURCES } from './dataSources';

type License = (typeof licenses)[number];

/** Credits the data sources, and shows the licence of each font and library. */
export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const [openLicense, setOpenLicense] = useState<License | null>(null);

  return (
    <Screen
      header={
        <ScreenHeader title={t('settings.credits.title')} onBack={() => navigation.goBack()} />
      }>
      <SectionLabel>{t('settings.credits.data')}</SectionLabel>
      <ListCard>
        {DATA_SOURCES.map(source => (
          <ListItem
            key={source.name}
            role="link"
            title={source.name}
            subtitle={t(`settings.credits.uses.${source.use}`)}
            caption={'license' in source ? source.license : undefined}
            trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
            onPress={() => openLink(source.url)}
          />
        ))}
      </ListCard>
      <SectionLabel>{t('settings.credits.software')}</SectionLabel>
      <ListCard>
        {licenses.map(entry => (
          <ListItem
            key={entry.name}
            hasChevron
            title={entry.name}
            caption={entry.license}
            onPress={() => setOpenLicense(entry)}
          />
        ))}
      </ListCard>
      <Sheet
        isOpen={openLicense !== null}
        title={openLicense?.license ?? ''}
        caption={openLicense?.name}
        onClose={() => setOpenLicense(null)}>
        <Text variant="bodySmall" color="textSecondary">
          {openLicense?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
