import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { findRow, openBreakdown } from '../support/prices';

test('with the camera denied, the scanner explains why and manual entry works', async () => {
  const services = createTestServices();
  services.permissions.setStatus('camera', 'denied');
  await renderApp({ services, tab: 'Prices' });

  expect(await screen.findByText(/^Allow camera access to read price tags/)).toBeOnTheScreen();
  await openBreakdown('20');

  expect(await findRow('Total in BRL, R$110.23')).toBeOnTheScreen();
});
