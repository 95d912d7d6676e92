import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../renderApp';
import { findRow, openBreakdown, saveBreakdown } from '../support/prices';

test('after saving two scans and deleting one, the total equals the remaining one', async () => {
  await renderApp({ tab: 'Prices' });
  await openBreakdown('20');
  await saveBreakdown('Baseball cap');
  await openBreakdown('180');
  await saveBreakdown('Wireless earbuds');

  await pressButton(/^History/);
  await pressButton(/Baseball cap/);
  await pressButton('Delete');

  expect(await findRow('Trip total · 1 item, R$992.05')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Wireless earbuds/ })).toHaveTextContent(/R\$992\.05/);
  expect(screen.queryByRole('button', { name: /Baseball cap/ })).toBeNull();
});
