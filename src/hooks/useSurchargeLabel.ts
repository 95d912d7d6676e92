import { useTranslation } from 'react-i18next';
import type { Surcharge } from '../domain/feeRules';
import { useFormatters } from '../i18n/useFormatters';

/** Returns a function that names a surcharge: "IOF 3.5%" or "Card fee 3%". */
export function useSurchargeLabel(): (surcharge: Surcharge) => string {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return ({ name, pct }) => `${name ?? t('common.fee.name')} ${formatPercent(pct)}`;
}
