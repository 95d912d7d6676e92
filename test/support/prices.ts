import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../renderApp';

/** Presses the keypad key of each character in `text`. */
export async function pressKeys(text: string) {
  for (const character of text) {
    await pressButton(character === '.' ? 'Decimal point' : character);
  }
}

/** From the scanner, types `price` and opens its breakdown. */
export async function openBreakdown(price: string) {
  await pressButton('Enter manually');
  await pressKeys(price);
  await pressButton('See breakdown');
}

/** From the scanner, takes a photo once the camera is ready. */
export async function takePhoto() {
  await userEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
}

/** From the breakdown, saves the price and waits for the scanner. */
export async function saveBreakdown(label = '') {
  await userEvent.paste(await screen.findByLabelText('Label (optional)'), label);
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Prices' });
}

/** Finds a row of the breakdown, or the trip total, by its label and amount. */
export function findRow(name: string | RegExp) {
  return screen.findByRole('group', { name });
}
