import { screen } from '@testing-library/react-native';
import { SAMPLE_POSITIONS } from '../../dev/fakes/samplePositions';
import { pressButton } from '../renderApp';
import { openParking } from '../support/parking';

test('parking inside a high zone shows its badge and opens the checklist', async () => {
  await openParking({ position: SAMPLE_POSITIONS.highZone });

  await pressButton('I parked here');

  expect(await screen.findByText('Flagged area – high')).toBeVisible();
  expect(screen.getByRole('heading', { name: /Before you walk away/ })).toBeVisible();
  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
});
