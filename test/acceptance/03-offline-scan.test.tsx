import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { createRateEntry } from '../fixtures/scanRecords';
import { renderApp } from '../renderApp';
import { pressKeys, takePhoto } from '../support/prices';

test('a scan while offline offers manual entry and shows the time of the cached rate', async () => {
  const services = createTestServices();
  services.onlineState.setValue(false);
  services.clock.setNow(new Date(2027, 2, 16, 11, 24));
  const entries = createRateEntry('BRL', 5, new Date(2027, 2, 15, 18, 40));
  await renderApp({ services, entries, tab: 'Prices' });

  await takePhoto();
  await pressKeys('20');

  expect(screen.getByText('Tags can’t be read, but you can type a price.')).toBeOnTheScreen();
  expect(screen.getByText('Rate from yesterday, 18:40')).toBeOnTheScreen();
  expect(screen.getByText('R$110.23')).toBeOnTheScreen();
});
