import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { pressButton } from '../../../test/renderApp';
import { openRideSheet } from '../../../test/support/planner';

test('the chart is labelled as an estimate', async () => {
  await openRideSheet([]);

  expect(await screen.findByText('minutes · estimate')).toBeOnTheScreen();
});

test('a screen reader hears the hours that remain, starting with the posted wait', async () => {
  const services = createTestServices();
  services.apis.planner.forecast.waits = [13, 14, 15].map(hour => ({ hour, waitMinutes: 30 }));
  await openRideSheet([], { services });

  expect(await screen.findByRole('img', { name: '14:00 55 min, 15:00 30 min' })).toBeOnTheScreen();
});

test('a ride without history says that it has no forecast', async () => {
  const services = createTestServices();
  Object.assign(services.apis.planner.forecast, { waits: [], bestHour: null });
  await openRideSheet([], { services });

  expect(await screen.findByText(/^No forecast/)).toBeOnTheScreen();
});

test('a failed forecast can be retried', async () => {
  const services = createTestServices();
  services.apis.planner.errorCode = 'timeout';
  await openRideSheet([], { services });
  await screen.findByText('Couldn’t load today’s forecast.');

  services.apis.planner.errorCode = null;
  await pressButton('Retry');

  expect(await screen.findByText('19:00')).toBeOnTheScreen();
});
