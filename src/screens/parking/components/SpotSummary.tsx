import CarFront from 'lucide-react-native/icons/car-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/SessionContext';
import type { LocationFix } from '../../../domain/locationFix';
import { isImprecise } from '../../../domain/locationFix';
import type { ParkedSpot } from '../../../domain/parkedSpot';
import { useNow } from '../../../hooks/useNow';
import { radii, spacing } from '../../../theme/tokens';
import { useDistanceFormat } from '../hooks/useDistanceFormat';
import { useRiskZones } from '../hooks/useRiskZones';
import { formatElapsedTime } from '../parkingFormats';
import { RiskBadge } from './RiskBadge';

const THUMBNAIL_SIZE = 72;

export interface SpotSummaryProps {
  spot: ParkedSpot;
  fix: LocationFix | null;
  onPress: () => void;
}

/** The saved spot at a glance, in the main map's drawer. */
export function SpotSummary({ spot, fix, onPress }: SpotSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { checkZone } = useRiskZones();
  const { formatDistanceFrom } = useDistanceFormat();
  const elapsed = formatElapsedTime(spot.parkedAt, useNow(), t);
  const title = t('parking.spot.title');

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconTile icon={CarFront} size={THUMBNAIL_SIZE}>
        {spot.photoFileName && (
          <Image
            aria-hidden
            source={{ uri: photos.getUri(spot.photoFileName) }}
            style={styles.photo}
          />
        )}
      </IconTile>
      <View style={styles.texts}>
        <Text variant="titleMedium">
          {fix ? `${title} · ${formatDistanceFrom(fix, spot)}` : title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {spot.note || t('parking.spot.parkedSummary', { elapsed })}
        </Text>
        <RiskBadge status={checkZone(spot).status} size="compact" />
        {isImprecise(spot.accuracyM) && (
          <Text variant="label" tone="warning">
            {t('parking.imprecise.warning')}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.tile },
  texts: { flex: 1, gap: spacing.xs },
});
