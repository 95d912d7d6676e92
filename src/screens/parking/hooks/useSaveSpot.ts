import { useServices } from '../../../context/SessionContext';
import type { Coordinates } from '../../../domain/geometry';
import { createParkedSpot } from '../../../domain/parkedSpot';
import { useParkedSpot } from './useParkedSpot';
import { useRiskZones } from './useRiskZones';

/** Returns a function that saves a new spot, with a warning haptic when its area is flagged. */
export function useSaveSpot(): (position: Coordinates, accuracyM: number) => void {
  const { clock, device } = useServices();
  const { checkZone } = useRiskZones();
  const { saveSpot } = useParkedSpot();

  return (position, accuracyM) => {
    const zoneId = checkZone(position).zone?.id ?? null;
    device.playHaptic(zoneId === null ? 'success' : 'warning');
    void saveSpot(createParkedSpot({ ...position, accuracyM, zoneId }, clock.getNow()));
  };
}
