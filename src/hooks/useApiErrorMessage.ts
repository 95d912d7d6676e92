import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/ApiError';

const TRANSLATED_CODES = ['network', 'timeout', 'invalid_response', 'rate_limited'] as const;

/** Returns a function that explains a failed request in the user's language. */
export function useApiErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const code = TRANSLATED_CODES.find(item => error instanceof ApiError && error.code === item);
      return t(`common.apiErrors.${code ?? 'other'}`);
    },
    [t],
  );
}
