import { act, screen } from '@testing-library/react-native';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { createTestServices } from '../../../test/createTestServices';
import { createSpotEntry } from '../../../test/fixtures/parkedSpot';
import { pressButton, pressByRole, renderApp, restartApp } from '../../../test/renderApp';
import { openParking } from '../../../test/support/parking';

const { highZone, elevatedZone, unflagged } = SAMPLE_POSITIONS;
const CORRIDOR_CENTER = { lat: 28.437, lng: -81.464 };

describe('the status', () => {
  test.each([
    [highZone, 'You’re in a high-risk area'],
    [elevatedZone, 'You’re in an elevated-risk area'],
    [unflagged, 'You’re not in a flagged area'],
    [{ ...unflagged, accuracyM: 2000 }, 'Your location is approximate'],
    [{ ...highZone, ageMs: 70_000 }, 'Finding your location…'],
  ])('at %j reads "%s"', async (position, expectedTitle) => {
    await openParking({ position });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('reports a lost signal', async () => {
    const { location } = await openParking({ position: highZone });

    act(() => location.setPosition(null));

    expect(screen.getByText('Can’t find your location')).toBeVisible();
  });
});

describe('the location permission', () => {
  test('is not requested by opening the tab', async () => {
    const { permissions } = await openParking({ permission: 'undetermined' });

    expect(permissions.statuses.location).toBe('undetermined');
  });

  test('is requested by the status row', async () => {
    await openParking({ permission: 'undetermined', position: highZone });

    await pressButton('Check where you are');

    expect(await screen.findByText('You’re in a high-risk area')).toBeVisible();
  });

  test('is requested by the recentre button while a spot is saved', async () => {
    await openParking({ permission: 'undetermined', position: unflagged, spot: {} });

    await pressButton('Center on my location');

    expect(await screen.findByText('Your car · 440 m')).toBeVisible();
  });

  test('is requested by "I parked here", which then continues', async () => {
    await openParking({ permission: 'undetermined', position: highZone });

    await pressButton('I parked here');

    expect(await screen.findByText('Flagged area – high')).toBeVisible();
  });

  test('when refused at the prompt, leaves the pin as the way in', async () => {
    const { permissions } = await openParking({ permission: 'undetermined' });
    permissions.promptAnswer = 'denied';

    await pressButton('I parked here');

    expect(await screen.findByText('Location is off')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'I parked here' })).toBeNull();
  });

  test('when denied, centres the map on the tourist corridor', async () => {
    const { map } = await openParking({ permission: 'denied', position: highZone });

    expect(map.props.camera.center).toEqual(CORRIDOR_CENTER);
  });

  test('is read again after it is granted in the system settings', async () => {
    const { permissions } = await openParking({ permission: 'denied', position: highZone });
    await pressButton('Open Settings');

    await act(async () => permissions.setStatus('location', 'granted'));

    expect(permissions.openSettingsCount).toBe(1);
    expect(screen.getByText('You’re in a high-risk area')).toBeVisible();
  });
});

describe('the camera', () => {
  test('stays on the corridor for a user who is still at home', async () => {
    const { map } = await openParking({ position: { lat: -23.55, lng: -46.63 } });

    expect(map.props.camera.center).toEqual(CORRIDOR_CENTER);
  });

  test('centres on the first fix and ignores later ones', async () => {
    const { location, map } = await openParking({ position: highZone });

    act(() => location.setPosition(unflagged));

    expect(map.props.camera.center).toEqual(highZone);
  });

  test('moves to the user on request', async () => {
    const { location, map } = await openParking({ position: highZone });
    act(() => location.setPosition(unflagged));

    await pressButton('Center on my location');

    expect(map.props.camera.center).toEqual(unflagged);
  });
});

test('the location subscription ends on another tab', async () => {
  const { location } = await openParking({ position: highZone });

  await pressByRole('tab', 'Settings');

  expect(location.listeners.size).toBe(0);
});

describe('a saved spot', () => {
  test('is shown with its distance after a restart', async () => {
    const services = await openParking({ position: highZone });
    await pressButton('I parked here');
    act(() => services.location.setPosition(unflagged));

    await restartApp(services, 'Parking');

    expect(await screen.findByText('Your car · 440 m')).toBeVisible();
  });

  test('opens walking directions', async () => {
    const { map } = await openParking({ spot: {} });

    await pressButton('Walk back');

    expect(map.directionRequests).toEqual([highZone]);
  });

  test('reports a missing maps app', async () => {
    const { map } = await openParking({ spot: {} });
    map.hasMapsApp = false;

    await pressButton('Walk back');

    expect(await screen.findByText('Couldn’t open a maps app on this phone.')).toBeOnTheScreen();
  });

  test('that cannot be read is not offered for overwriting, and opens on a retry', async () => {
    const services = await renderApp({
      services: createTestServices(),
      entries: createSpotEntry(),
    });
    services.storage.shouldFailReads = true;
    await pressByRole('tab', 'Parking');
    await screen.findByText('Couldn’t open your saved spot');
    expect(screen.queryByRole('button', { name: 'I parked here' })).toBeNull();
    services.storage.shouldFailReads = false;

    await pressButton('Try again');

    expect(await screen.findByText('Row C14, by the blue sign')).toBeVisible();
  });
});
