import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_NOW } from '../createTestServices';
import { createPassEntry } from '../fixtures/purchases';
import { pressButton, renderApp } from '../renderApp';

test('replies in Japanese about rides for a 4-year-old, with a stamp on the waits', async () => {
  const question = '4歳の子どもが乗れるアトラクションは？';
  const { apis } = await renderApp({
    settings: { language: 'ja', aiConsent: 'granted' },
    entries: createPassEntry(TEST_NOW),
  });

  fireEvent.changeText(await screen.findByLabelText('質問'), question);
  await pressButton('送信');

  expect(await screen.findByText('まずは Mad Tea Party がおすすめです。')).toBeOnTheScreen();
  expect(screen.getByText('10 分')).toBeOnTheScreen();
  expect(screen.getByText('14:06 時点')).toBeOnTheScreen();
  expect(apis.assistant.requests).toMatchObject([{ language: 'ja', question }]);
});
