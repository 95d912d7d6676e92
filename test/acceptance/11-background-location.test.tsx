import { act, screen } from '@testing-library/react-native';
// This import installs the native module, so it precedes the adapter's.
import { fakeLocationModule } from '../support/fakeLocationModule';

import { SAMPLE_POSITIONS } from '../../dev/fakes/samplePositions';
import { foregroundState } from '../../src/platform/foregroundState';
import { createNativeLocation } from '../../src/platform/location/nativeLocation';
import { createTestServices, TEST_NOW } from '../createTestServices';
import { renderApp } from '../renderApp';
import { installFakeAppState } from '../support/fakeAppState';

function emitFix(position) {
  act(() =>
    fakeLocationModule.emitFix({ ...position, accuracyM: 8, timestamp: TEST_NOW.getTime() }),
  );
}

test('no location update is delivered while the app is in the background', async () => {
  const appState = installFakeAppState();
  const location = createNativeLocation();
  await renderApp({
    services: { ...createTestServices(), foregroundState, location },
    tab: 'Parking',
  });
  await screen.findByRole('button', { name: 'I parked here' });
  expect(fakeLocationModule.isObserving).toBe(true);
  const updateLog = [];
  const stopLogging = location.subscribe(update => updateLog.push(update));
  emitFix(SAMPLE_POSITIONS.highZone);
  await screen.findByText('You’re in a high-risk area');

  await act(async () => appState.setState('background'));
  emitFix(SAMPLE_POSITIONS.elevatedZone);

  expect(fakeLocationModule.isObserving).toBe(false);
  expect(updateLog).toEqual([expect.objectContaining(SAMPLE_POSITIONS.highZone)]);
  stopLogging();
});
