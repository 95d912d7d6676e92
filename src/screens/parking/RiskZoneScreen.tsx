import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Luggage from 'lucide-react-native/icons/luggage';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { useFormatters } from '../../i18n/useFormatters';
import type { ParkingScreenProps } from '../../navigation/routes/parkingRoutes';
import { spacing } from '../../theme/tokens';
import { RiskBadge } from './components/RiskBadge';
import { ZoneSources } from './components/ZoneSources';
import { useParkedSpot } from './hooks/useParkedSpot';
import { useRiskZones } from './hooks/useRiskZones';
import { fitCameraToRing } from './map/mapCameras';
import { MapLayout } from './map/MapLayout';
import { RiskMap } from './map/RiskMap';

const MAP_HEIGHT_FRACTION = 0.26;

const TIPS = [
  { name: 'trunk', icon: Luggage },
  { name: 'bags', icon: ShoppingBag },
  { name: 'lights', icon: LampCeiling },
] as const;

export function RiskZoneScreen({ navigation, route }: ParkingScreenProps<'RiskZone'>): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { spot } = useParkedSpot();
  const zone = useRiskZones().zones.find(({ id }) => id === route.params.zoneId);
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const camera = useMemo(
    () => zone && fitCameraToRing(zone.polygon, mapHeight - spacing.xl),
    [zone, mapHeight],
  );

  // A refresh of the list can withdraw the zone while it is open.
  useEffect(() => {
    if (!zone) {
      navigation.goBack();
    }
  }, [navigation, zone]);

  if (!zone || !camera) {
    return null;
  }
  const date = formatCalendarDate(zone.reviewedAt, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

  return (
    <MapLayout
      minMapHeight={mapHeight}
      handle={{ direction: 'down', onSwipe: () => navigation.goBack() }}
      renderMap={padding => <RiskMap camera={camera} padding={padding} spot={spot} />}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Title>{zone.name}</Title>
          <Text variant="caption" color="textSecondary">
            {t('parking.zone.reviewedAt', { date })}
          </Text>
        </View>
        <IconButton
          icon={X}
          variant="subtle"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
      <RiskBadge status={zone.level} />
      <Text color="textSecondary">{t('parking.zone.summary')}</Text>
      <ZoneSources sources={zone.sources} />
      <View>
        <SectionLabel>{t('parking.zone.tipsTitle')}</SectionLabel>
        {TIPS.map(({ name, icon }) => (
          <ListItem
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`parking.zone.tips.${name}`)}
            style={styles.tip}
          />
        ))}
      </View>
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  tip: { paddingVertical: spacing.sm },
});
