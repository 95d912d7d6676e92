import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ParkId } from '../domain/parks';

/** Returns a function that gives a park's name in the user's script. */
export function useParkName(): (parkId: ParkId) => string {
  const { t } = useTranslation();
  return useCallback(parkId => t(`parks.names.${parkId}`), [t]);
}
