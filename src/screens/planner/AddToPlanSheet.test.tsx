import { screen, waitFor } from '@testing-library/react-native';
import { createDay, createItem } from '../../../test/fixtures/trips';
import { pressButton, pressByRole } from '../../../test/renderApp';
import { listRowNames, openRideSheet } from '../../../test/support/planner';

test('a ride joins the next day in its park', async () => {
  await openRideSheet([
    createDay('2027-03-16', 'epcot'),
    createDay('2027-03-18', 'magic-kingdom', [createItem('Breakfast')]),
  ]);

  await pressButton('Add to plan');
  await pressButton('Add to Thursday, March 18');
  await pressByRole('tab', 'Planner');
  await pressButton('2 stops');

  await waitFor(() => expect(listRowNames()).toEqual(['Breakfast', 'Space Mountain']));
});

test('a ride starts a new day when the trip has none in its park', async () => {
  await openRideSheet([createDay('2027-03-16', 'epcot')]);

  await pressButton('Add to plan');
  await pressButton('Add to Wednesday, March 17');
  await pressByRole('tab', 'Planner');

  expect(await screen.findByHintText('Wednesday, March 17')).toHaveTextContent(
    /Magic Kingdom1 stop/,
  );
});

test('a full day refuses the ride', async () => {
  const items = Array.from({ length: 40 }, (_, index) => createItem(String(index)));
  await openRideSheet([createDay('2027-03-16', 'magic-kingdom', items)]);

  await pressButton('Add to plan');

  expect(await screen.findByRole('button', { name: 'Add to Tuesday, March 16' })).toBeDisabled();
});
