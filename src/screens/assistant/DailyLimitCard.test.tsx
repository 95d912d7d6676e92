import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { pressButton, restartApp } from '../../../test/renderApp';
import { openAssistant } from '../../../test/support/parks';
import { ApiError } from '../../api/ApiError';

async function reachLimit() {
  const services = createTestServices();
  services.apis.assistant.error = new ApiError('daily_limit_reached', {
    resetsAt: '2027-03-17T04:00:00Z',
  });
  await openAssistant({ services });
  await pressButton('Shortest waits now');
  await screen.findByText('Daily limit reached');
  return services;
}

test('disables the input, also after a restart', async () => {
  await restartApp(await reachLimit());

  expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toBeDisabled();
});

test.each([
  ['2027-03-17T01:00:00Z', false],
  ['2027-03-17T04:00:00Z', true],
])('ends at midnight in Orlando: at %s, editable is %s', async (time, expectedEditable) => {
  const { clock } = await reachLimit();

  act(() => clock.setNow(new Date(time)));

  expect(screen.getByLabelText('Your question')).toHaveProp('editable', expectedEditable);
});

test.each([
  [2, '2 messages left today'],
  [0, 'Daily limit reached'],
])('with %i messages left, shows "%s"', async (remainingCount, expectedText) => {
  const { apis } = await openAssistant();
  apis.assistant.remainingMessageCount = remainingCount;

  await pressButton('Shortest waits now');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
