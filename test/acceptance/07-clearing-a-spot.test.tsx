import { screen } from '@testing-library/react-native';
import { pressButton } from '../renderApp';
import { setUpLongTimeouts } from '../support/longTimeouts';
import { openParking } from '../support/parking';

setUpLongTimeouts();

test('clearing the spot removes its marker from the map', async () => {
  await openParking({ spot: {} });
  await pressButton('Your parked car');

  await pressButton('Clear spot');

  expect(await screen.findByText('Spot cleared')).toBeOnTheScreen();
  expect(screen.getByLabelText('Parking risk map')).toBeVisible();
  expect(screen.queryByLabelText('Your parked car')).toBeNull();
});
