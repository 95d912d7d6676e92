import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { pressButton, pressByRole } from '../../../test/renderApp';
import { getStoredSpot, openParking } from '../../../test/support/parking';

async function openChecklist() {
  const services = await openParking({ position: SAMPLE_POSITIONS.highZone });
  await pressButton('I parked here');
  return services;
}

async function typeNote(text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), text));
}

test('Done works with some items unticked, and the ticks are stored', async () => {
  const services = await openChecklist();
  await pressByRole('checkbox', 'Nothing visible on seats');
  await pressByRole('checkbox', 'Doors locked');

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Walk back' })).toBeVisible();
  expect(getStoredSpot(services).checklistDone).toEqual([true, false, false, true, false]);
});

test('the note is stored as it is typed', async () => {
  const services = await openChecklist();

  await typeNote(' 3階 C列 ');

  expect(getStoredSpot(services).note).toBe('3階 C列');
});

test('a note of 120 emoji is within the limit', async () => {
  await openChecklist();

  await typeNote('🚗'.repeat(120));

  expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
});

test('a note past the limit states the limit and disables Done', async () => {
  await openChecklist();

  await typeNote('x'.repeat(121));

  expect(screen.getByText('Keep the note to 120 characters.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a photo is stored by file name and ticks its item', async () => {
  const services = await openChecklist();
  await pressButton('Add a photo');

  await pressButton('Take photo');

  expect(getStoredSpot(services).photoFileName).toBe('photo-1.jpg');
  expect(await screen.findByRole('checkbox', { name: 'Photo of level/row' })).toBeChecked();
});

test('a photo that cannot be saved is reported', async () => {
  const { photos } = await openChecklist();
  jest.spyOn(photos, 'save').mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Add a photo');

  await pressButton('Take photo');

  expect(await screen.findByText('Couldn’t save the photo. Please try again.')).toBeOnTheScreen();
});

test('a failed write is reported, and the spot stays on screen', async () => {
  const { storage } = await openParking({ position: SAMPLE_POSITIONS.highZone });
  storage.shouldFailWrites = true;

  await pressButton('I parked here');

  expect(await screen.findByText(/Couldn’t save\./)).toBeOnTheScreen();
  expect(screen.getByText('Flagged area – high')).toBeVisible();
});
