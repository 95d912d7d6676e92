import { act, screen } from '@testing-library/react-native';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { SAVED_SPOT } from '../../../test/fixtures/parkedSpot';
import { pressButton } from '../../../test/renderApp';
import { getStoredSpot, openParking } from '../../../test/support/parking';

const { highZone, elevatedZone, unflagged } = SAMPLE_POSITIONS;

test.each([
  [highZone, 'Flagged area – high'],
  [elevatedZone, 'Flagged area – elevated'],
  [unflagged, 'Not in a flagged area'],
])('moving the map to %j shows "%s"', async (center, expectedBadge) => {
  const { map } = await openParking({ permission: 'denied' });
  await pressButton('Pin by hand');

  act(() => map.panTo(center));

  expect(screen.getByText(expectedBadge)).toBeVisible();
});

test('saving stores the centre of the map and opens the checklist', async () => {
  const services = await openParking({ permission: 'denied' });
  await pressButton('Pin by hand');
  act(() => services.map.panTo(elevatedZone));

  await pressButton('Save this spot');

  expect(getStoredSpot(services)).toMatchObject({
    ...elevatedZone,
    zoneId: 'vineland-premium-outlets',
  });
  expect(screen.getByRole('heading', { name: /Before you walk away/ })).toBeVisible();
});

test('going back keeps the spot that the pin was to replace', async () => {
  const services = await openParking({ permission: 'denied', spot: {} });
  await pressButton('Pin by hand');
  await pressButton('Replace spot');

  await pressButton('Back');

  expect(getStoredSpot(services)).toEqual(SAVED_SPOT);
});

test('adjusting an imprecise spot moves it and keeps the rest', async () => {
  const services = await openParking({ spot: { accuracyM: 150 } });
  await pressButton('Your parked car');
  await pressButton('Adjust');
  act(() => services.map.panTo(unflagged));

  await pressButton('Save this spot');

  expect(getStoredSpot(services)).toEqual({
    ...SAVED_SPOT,
    ...unflagged,
    accuracyM: 0,
    zoneId: null,
  });
});
