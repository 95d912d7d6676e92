import { act, screen } from '@testing-library/react-native';
import { createConversationEntries } from '../../../test/fixtures/parks';
import { pressButton, pressByRole, restartApp } from '../../../test/renderApp';
import { openAssistant, sendQuestion, startPausedAnswer } from '../../../test/support/parks';
import { ApiError } from '../../api/ApiError';
import * as bubbles from './Bubbles';

const ANSWER = 'Start with Mad Tea Party.';

afterEach(() => jest.restoreAllMocks());

describe('answers', () => {
  test('shows the text as it arrives', async () => {
    const { stream } = await startPausedAnswer();

    act(() => stream.sendText('Start '));
    act(() => stream.sendText('with'));

    expect(screen.getByText(/^Start with/)).toBeOnTheScreen();
  });

  test('re-renders only the streaming message for a token', async () => {
    const questionRender = jest.spyOn(bubbles, 'QuestionBubble');
    const answerRender = jest.spyOn(bubbles, 'AnswerBubble');
    const entries = createConversationEntries(Array(500).fill(['Question', { text: 'Answer' }]));
    const { stream } = await startPausedAnswer({ entries });
    act(() => stream.sendText('Start '));
    jest.clearAllMocks();

    act(() => stream.sendText('with'));

    expect(questionRender).toHaveBeenCalledTimes(0);
    expect(answerRender).toHaveBeenCalledTimes(1);
  });

  test('labels a built-in answer from sample data', async () => {
    const { apis } = await openAssistant();
    apis.assistant.source = { isSample: true };

    await pressButton('Shortest waits now');

    expect(await screen.findByText('Built-in')).toBeOnTheScreen();
    expect(screen.getByText('Sample data')).toBeOnTheScreen();
  });

  test('shows no stamp when the waits are unavailable', async () => {
    const { apis } = await openAssistant();
    apis.assistant.source = { waitsAsOf: null, areWaitsUnavailable: true };

    await pressButton('Shortest waits now');

    expect(await screen.findByText('Live waits unavailable')).toBeOnTheScreen();
    expect(screen.queryByText(/as of/)).toBeNull();
  });

  test('adds the date to the stamp on the next day', async () => {
    const { clock } = await openAssistant();
    await pressButton('Shortest waits now');

    act(() => clock.setNow(new Date('2027-03-17T14:00:00Z')));

    expect(await screen.findByText('as of Mar 16, 14:06')).toBeOnTheScreen();
  });

  test('links the credit of the feed', async () => {
    const { apis, device } = await openAssistant();
    apis.assistant.source = { attribution: { text: 'By Example', url: 'https://waits.example' } };
    await pressButton('Shortest waits now');

    await pressByRole('link', 'By Example');

    expect(device.openedUrls).toEqual(['https://waits.example']);
  });

  test('keeps the partial text and closes the stream on Stop', async () => {
    const { stream } = await startPausedAnswer();
    act(() => stream.sendText('Start with'));

    await pressButton('Stop');

    expect(await screen.findByText('Start with')).toBeOnTheScreen();
    expect(stream.signal.aborted).toBe(true);
  });

  test('keeps the thread after a restart', async () => {
    const services = await openAssistant();
    await pressButton('Shortest waits now');

    await restartApp(services);

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  });

  test('deletes the thread for a new conversation', async () => {
    const services = await openAssistant();
    await pressButton('Shortest waits now');

    await pressButton('New conversation');
    await pressButton('Delete and start over');
    await restartApp(services);

    expect(await screen.findByText('Try asking')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('replaces a failed answer on Retry, without repeating the question', async () => {
    const { apis } = await openAssistant({ settings: { aiConsent: 'granted' } });
    apis.assistant.error = new ApiError('timeout');
    await sendQuestion('Where is first aid?');
    apis.assistant.error = null;

    await pressButton('Retry');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getAllByText('Where is first aid?')).toHaveLength(1);
    expect(screen.queryByText('No answer arrived')).toBeNull();
  });

  test('reopens an answer as failed when the app was killed while it streamed', async () => {
    const { services, stream } = await startPausedAnswer();
    act(() => stream.sendText('Start'));

    await restartApp(services);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('treats a rate limit as retryable', async () => {
    const { apis } = await openAssistant();
    apis.assistant.error = new ApiError('rate_limited');

    await pressButton('Shortest waits now');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.queryByText('Daily limit reached')).toBeNull();
  });
});
