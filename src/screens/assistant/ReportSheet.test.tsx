import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole } from '../../../test/renderApp';
import { openAssistant } from '../../../test/support/parks';
import { ApiError } from '../../api/ApiError';

const ANSWER = 'Start with Mad Tea Party.';

test('sends the answer and the reason, without the question', async () => {
  const { apis } = await openAssistant();
  await pressButton('Shortest waits now');
  await pressButton('Report this answer');

  await pressByRole('radio', 'Unsafe advice');
  await pressButton('Send report');

  expect(await screen.findByRole('button', { name: 'Reported' })).toBeOnTheScreen();
  expect(apis.assistant.reports).toEqual([
    {
      answer: ANSWER,
      reason: 'unsafe',
      comment: null,
      responder: 'builtin',
      language: 'en',
      parkId: 'magic-kingdom',
    },
  ]);
});

test('keeps the form open when sending fails', async () => {
  const { apis } = await openAssistant();
  await pressButton('Shortest waits now');
  await pressButton('Report this answer');
  apis.assistant.error = new ApiError('network');

  await pressButton('Send report');

  expect(await screen.findByText(/couldn’t reach Orlio/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
});
