import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import type { ScanFailure } from '../../../navigation/routes/pricesRoutes';
import { TagThumbnail } from '../TagThumbnail';

const FAILURE_ICONS = { noPrice: ScanSearch, offline: WifiOff, timeout: Clock, failed: CloudOff };

export interface ScanFailureBannerProps {
  failure: ScanFailure;
  photoUri?: string;
}

/** Says why the price has to be typed, beside the photo that is kept. */
export function ScanFailureBanner({ failure, photoUri }: ScanFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const messages = {
    noPrice: undefined,
    offline: t('prices.entry.offlineMessage'),
    timeout: t('prices.entry.photoKeptMessage'),
    failed: t('prices.entry.photoKeptMessage'),
  };
  return (
    <Banner
      icon={FAILURE_ICONS[failure]}
      title={t(`prices.entry.${failure}`)}
      message={isShortScreen ? undefined : messages[failure]}
      action={photoUri && !isShortScreen && <TagThumbnail uri={photoUri} />}
    />
  );
}
