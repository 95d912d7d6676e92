import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { getParkDate } from '../../../domain/parks';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useFormatters } from '../../../i18n/useFormatters';

/** Warns that the pass expires on or before the park date `date`, which would lock that day. */
export function PassExpiryBanner({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate, formatParkTime } = useFormatters();
  const entitlement = useEntitlement();
  if (entitlement?.state !== 'active') {
    return null;
  }
  const expiry = new Date(entitlement.expiresAt);
  const expiryDate = getParkDate(expiry);
  if (expiryDate > date) {
    return null;
  }
  return (
    <Banner
      icon={Hourglass}
      title={t('planner.day.passEnds', {
        date: formatCalendarDate(expiryDate, { day: 'numeric', month: 'short' }),
        time: formatParkTime(expiry),
      })}
      action={
        <Button
          isSmall
          variant="outlined"
          label={t('planner.day.extendPass')}
          onPress={() => navigation.navigate('Pass')}
        />
      }
    />
  );
}
