import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button of the Pass screen, and lets the features that it unlocks read their records. */
export async function pressStoreButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
