import { useTranslation } from 'react-i18next';
import type { ExchangeRate } from '../../hooks/useExchangeRate';
import { useRecentTimes } from './useRecentTimes';

/** Returns where `rate` came from: "Updated 09:00", "Rate from 18:40" or "Set by you". */
export function useRateOrigin(rate: ExchangeRate): string {
  const { t } = useTranslation();
  const { formatRecentTime } = useRecentTimes();
  if (!rate.fetchedAt) {
    return t('prices.rate.manual');
  }
  const time = formatRecentTime(rate.fetchedAt);
  return t(rate.source === 'cached' ? 'prices.rate.cached' : 'prices.rate.updated', { time });
}
