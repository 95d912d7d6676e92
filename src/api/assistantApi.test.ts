import fc from 'fast-check';
import { FakeXmlHttpRequest } from '../../test/support/FakeXmlHttpRequest';
import type { AnswerEvent, AssistantRequest } from './assistantApi';
import { createHttpAssistantApi } from './assistantApi';
import { createHttpClient } from './httpClient';

const REQUEST: AssistantRequest = {
  parkId: 'epcot',
  language: 'ja',
  partyAges: [4],
  partyHeightsCm: [null],
  question: '待ち時間は？',
  history: [],
  remainingStops: [],
  isModelAllowed: false,
};

const SOURCE = {
  responder: 'builtin',
  waitsAsOf: '2027-03-16T18:05:00Z',
  areWaitsUnavailable: false,
  attribution: null,
  isSample: false,
};

function encodeEvent(name: string, data: unknown, lineEnd = '\n') {
  return `event: ${name}${lineEnd}data: ${JSON.stringify(data)}${lineEnd}${lineEnd}`;
}

function encodeAnswer(texts: string[], lineEnd = '\n') {
  const events = texts.map(text => encodeEvent('delta', { text }, lineEnd));
  return Buffer.from([...events, encodeEvent('done', {}, lineEnd)].join(`: ping${lineEnd}`));
}

function startAnswer() {
  const sessionController = new AbortController();
  const requestController = new AbortController();
  const session = { installId: 'install-1', signal: sessionController.signal };
  const events: AnswerEvent[] = [];
  const completion = createHttpAssistantApi(
    createHttpClient('https://api.example/', session),
  ).streamAnswer(REQUEST, event => events.push(event), requestController.signal);
  const request = FakeXmlHttpRequest.latest;
  return { completion, events, request, requestController, sessionController };
}

/** Delivers `body` in chunks that end at `splitOffsets`, and returns the texts of its deltas. */
async function readTexts(body: Uint8Array, splitOffsets: number[]) {
  const { completion, events, request } = startAnswer();
  const offsets = [0, ...splitOffsets, body.length].sort((a, b) => a - b);
  offsets.slice(1).forEach((end, index) => request.receive(body.subarray(offsets[index], end)));
  request.finish();
  await completion;
  return events.map(event => event.type === 'delta' && event.text);
}

beforeAll(() => Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest }));

test('posts the question as JSON with the install id', () => {
  const { request } = startAnswer();

  expect(request.url).toBe('https://api.example/assistant');
  expect(request.headers['X-Install-Id']).toBe('install-1');
  expect(JSON.parse(request.body!)).toEqual(REQUEST);
});

test('delivers each event before the body ends', () => {
  const { events, request } = startAnswer();

  request.receive(encodeEvent('start', { ...SOURCE, intent: 'dining', remainingMessageCount: 7 }));
  request.receive(encodeEvent('delta', { text: 'まず' }));

  expect(events).toEqual([
    { type: 'start', source: SOURCE, remainingMessageCount: 7 },
    { type: 'delta', text: 'まず' },
  ]);
});

test('keeps 待 intact at every split point', async () => {
  const body = encodeAnswer(['待ち時間']);

  for (let offset = 0; offset <= body.length; offset += 1) {
    expect(await readTexts(body, [offset])).toEqual(['待ち時間']);
  }
});

test('reads any texts unchanged, under any chunking and line ending', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\n\n', 'event: done\ndata: {}\n\n', '\r', ' ', '\u2028', '🎢'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(text),
      fc.array(fc.nat(), { maxLength: 40 }),
      fc.constantFrom('\n', '\r\n'),
      async (texts, numbers, lineEnd) => {
        const body = encodeAnswer(texts, lineEnd);
        const splitOffsets = numbers.map(number => number % body.length);

        expect(await readTexts(body, splitOffsets)).toEqual(texts);
      },
    ),
    { seed: 20270316, numRuns: 300 },
  );
});

test('never reports a truncated body as complete', async () => {
  const body = encodeAnswer(['Start with ', 'Soarin’.']);

  for (let length = 0; length < body.length; length += 1) {
    await expect(readTexts(body.subarray(0, length), [])).rejects.toHaveProperty('code');
  }
});

test('ignores an event that a later server adds', async () => {
  const body = Buffer.concat([Buffer.from(encodeEvent('map', {})), encodeAnswer(['Hello'])]);

  expect(await readTexts(body, [])).toEqual(['Hello']);
});

test.each([
  ['an error event', 200, encodeEvent('error', { code: 'model_failed' }), 'model_failed'],
  ['a malformed event', 200, 'event: delta\ndata: {"text":\n\n', 'invalid_response'],
  ['a Wi-Fi sign-in page', 200, '<html>\n\nSign in</html>', 'invalid_response'],
  ['a proxy error page', 502, '<html>Bad gateway</html>', 'invalid_response'],
  ['the daily limit', 429, '{"code":"daily_limit_reached"}', 'daily_limit_reached'],
  ['the rate limit', 429, '{"code":"rate_limited"}', 'rate_limited'],
])('rejects on %s', async (_, status, body, code) => {
  const { completion, request } = startAnswer();

  request.receive(body, status);
  request.finish();

  await expect(completion).rejects.toMatchObject({ code });
});

test('rejects when the connection drops', async () => {
  const { completion, request } = startAnswer();

  request.onerror!();

  await expect(completion).rejects.toMatchObject({ code: 'network' });
});

test.each(['requestController', 'sessionController'] as const)(
  'closes the connection when the %s aborts',
  async controllerName => {
    const answer = startAnswer();

    answer[controllerName].abort();

    await expect(answer.completion).rejects.toMatchObject({ code: 'cancelled' });
    expect(answer.request.isAborted).toBe(true);
  },
);
