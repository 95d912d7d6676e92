import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

export interface RetryButtonProps {
  onRetry: () => void;
}

/** The small button beside an inline error. */
export function RetryButton({ onRetry }: RetryButtonProps): ReactNode {
  const { t } = useTranslation();
  return <Button isSmall variant="outlined" label={t('common.retry')} onPress={() => onRetry()} />;
}
