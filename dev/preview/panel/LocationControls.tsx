import type { ReactNode } from 'react';
import { useSyncExternalStore } from 'react';
import parks from '../../../src/generated/parks.json';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../../src/platform/permissions/permissions';
import type { FakePosition } from '../../fakes/FakeLocation';
import { SAMPLE_POSITIONS } from '../../fakes/samplePositions';
import type { PreviewServices } from '../previewServices';
import { PanelSelect } from './PanelSelect';

const POSITIONS: Record<string, FakePosition | null> = {
  'International Premium Outlets (high)': SAMPLE_POSITIONS.highZone,
  'Vineland Premium Outlets (elevated)': SAMPLE_POSITIONS.elevatedZone,
  'Oak Ridge Road (not flagged)': SAMPLE_POSITIONS.unflagged,
  ...Object.fromEntries(parks.map(({ name, center: [lat = 0, lng = 0] }) => [name, { lat, lng }])),
  'Imprecise (±150 m)': { ...SAMPLE_POSITIONS.unflagged, accuracyM: 150 },
  'No signal (in a garage)': null,
  'São Paulo': { lat: -23.5505, lng: -46.6333 },
};

const STATUSES: Record<string, PermissionStatus> = {
  Granted: 'granted',
  'Not asked yet': 'undetermined',
  Denied: 'denied',
};

const PERMISSION_LABELS: [PermissionKind, string][] = [
  ['location', 'Location permission'],
  ['camera', 'Camera permission'],
];

/** The panel's controls for the position and the permissions. */
export function LocationControls({ services }: { services: PreviewServices }): ReactNode {
  const { location, permissions } = services;
  return (
    <>
      <PanelSelect
        label="Location"
        options={POSITIONS}
        onChange={position => location.setPosition(position)}
      />
      {PERMISSION_LABELS.map(([kind, label]) => (
        <PermissionSelect key={kind} kind={kind} label={label} permissions={permissions} />
      ))}
    </>
  );
}

interface PermissionSelectProps {
  kind: PermissionKind;
  label: string;
  permissions: PreviewServices['permissions'];
}

/** The key remounts the control when the app's own request changes the status. */
function PermissionSelect({ kind, label, permissions }: PermissionSelectProps): ReactNode {
  const status = useSyncExternalStore(
    listener => permissions.subscribe(listener),
    () => permissions.statuses[kind],
  );
  return (
    <PanelSelect
      key={status}
      label={label}
      options={STATUSES}
      initialValue={status}
      onChange={newStatus => permissions.setStatus(kind, newStatus)}
    />
  );
}
