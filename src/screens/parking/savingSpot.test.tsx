import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { SAVED_SPOT } from '../../../test/fixtures/parkedSpot';
import { pressButton, pressByRole } from '../../../test/renderApp';
import { setUpLongTimeouts } from '../../../test/support/longTimeouts';
import { getStoredSpot, openParking } from '../../../test/support/parking';

const { highZone, elevatedZone, unflagged } = SAMPLE_POSITIONS;

const runTimeouts = setUpLongTimeouts();

describe('"I parked here"', () => {
  test('stores the fix with its zone and the time', async () => {
    const services = await openParking({ position: highZone });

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
    const { storage } = await openParking({ position: highZone });
    const button = screen.getByRole('button', { name: 'I parked here' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(storage.writtenKeys.filter(key => key === 'parkedSpot')).toHaveLength(1);
  });

  test('accepts an approximate fix with a warning', async () => {
    await openParking({ position: { ...unflagged, accuracyM: 2000, ageMs: 300_000 } });

    await pressButton('I parked here');

    expect(await screen.findByText('Location imprecise – check pin')).toBeVisible();
  });

  test('skips a cached fix and saves the next fresh one', async () => {
    const services = await openParking({
      position: { ...unflagged, accuracyM: 2, ageMs: 70_000 },
    });
    await pressButton('I parked here');

    await act(async () => services.location.setPosition(highZone));

    expect(getStoredSpot(services)).toMatchObject(highZone);
  });

  test('times out into the pin when no fix arrives', async () => {
    await openParking();
    await pressButton('I parked here');

    await runTimeouts(10_000);

    expect(screen.getByText('No location signal here. Place the pin by hand.')).toBeVisible();
  });

  test('starts the pin at a cached fix after the timeout', async () => {
    const { map } = await openParking({ position: { ...elevatedZone, ageMs: 70_000 } });
    await pressButton('I parked here');

    await runTimeouts(10_000);

    expect(map.props.camera).toEqual({ center: elevatedZone, zoom: 16 });
  });

  test('is cancelled by leaving the tab', async () => {
    const services = await openParking();
    await pressButton('I parked here');
    await pressByRole('tab', 'Settings');

    await act(async () => services.location.setPosition(highZone));

    expect(getStoredSpot(services)).toBeNull();
  });

  test('keeps the saved spot when the replacement is declined', async () => {
    const services = await openParking({ position: unflagged, spot: {} });
    await pressButton('I parked here');

    await pressButton('Keep saved spot');

    expect(getStoredSpot(services)).toEqual(SAVED_SPOT);
  });

  test('replaces the saved spot and deletes its photo when confirmed', async () => {
    const services = await openParking({
      position: unflagged,
      spot: { photoFileName: 'old.jpg' },
    });
    await pressButton('I parked here');

    await pressButton('Replace spot');

    expect(getStoredSpot(services)).toMatchObject({ ...unflagged, note: '', zoneId: null });
    expect(services.photos.savedNames.size).toBe(0);
  });
});
