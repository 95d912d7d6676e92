import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { pressButton, renderApp } from '../../../test/renderApp';

/** Closes the language sheet after iOS has presented it, and opens the card fee sheet. */
async function switchSheets() {
  await renderApp({ tab: 'Settings' });
  await pressButton(/^Language/);
  const languageModal = screen.UNSAFE_getByType(Modal);
  fireEvent(languageModal, 'show');
  await pressButton('Close');
  await pressButton(/^Card fee/);
  await waitFor(() => expect(languageModal.props.visible).toBe(false));
  return languageModal;
}

test('presents no sheet while iOS is dismissing another', async () => {
  await switchSheets();

  expect(screen.queryByRole('heading', { name: 'Card fee' })).not.toBeOnTheScreen();
});

test('presents the next sheet once iOS has dismissed the previous one', async () => {
  const languageModal = await switchSheets();

  fireEvent(languageModal, 'dismiss');

  expect(await screen.findByRole('heading', { name: 'Card fee' })).toBeOnTheScreen();
});

test('dismisses the keyboard of the screen that it covers', async () => {
  await renderApp({ tab: 'Settings' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton(/^Language/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
