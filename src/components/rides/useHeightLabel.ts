import { useTranslation } from 'react-i18next';
import { convertLimitToCm } from '../../domain/height';
import { useSetting } from '../../hooks/useSettings';

/** Returns a function that words a minimum height in the user's unit, or in `both` units. */
export function useHeightLabel(unit?: 'both'): (minHeightInches: number | null) => string {
  const { t } = useTranslation();
  const preferredUnit = useSetting('heightUnit');
  return inches => {
    if (inches === null) {
      return t('waits.height.unknown');
    }
    return inches === 0
      ? t('waits.height.any')
      : t(`waits.height.${unit ?? preferredUnit}`, { inches, cm: convertLimitToCm(inches) });
  };
}
