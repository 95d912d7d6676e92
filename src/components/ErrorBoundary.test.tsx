import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

test('recovers from a render error on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const numberFormat = jest.spyOn(Intl, 'NumberFormat').mockImplementation(() => {
    throw new RangeError('Injected render error');
  });
  await renderApp({ settings: null });
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Something went wrong' });
  numberFormat.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
