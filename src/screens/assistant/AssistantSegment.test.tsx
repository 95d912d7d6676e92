import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAMILY } from '../../../test/fixtures/parks';
import { pressButton, pressByRole, restartApp } from '../../../test/renderApp';
import { openAssistant, sendQuestion, typeQuestion } from '../../../test/support/parks';

const CONSENTED = { settings: { aiConsent: 'granted' as const } };

describe('asking', () => {
  test('sends a quick prompt with the park and the party, and without the model', async () => {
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

  test('sends the remaining stops of the plan', async () => {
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

  test('sends nothing for a blank question', async () => {
    const { apis } = await openAssistant(CONSENTED);

    await sendQuestion(' \n ');

    expect(apis.assistant.requests).toEqual([]);
  });

  test('refuses 2,001 characters and says why', async () => {
    const { apis } = await openAssistant(CONSENTED);

    await sendQuestion('あ'.repeat(2001));

    expect(
      screen.getByText('That’s 2,001 characters. Shorten it to 2,000 or fewer.'),
    ).toBeOnTheScreen();
    expect(apis.assistant.requests).toEqual([]);
  });

  test('counts an emoji as one character', async () => {
    const { apis } = await openAssistant(CONSENTED);

    await sendQuestion('🎢'.repeat(2000));

    expect(apis.assistant.requests).toHaveLength(1);
  });

  test('leaves the input uncontrolled and unlimited, for Japanese composition', async () => {
    await openAssistant();

    typeQuestion('まちじかん');

    const { value, maxLength, defaultValue } = screen.getByLabelText('Your question').props;
    expect({ value, maxLength, defaultValue }).toEqual({ defaultValue: '' });
  });

  test('sends once on a double tap', async () => {
    const { apis } = await openAssistant(CONSENTED);

    typeQuestion('Where is first aid?');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(apis.assistant.requests).toHaveLength(1);
  });

  test('disables the input while offline', async () => {
    const { onlineState } = await openAssistant();

    act(() => onlineState.setValue(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toBeDisabled();
  });

  test('keeps the draft while another segment is open', async () => {
    await openAssistant();
    typeQuestion('Is it going to');

    await pressByRole('tab', 'Waits');
    await pressByRole('tab', 'Assistant');

    expect(screen.getByDisplayValue('Is it going to')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  test.each([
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

  test('sends nothing when the sheet is closed without a choice', async () => {
    const { apis } = await openAssistant();
    await sendQuestion('First');

    await pressButton('Close');

    expect(apis.assistant.requests).toEqual([]);
  });
});
