import { createTestServices } from '../../../test/createTestServices';
import { ApiError } from '../../api/ApiError';
import { openSession } from '../../context/session';
import { createConversationStore } from '../../storage/conversationStore';
import { createAssistantStore } from './assistantStore';

const CONTEXT = { parkId: 'epcot' as const, remainingStops: [] };

async function openStores() {
  const services = createTestServices();
  const session = await openSession(services);
  const store = session.getResource(createAssistantStore);
  const conversationStore = session.getResource(createConversationStore);
  await jest.advanceTimersByTimeAsync(0);
  return {
    api: services.apis.assistant,
    store,
    getLastMessage: () => conversationStore.getState().messages.at(-1),
    askQuestion: async (text: string) => {
      store.getState().askQuestion({ text, isQuickPrompt: false }, CONTEXT);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('fails an answer that is still streaming 30 seconds after sending', async () => {
  const { api, askQuestion, getLastMessage } = await openStores();
  api.isPaused = true;
  await askQuestion('Where can we eat?');

  await jest.advanceTimersByTimeAsync(29_999);
  api.streams[0]!.sendText('Try');
  await jest.advanceTimersByTimeAsync(1);

  expect(getLastMessage()).toMatchObject({ status: 'failed', errorCode: 'timeout', text: 'Try' });
  expect(api.streams[0]!.signal.aborted).toBe(true);
});

test('does not time out an answer with the timer of an earlier one', async () => {
  const { api, askQuestion, store } = await openStores();
  await askQuestion('First');
  await jest.advanceTimersByTimeAsync(20_000);
  api.isPaused = true;

  await askQuestion('Second');
  await jest.advanceTimersByTimeAsync(20_000);

  expect(store.getState().activeAnswer?.status).toBe('sending');
});

test('sends one of two questions that are asked at once', async () => {
  const { api, askQuestion } = await openStores();

  await Promise.all([askQuestion('First'), askQuestion('Second')]);

  expect(api.requests.map(request => request.question)).toEqual(['First']);
});

test('sends the last three answered exchanges as the history', async () => {
  const { api, askQuestion } = await openStores();
  for (const text of ['1', '2', '3', 'failed', '4']) {
    api.error = text === 'failed' ? new ApiError('network') : null;
    await askQuestion(text);
  }

  await askQuestion('5');

  const answer = 'Start with Mad Tea Party.';
  expect(api.requests.at(-1)?.history.map(turn => turn.text)).toEqual([
    '2',
    answer,
    '3',
    answer,
    '4',
    answer,
  ]);
});

test('leaves the last message of the day available when its answer fails', async () => {
  const { api, askQuestion, store } = await openStores();
  Object.assign(api, { isPaused: true, remainingMessageCount: 0 });
  await askQuestion('Hello');

  api.streams[0]!.sendStart();
  api.streams[0]!.fail('model_failed');
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().dailyLimit).toBeNull();
});

test('dates the daily limit by the reset time of the server', async () => {
  const { api, askQuestion, store } = await openStores();
  api.error = new ApiError('daily_limit_reached', { resetsAt: '2027-03-16T04:00:00Z' });

  await askQuestion('Hello');

  expect(store.getState().dailyLimit).toEqual({ parkDate: '2027-03-15', remainingCount: 0 });
});
