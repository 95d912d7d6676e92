import type { ReactNode } from 'react';
import { useMemo } from 'react';
import type { ParkedSpot } from '../../../domain/parkedSpot';
import type { MapViewProps } from '../../../platform/map/map';
import { getCloseUpCamera } from './mapCameras';
import { RiskMap } from './RiskMap';

export interface SpotMapProps {
  spot: ParkedSpot;
  padding: MapViewProps['padding'];
}

/** A fixed close-up of the saved spot. */
export function SpotMap({ spot, padding }: SpotMapProps): ReactNode {
  const { lat, lng, accuracyM } = spot;
  const camera = useMemo(() => getCloseUpCamera({ lat, lng, accuracyM }), [lat, lng, accuracyM]);
  return <RiskMap isInteractive={false} camera={camera} padding={padding} spot={spot} />;
}
