import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { createConversationEntries, FAMILY } from '../../../test/fixtures/parks';
import { pressButton, pressByRole, restartApp } from '../../../test/renderApp';
import { openAssistant, sendQuestion, typeQuestion } from '../../../test/support/parks';
import { ApiError } from '../../api/ApiError';
import * as bubbles from './Bubbles';

const ANSWER = 'Start with Mad Tea Party.';
const CONSENTED = { settings: { aiConsent: 'granted' as const } };

/** Sends a quick prompt whose answer the test streams by hand. */
async function startPausedAnswer(options?: Parameters<typeof openAssistant>[0]) {
  const services = await openAssistant(options);
  services.apis.assistant.isPaused = true;
  await pressButton('Shortest waits now');
  const stream = services.apis.assistant.streams[0]!;
  act(stream.sendStart);
  return { services, stream };
}

afterEach(() => jest.restoreAllMocks());

describe('asking', () => {
  it('sends a quick prompt with the park and the party, and without the model', async () => {
    const { apis } = await openAssistant({ settings: { ...FAMILY, aiConsent: 'granted' } });

    await pressButton('Rides for age 5');

    expect(apis.assistant.requests).toEqual([
      {
        parkId: 'magic-kingdom',
        language: 'en',
        partyAges: [38, 36, 9, 5],
        partyHeightsCm: [null, null, 132, 108],
        question: 'Rides for age 5',
        history: [],
        remainingStops: [],
        isModelAllowed: false,
      },
    ]);
  });

  it('sends the remaining stops of the plan', async () => {
    const { apis } = await openAssistant();
    await pressButton('Shortest waits now');
    await pressButton(/^Mad Tea Party/);
    await pressButton('Add to plan');
    await pressButton(/^Add to Tuesday/);
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Add to Tuesday/ })).toBeNull(),
    );

    await pressButton('What should we do next?');

    expect(apis.assistant.requests[1]?.remainingStops).toEqual([
      { title: 'Mad Tea Party', attractionId: 'magic-kingdom--mad-tea-party', time: null },
    ]);
  });

  it('sends nothing for a blank question', async () => {
    const { apis } = await openAssistant(CONSENTED);

    await sendQuestion(' \n ');

    expect(apis.assistant.requests).toEqual([]);
  });

  it('refuses 2,001 characters and says why', async () => {
    const { apis } = await openAssistant(CONSENTED);

    await sendQuestion('あ'.repeat(2001));

    expect(
      screen.getByText('That’s 2,001 characters. Shorten it to 2,000 or fewer.'),
    ).toBeOnTheScreen();
    expect(apis.assistant.requests).toEqual([]);
  });

  it('counts an emoji as one character', async () => {
    const { apis } = await openAssistant(CONSENTED);

    await sendQuestion('🎢'.repeat(2000));

    expect(apis.assistant.requests).toHaveLength(1);
  });

  it('leaves the input uncontrolled and unlimited, for Japanese composition', async () => {
    await openAssistant();

    typeQuestion('まちじかん');

    const { value, maxLength, defaultValue } = screen.getByLabelText('Your question').props;
    expect({ value, maxLength, defaultValue }).toEqual({ defaultValue: '' });
  });

  it('sends once on a double tap', async () => {
    const { apis } = await openAssistant(CONSENTED);

    await sendQuestion('Where is first aid?');
    await pressButton('Send');

    expect(apis.assistant.requests).toHaveLength(1);
  });

  it('keeps the draft while another segment is open', async () => {
    await openAssistant();
    typeQuestion('Is it going to');

    await pressByRole('tab', 'Waits');
    await pressByRole('tab', 'Assistant');

    expect(screen.getByDisplayValue('Is it going to')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  it.each([
    ['Allow AI answers', true],
    ['Built-in answers only', false],
  ])('applies "%s" to the first and to later questions', async (choice, expectedFlag) => {
    const services = await openAssistant();
    await sendQuestion('First');
    await pressButton(choice);

    await restartApp(services);
    await screen.findByText('First');
    await sendQuestion('Second');

    const flags = services.apis.assistant.requests.map(request => request.isModelAllowed);
    expect(flags).toEqual([expectedFlag, expectedFlag]);
  });

  it('sends nothing when the sheet is closed without a choice', async () => {
    const { apis } = await openAssistant();
    await sendQuestion('First');

    await pressButton('Close');

    expect(apis.assistant.requests).toEqual([]);
  });
});

describe('answers', () => {
  it('shows the text as it arrives', async () => {
    const { stream } = await startPausedAnswer();

    act(() => stream.sendText('Start '));
    act(() => stream.sendText('with'));

    expect(screen.getByText(/^Start with/)).toBeOnTheScreen();
  });

  it('re-renders only the streaming message for a token', async () => {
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

  it('labels a built-in answer from sample data', async () => {
    const { apis } = await openAssistant();
    apis.assistant.source = { isSample: true };

    await pressButton('Shortest waits now');

    expect(await screen.findByText('Built-in')).toBeOnTheScreen();
    expect(screen.getByText('Sample data')).toBeOnTheScreen();
  });

  it('shows no stamp when the waits are unavailable', async () => {
    const { apis } = await openAssistant();
    apis.assistant.source = { waitsAsOf: null, areWaitsUnavailable: true };

    await pressButton('Shortest waits now');

    expect(await screen.findByText('Live waits unavailable')).toBeOnTheScreen();
    expect(screen.queryByText(/as of/)).toBeNull();
  });

  it('adds the date to the stamp on the next day', async () => {
    const { clock } = await openAssistant();
    await pressButton('Shortest waits now');

    act(() => clock.setNow(new Date('2027-03-17T14:00:00Z')));

    expect(await screen.findByText('as of Mar 16, 14:06')).toBeOnTheScreen();
  });

  it('links the credit of the feed', async () => {
    const { apis, device } = await openAssistant();
    apis.assistant.source = { attribution: { text: 'By Example', url: 'https://waits.example' } };
    await pressButton('Shortest waits now');

    await pressByRole('link', 'By Example');

    expect(device.openedUrls).toEqual(['https://waits.example']);
  });

  it('keeps the partial text and closes the stream on Stop', async () => {
    const { stream } = await startPausedAnswer();
    act(() => stream.sendText('Start with'));

    await pressButton('Stop');

    expect(await screen.findByText('Start with')).toBeOnTheScreen();
    expect(stream.signal.aborted).toBe(true);
  });

  it('keeps the thread after a restart', async () => {
    const services = await openAssistant();
    await pressButton('Shortest waits now');

    await restartApp(services);

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  });

  it('deletes the thread for a new conversation', async () => {
    const services = await openAssistant();
    await pressButton('Shortest waits now');

    await pressButton('New conversation');
    await pressButton('Delete and start over');
    await restartApp(services);

    expect(await screen.findByText('Try asking')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('replaces a failed answer on Retry, without repeating the question', async () => {
    const { apis } = await openAssistant(CONSENTED);
    apis.assistant.error = new ApiError('timeout');
    await sendQuestion('Where is first aid?');
    apis.assistant.error = null;

    await pressButton('Retry');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getAllByText('Where is first aid?')).toHaveLength(1);
    expect(screen.queryByText('No answer arrived')).toBeNull();
  });

  it('reopens an answer as failed when the app was killed while it streamed', async () => {
    const { services, stream } = await startPausedAnswer();
    act(() => stream.sendText('Start'));

    await restartApp(services);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('disables the input while offline', async () => {
    const { onlineState } = await openAssistant();

    act(() => onlineState.setValue(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toBeDisabled();
  });

  it('treats a rate limit as retryable', async () => {
    const { apis } = await openAssistant();
    apis.assistant.error = new ApiError('rate_limited');

    await pressButton('Shortest waits now');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.queryByText('Daily limit reached')).toBeNull();
  });
});

describe('daily limit', () => {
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

  it('disables the input, also after a restart', async () => {
    await restartApp(await reachLimit());

    expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toBeDisabled();
  });

  it.each([
    ['2027-03-17T01:00:00Z', false],
    ['2027-03-17T04:00:00Z', true],
  ])('ends at midnight in Orlando: at %s, editable is %s', async (time, expectedEditable) => {
    const { clock } = await reachLimit();

    act(() => clock.setNow(new Date(time)));

    expect(screen.getByLabelText('Your question')).toHaveProp('editable', expectedEditable);
  });

  it.each([
    [2, '2 messages left today'],
    [0, 'Daily limit reached'],
  ])('with %i messages left, shows "%s"', async (remainingCount, expectedText) => {
    const { apis } = await openAssistant();
    apis.assistant.remainingMessageCount = remainingCount;

    await pressButton('Shortest waits now');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('reports', () => {
  it('sends the answer and the reason, without the question', async () => {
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

  it('keeps the form open when sending fails', async () => {
    const { apis } = await openAssistant();
    await pressButton('Shortest waits now');
    await pressButton('Report this answer');
    apis.assistant.error = new ApiError('network');

    await pressButton('Send report');

    expect(await screen.findByText(/couldn’t reach Orlio/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
  });
});
