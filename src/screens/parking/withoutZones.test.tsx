import { screen } from '@testing-library/react-native';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { pressButton } from '../../../test/renderApp';
import { openParking } from '../../../test/support/parking';

// The fake API serves the bundled list, so this empties both sources.
jest.mock('../../generated/zones.json', () => []);

test('the map says that the zones are unavailable', async () => {
  await openParking({ position: SAMPLE_POSITIONS.unflagged });

  expect(screen.getByText('Risk zones unavailable')).toBeVisible();
});

test('a saved spot is not called unflagged', async () => {
  await openParking({ position: SAMPLE_POSITIONS.unflagged });

  await pressButton('I parked here');

  expect(await screen.findByRole('heading', { name: /Before you walk away/ })).toBeVisible();
  expect(screen.getByText('Risk zones unavailable')).toBeVisible();
  expect(screen.queryByText('Not in a flagged area')).toBeNull();
});
