import { act, screen } from '@testing-library/react-native';
import type { FakePosition } from '../../dev/fakes/FakeLocation';
import type { ParkedSpot } from '../../src/domain/parkedSpot';
import type { PermissionStatus } from '../../src/platform/permissions/permissions';
import { parkedSpotRecordType } from '../../src/storage/parkedSpotStore';
import { decodeRecord } from '../../src/storage/recordFormat';
import type { TestServices } from '../createTestServices';
import { createTestServices } from '../createTestServices';
import { createSpotEntry } from '../fixtures/parkedSpot';
import { renderApp } from '../renderApp';

interface ParkingOptions {
  services?: TestServices;
  /** Without one, no fix arrives. */
  position?: FakePosition;
  permission?: PermissionStatus;
  /** Overrides of `SAVED_SPOT`. Without them, no spot is saved. */
  spot?: Partial<ParkedSpot>;
}

/** Launches the app on the Parking tab, and resolves once its buttons are on screen. */
export async function openParking({
  services = createTestServices(),
  position,
  permission = 'granted',
  spot,
}: ParkingOptions = {}) {
  services.location.setPosition(position ?? null);
  services.permissions.setStatus('location', permission);
  if (spot?.photoFileName) {
    services.photos.savedNames.add(spot.photoFileName);
  }
  await renderApp({ services, tab: 'Parking', entries: spot && createSpotEntry(spot) });
  await screen.findAllByRole('button', { name: /I parked here|Pin by hand/ });
  await act(async () => {});
  return services;
}

export function getStoredSpot(services: TestServices) {
  const text = services.storage.entries.get(parkedSpotRecordType.name);
  return text === undefined ? null : decodeRecord(parkedSpotRecordType, text);
}
