import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

/** Marks waits and rates that the server flags as samples. */
export function SampleDataBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge icon={FlaskConical} tone="warning" label={t('common.sampleData')} />;
}
