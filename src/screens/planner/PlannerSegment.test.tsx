import { screen, waitFor } from '@testing-library/react-native';
import { createDay, createItem } from '../../../test/fixtures/trips';
import { pressButton, pressByRole } from '../../../test/renderApp';
import { listRowNames, moveRow, openPlanner } from '../../../test/support/planner';
import { ApiError } from '../../api/ApiError';
import { addDays } from '../../domain/calendarDate';

const EPCOT_DAY = createDay('2027-03-18', 'epcot');
const TWO_DAYS = [createDay('2027-03-17', 'magic-kingdom'), EPCOT_DAY];
const DINNER = createItem('Dinner', { kind: 'meal', time: '18:00', isFixedTime: true });
const DAYS_WITH_DINNER = [createDay('2027-03-17', 'magic-kingdom', [DINNER]), EPCOT_DAY];

test('a new day takes the chosen date and park', async () => {
  await openPlanner([]);

  await pressButton('Add a day');
  await pressByRole('radio', 'Friday, March 19');
  await pressByRole('radio', 'EPCOT');
  await pressButton('Add Friday, March 19');

  expect(await screen.findByHintText('Friday, March 19')).toHaveTextContent(/EPCOT/);
});

test('a 31st day is refused with the limit', async () => {
  await openPlanner(
    Array.from({ length: 30 }, (_, index) => createDay(addDays('2027-03-16', index), 'epcot')),
  );

  await pressButton('Add day');

  expect(await screen.findByText(/up to 30 days/)).toBeOnTheScreen();
});

test.each([
  ['Move anyway', ['EPCOT', 'Magic Kingdom']],
  ['Cancel', ['Magic Kingdom', 'EPCOT']],
])('a displaced day with a fixed time asks first: %s', async (answer, expectedNames) => {
  await openPlanner(DAYS_WITH_DINNER);

  moveRow('EPCOT', 'moveUp');
  await pressButton(answer);

  await waitFor(() => expect(listRowNames()).toEqual(expectedNames));
});

test.each([
  ['Use this order', ['EPCOT', 'Magic Kingdom']],
  ['Keep mine', ['Magic Kingdom', 'EPCOT']],
])('a suggested order is a preview until answered: %s', async (answer, expectedNames) => {
  await openPlanner(TWO_DAYS);

  await pressButton('Plan across parks');
  await pressButton(answer);

  await waitFor(() => expect(listRowNames()).toEqual(expectedNames));
});

test('a suggested order gives a reason for each day', async () => {
  await openPlanner(TWO_DAYS);

  await pressButton('Plan across parks');

  expect(await screen.findAllByText('Lines about 12% shorter than usual')).toHaveLength(2);
});

test('an unchanged order reads as already the best', async () => {
  await openPlanner([EPCOT_DAY]);

  await pressButton('Plan across parks');

  expect(await screen.findByRole('heading', { name: 'Already the best order' })).toBeOnTheScreen();
});

test('a failed suggestion can be retried', async () => {
  const services = await openPlanner(TWO_DAYS);
  services.apis.assistant.error = new ApiError('timeout');
  await pressButton('Plan across parks');
  await screen.findByText(/took too long/);

  services.apis.assistant.error = null;
  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Suggested order' })).toBeOnTheScreen();
});

test('dates and parks become a proposed trip', async () => {
  await openPlanner([]);
  await pressButton('Plan across parks');
  for (const name of ['Wednesday, March 17', 'Thursday, March 18', 'EPCOT', 'Epic Universe']) {
    await pressByRole('checkbox', name);
  }

  await pressButton('Suggest a trip');
  await pressButton('Use this trip');

  await waitFor(() => expect(listRowNames()).toEqual(['Epic Universe', 'EPCOT']));
});

test('a proposal asks for as many dates as parks', async () => {
  await openPlanner([]);
  await pressButton('Plan across parks');

  await pressByRole('checkbox', 'EPCOT');

  expect(screen.getByText('Pick 1 more date: each park needs its own.')).toBeOnTheScreen();
});
