import type { ReactNode } from 'react';
import { DAY_MS, HOUR_MS } from '../../../src/domain/duration';
import type { PreviewServices } from '../previewServices';
import { LocationControls } from './LocationControls';
import { PanelSelect } from './PanelSelect';
import { StoreControls } from './StoreControls';

const CLOCK_OFFSETS_MS = {
  Now: 0,
  '7 hours ahead': 7 * HOUR_MS,
  '1 day ahead': DAY_MS,
  '20 days ahead': 20 * DAY_MS,
  '31 days ahead': 31 * DAY_MS,
};

export interface ControlPanelProps {
  services: PreviewServices;
}

/** Controls for the stand-ins, shown beside the phone on a desktop. */
export function ControlPanel({ services }: ControlPanelProps): ReactNode {
  return (
    <>
      <h1>Device controls</h1>
      <LocationControls services={services} />
      <PanelSelect
        label="Network"
        options={{ Online: true, Offline: false }}
        onChange={services.onlineState.setValue}
      />
      <PanelSelect
        label="Clock"
        options={CLOCK_OFFSETS_MS}
        onChange={offsetMs => services.clock.setNow(new Date(Date.now() + offsetMs))}
      />
      <StoreControls passStore={services.passStore} />
    </>
  );
}
