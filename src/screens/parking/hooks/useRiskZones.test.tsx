import { act, screen, waitFor } from '@testing-library/react-native';
import { createRiskZone } from '../../../../dev/fakes/createRiskZone';
import { SAMPLE_POSITIONS } from '../../../../dev/fakes/samplePositions';
import { createTestServices } from '../../../../test/createTestServices';
import { pressButton, restartApp } from '../../../../test/renderApp';
import { openParking } from '../../../../test/support/parking';
import { ApiError } from '../../../api/ApiError';
import { DAY_MS } from '../../../domain/duration';

const HIGH_RISK_TITLE = 'You’re in a high-risk area';

/** Launches with a server list that flags a place the bundled list does not. */
async function renderWithServerZone() {
  const services = createTestServices();
  services.apis.zones.result = [createRiskZone(SAMPLE_POSITIONS.unflagged)];
  return openParking({ services, position: SAMPLE_POSITIONS.unflagged });
}

test('the server list replaces the bundled one', async () => {
  await renderWithServerZone();

  expect(await screen.findByText(HIGH_RISK_TITLE)).toBeVisible();
});

test.each([
  ['a timeout', new ApiError('timeout')],
  ['a 429', new ApiError('rate_limited')],
  ['an empty list', []],
])('the cached list is kept after %s', async (_, result) => {
  const services = await renderWithServerZone();
  await screen.findByText(HIGH_RISK_TITLE);
  services.apis.zones.result = result;
  act(() => services.clock.advanceBy(DAY_MS));
  const getZones = jest.spyOn(services.apis.zones, 'getZones');

  await restartApp(services, 'Parking');
  await waitFor(() => expect(getZones).toHaveBeenCalled());

  expect(await screen.findByText(HIGH_RISK_TITLE)).toBeVisible();
});

test('a first launch offline flags a spot from the bundled list', async () => {
  const services = createTestServices();
  services.onlineState.setValue(false);
  services.apis.zones.result = new ApiError('network');
  await openParking({ services, position: SAMPLE_POSITIONS.highZone });

  await pressButton('I parked here');

  expect(await screen.findByText('Flagged area – high')).toBeVisible();
});
