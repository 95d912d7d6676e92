import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp, restartApp } from '../renderApp';

test('a bought pass is active after a restart, and expires on day 31 without renewal', async () => {
  const services = await renderApp({ tab: 'Settings' });
  await pressButton(/^Trip Pass,/);
  await pressButton('Get Trip Pass · R$49.90');
  await screen.findByText('Active');

  await restartApp(services, 'Settings');
  await pressButton(/^Trip Pass,/);

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(screen.getByText('Mar 16, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Apr 15, 2027')).toBeOnTheScreen();

  act(() => services.passStore.advanceClock(31));

  expect(screen.getByText('Expired')).toBeOnTheScreen();

  await restartApp(services, 'Settings');

  expect(await screen.findByText('Ended Apr 15')).toBeOnTheScreen();
  expect(services.passStore.purchases).toHaveLength(1);
});
