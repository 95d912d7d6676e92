import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, renderApp } from '../../test/renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function openPriceEntry() {
  const services = await renderApp({ tab: 'Prices' });
  await pressButton('Enter manually');
  await screen.findByRole('button', { name: '2' });
  announce.mockClear();
  return services;
}

test('speaks a result that changes', async () => {
  await openPriceEntry();

  await pressButton('2');

  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^You pay /));
});

test('does not speak for a covered screen', async () => {
  const { onlineState } = await openPriceEntry();
  await pressButton('2');
  await pressButton(/breakdown/i);
  announce.mockClear();

  await act(async () => onlineState.setValue(false));

  expect(announce).not.toHaveBeenCalled();
});
