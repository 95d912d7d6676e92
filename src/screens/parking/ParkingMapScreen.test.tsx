import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { createTestServices } from '../../../test/createTestServices';
import { createSpotEntry, SAVED_SPOT } from '../../../test/fixtures/parkedSpot';
import { pressButton, pressByRole, renderApp, restartApp } from '../../../test/renderApp';
import { setUpLongTimeouts } from '../../../test/support/longTimeouts';
import { getStoredSpot, renderParking } from '../../../test/support/renderParking';

const { highZone, elevatedZone, unflagged } = SAMPLE_POSITIONS;
const CORRIDOR_CENTER = { lat: 28.437, lng: -81.464 };

const runTimeouts = setUpLongTimeouts();

describe('the status', () => {
  test.each([
    [highZone, 'You’re in a high-risk area'],
    [elevatedZone, 'You’re in an elevated-risk area'],
    [unflagged, 'You’re not in a flagged area'],
    [{ ...unflagged, accuracyM: 2000 }, 'Your location is approximate'],
    [{ ...highZone, ageMs: 70_000 }, 'Finding your location…'],
  ])('at %j reads "%s"', async (position, expectedTitle) => {
    await renderParking({ position });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('reports a lost signal', async () => {
    const { location } = await renderParking({ position: highZone });

    act(() => location.setPosition(null));

    expect(screen.getByText('Can’t find your location')).toBeVisible();
  });
});

describe('the location permission', () => {
  test('is not requested by opening the tab', async () => {
    const { permissions } = await renderParking({ permission: 'undetermined' });

    expect(permissions.statuses.location).toBe('undetermined');
  });

  test('is requested by the status row', async () => {
    await renderParking({ permission: 'undetermined', position: highZone });

    await pressButton('Check where you are');

    expect(await screen.findByText('You’re in a high-risk area')).toBeVisible();
  });

  test('is requested by the recentre button while a spot is saved', async () => {
    await renderParking({ permission: 'undetermined', position: unflagged, spot: {} });

    await pressButton('Center on my location');

    expect(await screen.findByText('Your car · 440 m')).toBeVisible();
  });

  test('is requested by "I parked here", which then continues', async () => {
    await renderParking({ permission: 'undetermined', position: highZone });

    await pressButton('I parked here');

    expect(await screen.findByText('Flagged area – high')).toBeVisible();
  });

  test('when refused at the prompt, leaves the pin as the way in', async () => {
    const { permissions } = await renderParking({ permission: 'undetermined' });
    permissions.promptAnswer = 'denied';

    await pressButton('I parked here');

    expect(await screen.findByText('Location is off')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'I parked here' })).toBeNull();
  });

  test('when denied, centres the map on the tourist corridor', async () => {
    const { map } = await renderParking({ permission: 'denied', position: highZone });

    expect(map.props.camera.center).toEqual(CORRIDOR_CENTER);
  });

  test('is read again after it is granted in the system settings', async () => {
    const { permissions } = await renderParking({ permission: 'denied', position: highZone });
    await pressButton('Open Settings');

    await act(async () => permissions.setStatus('location', 'granted'));

    expect(permissions.openSettingsCount).toBe(1);
    expect(screen.getByText('You’re in a high-risk area')).toBeVisible();
  });
});

describe('the camera', () => {
  test('stays on the corridor for a user who is still at home', async () => {
    const { map } = await renderParking({ position: { lat: -23.55, lng: -46.63 } });

    expect(map.props.camera.center).toEqual(CORRIDOR_CENTER);
  });

  test('centres on the first fix and ignores later ones', async () => {
    const { location, map } = await renderParking({ position: highZone });

    act(() => location.setPosition(unflagged));

    expect(map.props.camera.center).toEqual(highZone);
  });

  test('moves to the user on request', async () => {
    const { location, map } = await renderParking({ position: highZone });
    act(() => location.setPosition(unflagged));

    await pressButton('Center on my location');

    expect(map.props.camera.center).toEqual(unflagged);
  });
});

