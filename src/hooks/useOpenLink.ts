import { useTranslation } from 'react-i18next';
import { useToast } from '../components/toast/useToast';
import { useServices } from '../context/SessionContext';

/** Returns a function that opens a URL in the browser, or shows a toast if no app handles it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();

  return url => {
    device.openUrl(url).catch(() => showToast({ message: t('common.linkFailed'), isError: true }));
  };
}
