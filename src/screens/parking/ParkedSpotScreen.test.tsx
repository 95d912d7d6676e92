import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { SAVED_SPOT } from '../../../test/fixtures/parkedSpot';
import { pressButton } from '../../../test/renderApp';
import { setUpLongTimeouts } from '../../../test/support/longTimeouts';
import { getStoredSpot, openParking } from '../../../test/support/parking';

const spotWithPhoto = { photoFileName: 'row.jpg' };

async function openSpot(options = {}) {
  const services = await openParking({ spot: {}, ...options });
  await pressButton('Your parked car');
  return services;
}

function getHeaderImage() {
  return screen.getByRole('button', { name: 'Photo of your parking spot' }).findByType(Image);
}

const runTimeouts = setUpLongTimeouts();

test.each([
  'Row C14, by the blue sign',
  '2 h 14 min ago',
  '440 m',
  'about 6 min walk',
  '3 of 5 done',
  'Accurate to 8 m',
])('the detail shows "%s"', async expectedText => {
  await openSpot({ position: SAMPLE_POSITIONS.unflagged });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test.each([
  [SAMPLE_POSITIONS.highZone, '<8 m'],
  [{ ...SAMPLE_POSITIONS.unflagged, accuracyM: 150 }, '~440 m'],
])('the distance from %j is no more exact than the fix: "%s"', async (position, expectedText) => {
  await openSpot({ position });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('the distance is hidden without location', async () => {
  await openSpot({ permission: 'denied' });

  expect(screen.getByText('Parked at')).toBeVisible();
  expect(screen.queryByText('Distance')).toBeNull();
});

test('the photo is resolved in the current container directory', async () => {
  const { photos } = await openParking({ spot: spotWithPhoto });
  photos.getUri = fileName => `file:///container-after-update/${fileName}`;

  await pressButton('Your parked car');

  expect(getHeaderImage().props.source.uri).toBe('file:///container-after-update/row.jpg');
});

test('the map replaces a photo that fails to load', async () => {
  await openSpot({ spot: spotWithPhoto });

  fireEvent(getHeaderImage(), 'error');

  expect(screen.getByLabelText('Parking risk map')).toBeVisible();
});

test('retaking the photo deletes the previous one', async () => {
  const { photos } = await openSpot({ spot: spotWithPhoto });
  await pressButton('Retake the photo');

  await pressButton('Take photo');

  expect([...photos.savedNames]).toEqual(['photo-1.jpg']);
});

test('an edited note is kept when its sheet is dismissed', async () => {
  const services = await openSpot();
  await pressButton(/Row C14/);
  fireEvent.changeText(screen.getByDisplayValue('Row C14, by the blue sign'), 'Level 3');

  await pressButton('Close');

  expect(getStoredSpot(services).note).toBe('Level 3');
});

describe('Clear spot', () => {
  test('is undone together with the photo', async () => {
    const services = await openSpot({ spot: spotWithPhoto });
    await pressButton('Clear spot');

    await pressButton('Undo');
    await runTimeouts(12_000);

    expect(getStoredSpot(services)).toEqual({ ...SAVED_SPOT, ...spotWithPhoto });
    expect([...services.photos.savedNames]).toEqual(['row.jpg']);
  });

  test('deletes the photo once Undo has expired', async () => {
    const { photos } = await openSpot({ spot: spotWithPhoto });
    await pressButton('Clear spot');

    await runTimeouts(12_000);

    expect([...photos.savedNames, ...photos.temporaryUris]).toEqual([]);
  });

  test('keeps the spot and its photo when the storage fails', async () => {
    const { photos, storage } = await openSpot({ spot: spotWithPhoto });
    storage.shouldFailWrites = true;

    await pressButton('Clear spot');

    expect(await screen.findByLabelText('Your parked car')).toBeVisible();
    expect([...photos.savedNames]).toEqual(['row.jpg']);
  });

  test('is not undone over a newer spot', async () => {
    const services = await openSpot({ position: SAMPLE_POSITIONS.unflagged });
    await pressButton('Clear spot');
    await pressButton('I parked here');

    await pressButton('Undo');

    expect(getStoredSpot(services)).toMatchObject(SAMPLE_POSITIONS.unflagged);
  });
});
