import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, renderApp } from '../renderApp';
import { findRow, openBreakdown } from '../support/prices';

test('without a pass, the assistant is a preview that leads to Pass, and the scanner and map work', async () => {
  await renderApp();

  expect(await screen.findByText('Example answer')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your question')).toBeNull();

  await pressButton(/^See Trip Pass/);
  expect(await screen.findByRole('button', { name: /^Get Trip Pass/ })).toBeOnTheScreen();
  await pressButton('Close');

  await pressByRole('tab', 'Parking');
  expect(await screen.findByLabelText('Parking risk map')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'I parked here' })).toBeEnabled();

  await pressByRole('tab', 'Prices');
  await openBreakdown('20');
  expect(await findRow('Total in BRL, R$110.23')).toBeOnTheScreen();
});
