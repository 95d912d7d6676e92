import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Skeleton } from '../../components/Skeleton';
import type { LocationFix } from '../../domain/locationFix';
import { useLocation } from '../../hooks/useLocation';
import { usePermission } from '../../hooks/usePermission';
import type { ParkingScreenProps } from '../../navigation/routes/parkingRoutes';
import type { MapCamera } from '../../platform/map/map';
import { ParkingActions } from './components/ParkingActions';
import { SpotSummary } from './components/SpotSummary';
import { StatusRow } from './components/StatusRow';
import { ZoneListSheet } from './components/ZoneListSheet';
import { getParkingStatus } from './getParkingStatus';
import { useOverviewCamera } from './hooks/useOverviewCamera';
import { useParkedSpot } from './hooks/useParkedSpot';
import { useRiskZones } from './hooks/useRiskZones';
import { useSaveCurrentPosition } from './hooks/useSaveCurrentPosition';
import { MapButton } from './map/MapButton';
import { getCloseUpCamera, getOverviewCamera, getPinCamera } from './map/mapCameras';
import { MapLayout } from './map/MapLayout';
import { MapLegend } from './map/MapLegend';
import { RiskMap } from './map/RiskMap';

export function ParkingMapScreen({ navigation }: ParkingScreenProps<'ParkingMap'>): ReactNode {
  const { t } = useTranslation();
  const permission = usePermission('location');
  const location = useLocation();
  const { fix, lastKnownFix } = location;
  const riskZones = useRiskZones();
  const { status: spotStatus, spot, loadSpot } = useParkedSpot();
  const [camera, setCamera] = useOverviewCamera(spot, fix);
  const idleCameraRef = useRef<MapCamera | null>(null);
  const [isZoneListOpen, setIsZoneListOpen] = useState(false);
  const { isLocating, saveCurrentPosition } = useSaveCurrentPosition({
    onSaved: () => navigation.navigate('Checklist'),
    onTimeout: () => openPin('timeout', lastKnownFix),
  });
  const hasZones = riskZones.zones.length > 0;
  const isRequestable = permission.status === 'undetermined';
  const status = getParkingStatus(permission.status, location, riskZones);

  const openZone = useCallback(
    (zoneId: string) => navigation.navigate('RiskZone', { zoneId }),
    [navigation],
  );
  const openZoneList = (): void => setIsZoneListOpen(true);
  const openSpot = (): void => navigation.navigate('ParkedSpot');

  function selectListedZone(zoneId: string): void {
    // With no fix and no map tiles, a named zone is the only way to bring the pin near the car.
    const zone = riskZones.zones.find(({ id }) => id === zoneId);
    if (zone && !fix && !spot) {
      const [lat, lng] = zone.labelPoint;
      idleCameraRef.current = null;
      setCamera(getOverviewCamera({ lat, lng }, null));
    }
    setIsZoneListOpen(false);
    openZone(zoneId);
  }

  function openPin(reason: 'manual' | 'timeout', startFix: LocationFix | null = null): void {
    const pinCamera = startFix
      ? getCloseUpCamera(startFix)
      : getPinCamera(idleCameraRef.current ?? camera);
    navigation.navigate('PinSpot', { reason, camera: pinCamera });
  }

  return (
    <MapLayout
      hasTabBar
      header={<MapLegend />}
      handle={hasZones ? { direction: 'up', onSwipe: openZoneList } : undefined}
      renderMap={padding => (
        <RiskMap
          camera={camera}
          padding={padding}
          spot={spot}
          user={fix}
          onZonePress={openZone}
          onSpotPress={openSpot}
          onCameraIdle={idleCamera => (idleCameraRef.current = idleCamera)}
        />
      )}
      mapButtons={
        <>
          {hasZones && (
            <MapButton icon={List} label={t('parking.zones.title')} onPress={openZoneList} />
          )}
          {(fix || isRequestable) && (
            <MapButton
              icon={LocateFixed}
              label={t('parking.map.recenter')}
              onPress={() =>
                fix ? setCamera(getCloseUpCamera(fix)) : permission.requestPermission()
              }
            />
          )}
        </>
      }
      footer={
        <>
          {spotStatus === 'loading' && <Skeleton width="100%" height={54} />}
          {spotStatus === 'failed' && <Button label={t('common.tryAgain')} onPress={loadSpot} />}
          {spotStatus === 'ready' && (
            <ParkingActions
              spot={spot}
              isLocating={isLocating}
              onSaveCurrentPosition={saveCurrentPosition}
              onOpenPin={() => openPin('manual')}
            />
          )}
        </>
      }>
      {spot ? (
        <SpotSummary spot={spot} fix={fix} onPress={openSpot} />
      ) : (
        <StatusRow
          status={spotStatus === 'failed' ? 'loadFailed' : status}
          onPress={status === 'undetermined' ? permission.requestPermission : undefined}
        />
      )}
      <ZoneListSheet
        isOpen={isZoneListOpen}
        fix={fix}
        onSelect={selectListedZone}
        onClose={() => setIsZoneListOpen(false)}
      />
    </MapLayout>
  );
}
