import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCaption } from '../../components/rides/IconCaption';
import { getParkDate } from '../../domain/parks';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n/useFormatters';

/** "as of 14:05" in park time. An answer from an earlier day also names its date. */
export const WaitStamp = memo(function WaitStampView({ asOf }: { asOf: string }): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatParkTime } = useFormatters();
  const today = useToday();
  const parkDate = getParkDate(new Date(asOf));
  const time = formatParkTime(new Date(asOf));
  const label =
    parkDate === today
      ? t('waits.asOf', { time })
      : t('assistant.asOfDate', {
          time,
          date: formatCalendarDate(parkDate, { day: 'numeric', month: 'short' }),
        });
  return (
    <View style={styles.stamp}>
      <IconCaption icon={Clock} label={label} />
    </View>
  );
});

const styles = StyleSheet.create({
  stamp: { maxWidth: '100%', marginLeft: 'auto' },
});
