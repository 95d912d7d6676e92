import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Move from 'lucide-react-native/icons/move';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocation } from '../../hooks/useLocation';
import type { ParkingScreenProps } from '../../navigation/routes/parkingRoutes';
import { radii, shadows, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { RiskBadge } from './components/RiskBadge';
import { useParkedSpot } from './hooks/useParkedSpot';
import { useRiskZones } from './hooks/useRiskZones';
import { useSaveSpot } from './hooks/useSaveSpot';
import { MapButton } from './map/MapButton';
import { getCloseUpCamera } from './map/mapCameras';
import { MapLayout } from './map/MapLayout';
import { CAR_PIN_ANCHOR, CAR_PIN_SIZE, CarPin } from './map/MapSymbols';
import { RiskMap } from './map/RiskMap';

/** The map moves under a fixed pin, and the badge follows the map's centre. */
export function PinSpotScreen({ navigation, route }: ParkingScreenProps<'PinSpot'>): ReactNode {
  const { reason } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const { fix } = useLocation();
  const { updateSpot } = useParkedSpot();
  const saveSpot = useSaveSpot();
  const [camera, setCamera] = useState(route.params.camera);
  const [center, setCenter] = useState(camera.center);
  const { status, zone } = useRiskZones().checkZone(center);
  useAnnouncement(t(`parking.badge.${status}`));

  function savePin(): void {
    // The second press of a double tap arrives after this screen has been left.
    if (!navigation.isFocused()) {
      return;
    }
    if (reason === 'adjust') {
      void updateSpot({ ...center, accuracyM: 0, zoneId: zone?.id ?? null });
      navigation.goBack();
    } else {
      saveSpot(center, 0);
      navigation.replace('Checklist');
    }
  }

  return (
    <MapLayout
      renderMap={padding => (
        <>
          <RiskMap camera={camera} padding={padding} user={fix} onCenterChange={setCenter} />
          <View style={[styles.pinArea, padding]}>
            <View style={styles.pin}>
              <CarPin />
            </View>
          </View>
        </>
      )}
      header={
        <>
          <MapButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />
          <View style={styles.hint}>
            <Icon icon={Move} size={18} />
            <Text variant="label" style={styles.hintText}>
              {t('parking.pin.hint')}
            </Text>
          </View>
        </>
      }
      minMapHeight={2 * CAR_PIN_SIZE.height}
      mapButtons={
        fix && (
          <MapButton
            icon={LocateFixed}
            label={t('parking.map.recenter')}
            onPress={() => setCamera(getCloseUpCamera(fix))}
          />
        )
      }
      footer={<Button label={t('parking.pin.save')} icon={Check} onPress={savePin} />}>
      <View style={styles.titles}>
        <Title>{t('parking.pin.title')}</Title>
        {/* Always one line, so that the drawer keeps its height while the map moves. */}
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {zone?.name ?? `${center.lat.toFixed(5)}, ${center.lng.toFixed(5)}`}
        </Text>
      </View>
      <RiskBadge status={status} />
      {reason === 'timeout' && <Banner icon={LocateOff} title={t('parking.pin.timeout')} />}
    </MapLayout>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  pinArea: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pin: { transform: [{ translateY: (0.5 - CAR_PIN_ANCHOR.y) * CAR_PIN_SIZE.height }] },
  hint: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.floatingSurface,
    boxShadow: shadows.floating,
  },
  hintText: { flex: 1 },
  titles: { gap: spacing.xs },
}));
