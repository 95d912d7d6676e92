import { isImprecise } from '../../domain/locationFix';
import type { LocationState } from '../../hooks/useLocation';
import type { Permission } from '../../hooks/usePermission';
import type { ParkingStatus } from './components/StatusRow';
import type { RiskZones } from './hooks/useRiskZones';

/** Summarizes the permission, the fix and the zones as the one status that the drawer shows. */
export function getParkingStatus(
  permissionStatus: Permission['status'],
  { fix, isUnavailable }: LocationState,
  { zones, checkZone }: RiskZones,
): ParkingStatus {
  if (zones.length === 0) {
    return 'unavailable';
  }
  if (permissionStatus === 'denied' || permissionStatus === 'undetermined') {
    return permissionStatus;
  }
  if (!fix) {
    return isUnavailable ? 'noSignal' : 'locating';
  }
  const { status } = checkZone(fix);
  // An imprecise fix outside every zone does not show that the car is outside them too.
  return status === 'unflagged' && isImprecise(fix.accuracyM) ? 'imprecise' : status;
}
