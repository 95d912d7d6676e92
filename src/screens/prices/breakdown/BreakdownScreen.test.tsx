import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressButton, pressByRole, renderApp, restartApp } from '../../../../test/renderApp';
import {
  findRow,
  openBreakdown,
  pressKeys,
  saveBreakdown,
  takePhoto,
} from '../../../../test/support/prices';

async function renderBreakdown(price, settings = {}) {
  const services = await renderApp({ tab: 'Prices', settings });
  await openBreakdown(price);
  await findRow(/^Total in/);
  return services;
}

const listRows = () =>
  screen.getAllByRole('group').map(row => row.props['aria-label'].replace(/, Updated.*/, ''));
const listScanKeys = services =>
  [...services.storage.entries.keys()].filter(key => key.startsWith('scan/'));

describe('rows', () => {
  test('USD without a fee has no rate row and no fee row', async () => {
    await renderBreakdown('1', { homeCountry: 'US', currency: 'USD' });

    expect(listRows()).toEqual([
      'Tag price, $1.00',
      'Florida sales tax 6.5%, + $0.07',
      'Subtotal in USD, $1.07',
      'Total in USD, $1.07',
    ]);
  });

  test('yen have no decimals', async () => {
    await renderBreakdown('20', { homeCountry: 'JP', currency: 'JPY' });

    expect(await findRow('Total in JPY, ¥3,195')).toBeOnTheScreen();
  });

  test('an override of 0 still applies after a restart', async () => {
    const services = await renderApp({ settings: { surchargePctOverride: 0 } });
    await restartApp(services, 'Prices');

    await openBreakdown('20');

    expect(await findRow('Total in BRL, R$106.50')).toBeOnTheScreen();
  });
});

describe('discounts', () => {
  test('stack before tax', async () => {
    await renderBreakdown('80');

    await pressButton('40%');
    await pressButton('Add');
    await pressByRole('radio', '20%');
    await pressButton('Apply 20%');

    expect(listRows()).toEqual([
      'Tag price, $80.00',
      '40% off, − $32.00',
      'Extra 20% off, − $9.60',
      'Florida sales tax 6.5%, + $2.50',
      'Subtotal in USD, $40.90',
      'Exchange rate × 5.00, R$204.48',
      'IOF 3.5%, + R$7.16',
      'Total in BRL, R$211.64',
    ]);
  });

  test('can be typed', async () => {
    await renderBreakdown('80');

    await pressButton('Other');
    await pressByRole('radio', 'Other');
    await userEvent.paste(screen.getByLabelText('Discount in percent'), '12,5');
    await pressButton('Apply 12.5%');

    expect(await findRow('12.5% off, − $10.00')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderBreakdown('20');
    await pressButton('40%');

    await pressButton('40% off');
    await pressButton('Remove');

    expect(await findRow('Total in BRL, R$110.23')).toBeOnTheScreen();
  });

  test('are kept when the price is edited', async () => {
    await renderBreakdown('20');
    await pressButton('50%');

    await pressButton('Edit the price');
    await userEvent.longPress(await screen.findByRole('button', { name: 'Delete last digit' }));
    await pressKeys('40');
    await pressButton('See breakdown');

    expect(await findRow('50% off, − $20.00')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a double tap creates one record', async () => {
    const services = await renderBreakdown('20');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Saved to your history');
    expect(listScanKeys(services)).toHaveLength(1);
  });

  test('a label of 61 characters is refused', async () => {
    await renderBreakdown('20');

    await userEvent.paste(screen.getByLabelText('Label (optional)'), 'あ'.repeat(61));

    expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a failed write is reported, and a second attempt saves the price with its photo', async () => {
    const services = await renderApp({ tab: 'Prices' });
    await takePhoto();
    await pressButton('Yes, see breakdown');
    services.storage.shouldFailWrites = true;
    await pressButton('Save');
    await screen.findByText(/^Couldn’t save/);

    services.storage.shouldFailWrites = false;
    await saveBreakdown();

    expect(listScanKeys(services)).toHaveLength(1);
    expect(services.photos.savedNames.size).toBe(1);
  });

  test('a photo that cannot be stored does not lose the price', async () => {
    const services = await renderApp({ tab: 'Prices' });
    jest.spyOn(services.photos, 'save').mockRejectedValue(new Error('ENOSPC'));
    await takePhoto();
    await pressButton('Yes, see breakdown');

    await saveBreakdown();

    expect(
      await screen.findByText('Price saved, but its photo couldn’t be kept'),
    ).toBeOnTheScreen();
    expect(listScanKeys(services)).toHaveLength(1);
  });
});
