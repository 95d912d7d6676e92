import type { ReactNode } from 'react';
import { Suspense, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/SessionContext';
import type { Coordinates } from '../../../domain/geometry';
import { isImprecise } from '../../../domain/locationFix';
import type { MapCamera, MapCircle, MapMarker, MapViewProps } from '../../../platform/map/map';
import { useTheme } from '../../../theme/useTheme';
import { useRiskZones } from '../hooks/useRiskZones';
import { CAR_PIN_ANCHOR, CarPin, UserDot, ZoneLabel } from './MapSymbols';
import { useMapPalette } from './useMapPalette';
import { layOutZoneLabels } from './zoneLabels';
import { addOpacity, getZoneStyle } from './zoneStyles';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MIN_LABEL_TEXT_ZOOM = 13.5;

type MeasuredPosition = Coordinates & { accuracyM: number };

export interface RiskMapProps extends Pick<
  MapViewProps,
  'camera' | 'padding' | 'onCenterChange' | 'onCameraIdle'
> {
  spot?: MeasuredPosition | null;
  user?: MeasuredPosition | null;
  isInteractive?: boolean;
  /** Also turns on the zones' labels. Keep its identity stable. */
  onZonePress?: (zoneId: string) => void;
  onSpotPress?: () => void;
}

/** The map with the risk zones, the saved spot and the user's position. It fills its parent. */
export function RiskMap({
  spot = null,
  user = null,
  isInteractive = true,
  onZonePress,
  onSpotPress,
  onCameraIdle,
  ...mapProps
}: RiskMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices().map;
  const theme = useTheme();
  const palette = useMapPalette();
  const { zones } = useRiskZones();
  const [idleCamera, setIdleCamera] = useState(mapProps.camera);
  const hasLabelText = idleCamera.zoom >= MIN_LABEL_TEXT_ZOOM;

  const polygons = useMemo(
    () =>
      // High zones come last, so that they are on top and take a press where zones overlap.
      (['elevated', 'high'] as const).flatMap(level =>
        zones
          .filter(zone => zone.level === level)
          .map(({ id, polygon, holes }) => ({
            id,
            outline: polygon,
            holes,
            onPress: onZonePress && (() => onZonePress(id)),
            ...getZoneStyle(level, theme),
          })),
      ),
    [zones, theme, onZonePress],
  );

  const symbols = useMemo(
    () => ({
      car: <CarPin />,
      user: <UserDot />,
      high: <ZoneLabel level="high" hasText={hasLabelText} />,
      elevated: <ZoneLabel level="elevated" hasText={hasLabelText} />,
    }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- New elements make the map redraw them.
    [hasLabelText, theme, t],
  );

  const labels = onZonePress ? layOutZoneLabels(zones, idleCamera, { user, spot }) : [];
  const markers = labels.map(({ zone, position }): MapMarker => ({
    id: `zone/${zone.id}`,
    position,
    anchor: CENTER_ANCHOR,
    content: symbols[zone.level],
    accessibilityLabel: `${zone.name}, ${t(`parking.badge.${zone.level}`)}`,
    onPress: () => onZonePress?.(zone.id),
  }));
  if (user) {
    markers.push({
      id: 'user',
      position: user,
      anchor: CENTER_ANCHOR,
      content: symbols.user,
      accessibilityLabel: t('parking.map.userMarker'),
    });
  }
  if (spot) {
    markers.push({
      id: 'spot',
      position: spot,
      anchor: CAR_PIN_ANCHOR,
      content: symbols.car,
      accessibilityLabel: t('parking.map.carMarker'),
      onPress: onSpotPress,
    });
  }

  const circles = [user, spot]
    .filter(position => position !== null)
    .filter(position => isImprecise(position.accuracyM))
    .map((position): MapCircle => ({
      id: position === spot ? 'spotAccuracy' : 'userAccuracy',
      center: position,
      radiusM: position.accuracyM,
      fillColor: addOpacity(theme.colors.userLocation, 0.16),
      strokeColor: theme.colors.userLocation,
    }));

  function handleCameraIdle(camera: MapCamera): void {
    setIdleCamera(camera);
    onCameraIdle?.(camera);
  }

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.land }]}>
      <Suspense>
        <MapView
          {...mapProps}
          accessibilityLabel={t('parking.map.label')}
          palette={palette}
          polygons={polygons}
          circles={circles}
          markers={markers}
          isInteractive={isInteractive}
          onCameraIdle={handleCameraIdle}
        />
      </Suspense>
    </View>
  );
}
