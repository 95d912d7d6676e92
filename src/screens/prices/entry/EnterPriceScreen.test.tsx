import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { pressKeys } from '../../../../test/support/prices';

async function openKeypad(services = createTestServices()) {
  await renderApp({ services, tab: 'Prices' });
  await pressButton('Enter manually');
  await screen.findByText(/US\$1 = R\$5\.00/);
}

const pastePrice = text => userEvent.paste(screen.getByLabelText('Price on the tag'), text);

test('the total follows each key', async () => {
  await openKeypad();

  await pressKeys('2');
  expect(screen.getByText('R$11.02')).toBeOnTheScreen();
  await pressKeys('0');
  expect(screen.getByText('R$110.23')).toBeOnTheScreen();
});

test.each(['19,99', '１９．９９', ' $19.99 '])('the pasted text %j is 19.99', async text => {
  await openKeypad();

  await pastePrice(text);

  expect(screen.getByText('R$110.17')).toBeOnTheScreen();
});

test.each([
  ['1.299', /^Thousands or cents\?/],
  ['1,299', /^Thousands or cents\?/],
  ['19.9999', 'Use at most 2 decimals.'],
  ...['0', '0.00', '-5', '100000.01', '1e3'].map(text => [
    text,
    'Enter a price from $0.01 to $100,000.',
  ]),
])('the price %s is refused with its cause', async (text, expectedMessage) => {
  await openKeypad();

  await pastePrice(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See breakdown' })).toBeDisabled();
});

test('typed digits are formatted for the language', async () => {
  await renderApp({
    tab: 'Preise',
    settings: { language: 'de', homeCountry: 'DE', currency: 'EUR' },
  });
  await pressButton('Preis eintippen');

  await pressKeys('1299');
  await pressButton('Komma');
  await pressKeys('9');

  expect(screen.getByText('1.299,9 $')).toBeOnTheScreen();
});

test('a key press does not re-render the scanner below', async () => {
  const services = createTestServices();
  const cameraView = jest.spyOn(services.camera, 'View');
  await openKeypad(services);
  cameraView.mockClear();

  await pressKeys('19.99');

  expect(cameraView).not.toHaveBeenCalled();
});
