import { screen, userEvent } from '@testing-library/react-native';
import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { FakeGeoApi } from '../../../dev/fakes/FakeGeoApi';
import { createTestServices } from '../../../test/createTestServices';
import { pressButton, pressByRole, renderApp, restartApp } from '../../../test/renderApp';
import { ApiError } from '../../api/ApiError';

async function openHomeCountryPage(guess: string | null | Error = 'BR') {
  const services = createTestServices();
  services.apis.geo = new FakeGeoApi(guess);
  await renderApp({ services, settings: null });
  await pressButton('Continue');
  return services;
}

async function typeOwnFee(text: string) {
  await pressByRole('switch', /Use my own card fee/);
  await userEvent.type(screen.getByLabelText('Card fee'), text);
}

test('starts in the language of the phone', async () => {
  const services = { ...createTestServices(), device: new FakeDevice('pt-BR') };
  await renderApp({ services, settings: null });

  expect(screen.getByRole('button', { name: 'Continuar' })).toBeOnTheScreen();
});

test('applies a language as soon as it is chosen', async () => {
  await renderApp({ settings: null });

  await pressByRole('radio', '日本語');

  expect(await screen.findByRole('button', { name: '次へ' })).toBeOnTheScreen();
});

test('prices the example for the guessed country', async () => {
  await openHomeCountryPage();

  expect(await screen.findByText('R$110.23')).toBeOnTheScreen();
});

test('leaves the country empty and Start disabled when the guess fails', async () => {
  await openHomeCountryPage(new ApiError('network'));

  await screen.findByText('We couldn’t guess it');

  expect(screen.getByRole('button', { name: 'Start my trip' })).toBeDisabled();
});

test('takes the currency from a country found by its own name', async () => {
  await openHomeCountryPage(null);
  await pressButton(/Choose your country/);

  await userEvent.type(await screen.findByLabelText('Search countries'), 'sverige');
  await pressByRole('radio', /Sweden/);

  expect(await screen.findByText('Swedish Krona')).toBeOnTheScreen();
});

test('says so when no country matches the search', async () => {
  await openHomeCountryPage(null);
  await pressButton(/Choose your country/);

  await userEvent.type(await screen.findByLabelText('Search countries'), 'zzz');

  expect(screen.getByText(/Nothing matches “zzz”/)).toBeOnTheScreen();
});

test('recalculates the example with the typed fee', async () => {
  await openHomeCountryPage();

  await typeOwnFee('1,1');

  expect(await screen.findByText('R$107.67')).toBeOnTheScreen();
});

test('disables Start for a fee above 15%', async () => {
  await openHomeCountryPage();

  await typeOwnFee('15.1');

  expect(screen.getByRole('button', { name: 'Start my trip' })).toBeDisabled();
});

test('opens on the tabs at the next launch', async () => {
  const services = await openHomeCountryPage();
  await screen.findByText('R$110.23');
  await pressButton('Start my trip');

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Parks' })).toBeOnTheScreen();
});
