import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListItem } from '../../components/ListItem';
import { SectionLabel } from '../../components/SectionLabel';
import { SelectionRow } from '../../components/SelectionRow';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import { useToast } from '../../components/toast/useToast';
import { useSession } from '../../context/SessionContext';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { SettingsStackParamList } from '../../navigation/routes/settingsRoutes';
import { SettingsRow } from './SettingsRow';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<SettingsStackParamList>>();
  const aiConsent = useSetting('aiConsent');
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SectionLabel>{t('settings.sections.privacy')}</SectionLabel>
      <ListCard>
        <SelectionRow
          role="switch"
          leading={<Icon icon={Sparkles} tone="primary" />}
          title={t('settings.aiConsent.title')}
          subtitle={t('settings.aiConsent.description')}
          isChecked={aiConsent === 'granted'}
          onChange={isChecked =>
            void updateSettings({ aiConsent: isChecked ? 'granted' : 'declined' })
          }
        />
        <SettingsRow
          icon={ShieldCheck}
          title={t('settings.privacyPolicy')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
        <SettingsRow
          icon={BookOpen}
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <ClearDataRow />
      </ListCard>
    </>
  );
}

function ClearDataRow(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const hasActivePass = useEntitlement()?.state === 'active';
  const [isConfirming, setIsConfirming] = useState(false);
  const message = t('settings.clearData.message');

  function clearAllData(): void {
    setIsConfirming(false);
    session
      .clearAllData()
      .catch(() => showToast({ message: t('settings.clearData.failed'), isError: true }));
  }

  return (
    <>
      <ListItem
        leading={<Icon icon={Trash} tone="error" />}
        title={t('settings.clearData.action')}
        titleColor="textError"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={isConfirming}
        icon={Trash}
        title={t('settings.clearData.title')}
        message={hasActivePass ? `${message}\n\n${t('settings.clearData.restoreNeeded')}` : message}
        confirmLabel={t('settings.clearData.action')}
        onConfirm={clearAllData}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
