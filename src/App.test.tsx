import { screen } from '@testing-library/react-native';
import { createTestServices } from '../test/createTestServices';
import { pressButton, renderApp } from '../test/renderApp';

test('opens on the tabs once onboarded', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Parks', selected: true })).toBeOnTheScreen();
});

test('offers a retry, not onboarding, when the storage cannot be read', async () => {
  const services = createTestServices();
  services.storage.shouldFailReads = true;
  await renderApp({ services });
  services.storage.shouldFailReads = false;

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Parks' })).toBeOnTheScreen();
});

test('tells the user about an unreadable record', async () => {
  await renderApp({ entries: { settings: '{"version":1,"da' } });

  expect(await screen.findByText(/Some saved data couldn’t be opened/)).toBeOnTheScreen();
});

test('writes no defaults over unreadable settings at launch', async () => {
  const { storage } = await renderApp({ entries: { settings: '{"version":1,"da' } });

  expect(storage.entries.get('settings')).toBe('{"version":1,"da');
});
