import { TEST_NOW } from '../createTestServices';
import { createRateEntry } from '../fixtures/scanRecords';
import { renderApp } from '../renderApp';
import { findRow, openBreakdown } from '../support/prices';

test('in Brazil at a cached rate of 5.00, a manual entry of 20.00 costs R$110.23', async () => {
  await renderApp({ tab: 'Prices', entries: createRateEntry('BRL', 5, TEST_NOW) });

  await openBreakdown('20.00');

  expect(await findRow('Florida sales tax 6.5%, + $1.30')).toBeOnTheScreen();
  expect(await findRow('Subtotal in USD, $21.30')).toBeOnTheScreen();
  expect(await findRow('Total in BRL, R$110.23')).toBeOnTheScreen();
});