test('the location subscription ends on another tab', async () => {
  const { location } = await renderParking({ position: highZone });

  await pressByRole('tab', 'Settings');

  expect(location.listeners.size).toBe(0);
});

describe('"I parked here"', () => {
  test('stores the fix with its zone and the time', async () => {
    const services = await renderParking({ position: highZone });

    await pressButton('I parked here');

    expect(getStoredSpot(services)).toEqual({
      lat: 28.4738,
      lng: -81.4506,
      accuracyM: 8,
      note: '',
      photoFileName: null,
      zoneId: 'international-premium-outlets',
      checklistDone: [false, false, false, false, false],
      parkedAt: '2027-03-16T18:06:00.000Z',
    });
  });

  test('saves once on a double tap', async () => {
    const { storage } = await renderParking({ position: highZone });
    const button = screen.getByRole('button', { name: 'I parked here' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(storage.writtenKeys.filter(key => key === 'parkedSpot')).toHaveLength(1);
  });

  test('accepts an approximate fix with a warning', async () => {
    await renderParking({ position: { ...unflagged, accuracyM: 2000, ageMs: 300_000 } });

    await pressButton('I parked here');

    expect(await screen.findByText('Location imprecise – check pin')).toBeVisible();
  });

  test('skips a cached fix and saves the next fresh one', async () => {
    const services = await renderParking({
      position: { ...unflagged, accuracyM: 2, ageMs: 70_000 },
    });
    await pressButton('I parked here');

    await act(async () => services.location.setPosition(highZone));

    expect(getStoredSpot(services)).toMatchObject(highZone);
  });

  test('times out into the pin when no fix arrives', async () => {
    await renderParking();
    await pressButton('I parked here');

    await runTimeouts(10_000);

    expect(screen.getByText('No location signal here. Place the pin by hand.')).toBeVisible();
  });

  test('starts the pin at a cached fix after the timeout', async () => {
    const { map } = await renderParking({ position: { ...elevatedZone, ageMs: 70_000 } });
    await pressButton('I parked here');

    await runTimeouts(10_000);

    expect(map.props.camera).toEqual({ center: elevatedZone, zoom: 16 });
  });

  test('is cancelled by leaving the tab', async () => {
    const services = await renderParking();
    await pressButton('I parked here');
    await pressByRole('tab', 'Settings');

    await act(async () => services.location.setPosition(highZone));

    expect(getStoredSpot(services)).toBeNull();
  });

  test('keeps the saved spot when the replacement is declined', async () => {
    const services = await renderParking({ position: unflagged, spot: {} });
    await pressButton('I parked here');

    await pressButton('Keep saved spot');

    expect(getStoredSpot(services)).toEqual(SAVED_SPOT);
  });

  test('replaces the saved spot and deletes its photo when confirmed', async () => {
    const services = await renderParking({
      position: unflagged,
      spot: { photoFileName: 'old.jpg' },
    });
    await pressButton('I parked here');

    await pressButton('Replace spot');

    expect(getStoredSpot(services)).toMatchObject({ ...unflagged, note: '', zoneId: null });
    expect(services.photos.savedNames.size).toBe(0);
  });
});

describe('a saved spot', () => {
  test('is shown with its distance after a restart', async () => {
    const services = await renderParking({ position: highZone });
    await pressButton('I parked here');
    act(() => services.location.setPosition(unflagged));

    await restartApp(services, 'Parking');

    expect(await screen.findByText('Your car · 440 m')).toBeVisible();
  });

  test('opens walking directions', async () => {
    const { map } = await renderParking({ spot: {} });

    await pressButton('Walk back');

    expect(map.directionRequests).toEqual([highZone]);
  });

  test('reports a missing maps app', async () => {
    const { map } = await renderParking({ spot: {} });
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
