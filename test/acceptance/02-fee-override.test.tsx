import { screen, userEvent } from '@testing-library/react-native';
import { pressButton, pressByRole, renderApp } from '../renderApp';
import { findRow, takePhoto } from '../support/prices';

test('in the UK with an override of 0, a scan of 10.00 costs 10.65 × rate and has no fee row', async () => {
  const services = await renderApp({
    tab: 'Settings',
    settings: { homeCountry: 'GB', currency: 'GBP' },
  });
  services.apis.ocr.candidates = [10];

  await pressButton(/^Card fee/);
  await pressByRole('radio', /My card’s fee/);
  await userEvent.paste(screen.getByDisplayValue('3'), '0');
  await pressButton('Save');
  await pressByRole('tab', 'Prices');
  await takePhoto();
  await pressButton('Yes, see breakdown');

  expect(await findRow(/^Exchange rate × 0.79, £8.41/)).toBeOnTheScreen();
  expect(await findRow('Total in GBP, £8.41')).toBeOnTheScreen();
  expect(screen.queryByRole('group', { name: /fee/i })).toBeNull();
});
