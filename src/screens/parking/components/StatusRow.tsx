import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/tokens';
import { RISK_APPEARANCE } from './RiskBadge';

const APPEARANCE_BY_STATUS = {
  ...RISK_APPEARANCE,
  imprecise: { icon: LocateOff, tone: 'warning' },
  locating: { icon: Radar, tone: 'neutral' },
  noSignal: { icon: LocateOff, tone: 'neutral' },
  undetermined: { icon: LocateFixed, tone: 'primary' },
  denied: { icon: MapPinOff, tone: 'neutral' },
  loadFailed: { icon: TriangleAlert, tone: 'error' },
} as const;

export type ParkingStatus = keyof typeof APPEARANCE_BY_STATUS;

export interface StatusRowProps {
  status: ParkingStatus;
  onPress?: () => void;
}

/** What is known about the place where the user is now. */
export function StatusRow({ status, onPress }: StatusRowProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`parking.status.${status}.title`);
  useAnnouncement(title);
  const content = (
    <>
      <IconTile {...APPEARANCE_BY_STATUS[status]} size={48} />
      <View style={styles.texts}>
        <Text variant="titleMedium">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(`parking.status.${status}.message`)}
        </Text>
      </View>
    </>
  );

  return onPress ? (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
