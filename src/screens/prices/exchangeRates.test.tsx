import { act, screen } from '@testing-library/react-native';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import { createRateEntry } from '../../../test/fixtures/scanRecords';
import { pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { findRow, openBreakdown, pressKeys, takePhoto } from '../../../test/support/prices';
import { MINUTE_MS } from '../../domain/duration';

function createAgedRateEntry(ageMinutes) {
  return createRateEntry('BRL', 4, new Date(TEST_NOW.getTime() - ageMinutes * MINUTE_MS));
}

function createOfflineServices() {
  const services = createTestServices();
  services.onlineState.setValue(false);
  return services;
}

async function setManualRate(text) {
  await screen.findByRole('heading', { name: 'Set a rate' });
  await pressKeys(text);
  await pressButton('Use this rate');
}

describe('a cached rate', () => {
  test.each([
    [359, [], /^Exchange rate × 4.00/],
    [360, ['BRL'], /^Exchange rate × 5.00/],
    [-24 * 60, ['BRL'], /^Exchange rate × 5.00/],
  ])('that is %d minutes old causes the requests %j', async (age, expectedQuotes, expectedRow) => {
    const services = await renderApp({ tab: 'Prices', entries: createAgedRateEntry(age) });

    await openBreakdown('20');

    expect(await findRow(expectedRow)).toBeOnTheScreen();
    expect(services.apis.fx.requestedQuotes).toEqual(expectedQuotes);
  });

  test('is not fetched again after a restart', async () => {
    const services = await renderApp({ tab: 'Prices' });
    await screen.findByText(/US\$1 = R\$5\.00/);

    await restartApp(services, 'Prices');
    await screen.findByText(/US\$1 = R\$5\.00/);

    expect(services.apis.fx.requestedQuotes).toEqual(['BRL']);
  });

  test.each(['timeout', 'rate_limited'])('is kept and dated after the error %s', async code => {
    const services = createTestServices();
    services.apis.fx.errorCode = code;
    await renderApp({ services, tab: 'Prices', entries: createAgedRateEntry(600) });

    await openBreakdown('20');

    expect(await findRow(/^Exchange rate × 4.00, R\$85.20, Rate from /)).toBeOnTheScreen();
  });

  test('of another currency is never used', async () => {
    await renderApp({
      services: createOfflineServices(),
      tab: 'Prices',
      settings: { currency: 'EUR' },
      entries: createAgedRateEntry(0),
    });

    await pressButton('Enter manually');

    expect(await screen.findByText('No exchange rate yet')).toBeOnTheScreen();
  });
});

describe('a manual rate', () => {
  test('is asked for when the server has none for a scanned price', async () => {
    const services = createTestServices();
    services.apis.fx.rates = {};
    await renderApp({ services, tab: 'Prices' });
    await takePhoto();
    await pressButton('Yes, see breakdown');

    await setManualRate('5.5');

    expect(await findRow('Exchange rate × 5.50, R$117.15, Set by you')).toBeOnTheScreen();
  });

  test('can be changed after a restart', async () => {
    const services = await renderApp({ services: createOfflineServices(), tab: 'Prices' });
    await pressButton('Enter manually');
    await setManualRate('55');
    await restartApp(services, 'Prices');
    await pressButton('Enter manually');

    await pressButton('US$1 = R$55.00 · Set by you');
    await setManualRate('5.5');

    expect(await screen.findByText('US$1 = R$5.50 · Set by you')).toBeOnTheScreen();
  });

  test('gives way to the live rate on reconnection', async () => {
    const services = await renderApp({ services: createOfflineServices(), tab: 'Prices' });
    await pressButton('Enter manually');
    await setManualRate('5.5');

    act(() => services.onlineState.setValue(true));

    expect(await screen.findByText(/^US\$1 = R\$5\.00 · Updated/)).toBeOnTheScreen();
  });
});

test('a sample rate is labelled', async () => {
  const services = createTestServices();
  services.apis.fx.isSample = true;

  await renderApp({ services, tab: 'Prices' });

  expect(await screen.findByText('Sample data')).toBeOnTheScreen();
});

test('fee rules from the server replace the bundled ones, also offline after a restart', async () => {
  const services = createTestServices();
  services.apis.fx.feeRules = [{ country: 'BR', feeName: 'IOF', defaultPct: 1.1 }];
  await renderApp({ services, tab: 'Prices' });
  await screen.findByText(/IOF 1\.1%/);
  act(() => services.onlineState.setValue(false));

  await restartApp(services, 'Prices');

  expect(await screen.findByText(/IOF 1\.1%/)).toBeOnTheScreen();
});
