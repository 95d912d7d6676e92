import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Page } from 'playwright-core';
import type { Language } from '../../src/domain/languages';
import { LANGUAGES } from '../../src/domain/languages';
import { createConversationEntries, createParkChoiceEntry } from '../fixtures/parks';
import { createPassEntry } from '../fixtures/purchases';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();
const ENTRIES = { ...createPassEntry(new Date(), 1), ...createParkChoiceEntry('magic-kingdom') };

function readStrings(language: Language, feature: string) {
  const filePath = path.join(__dirname, `../../src/i18n/locales/${language}/${feature}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Presses a button that asks a question, and returns the request and its `start` event. */
async function askByButton(page: Page, name: string) {
  const [response] = await Promise.all([
    page.waitForResponse(item => item.url().endsWith('/assistant')),
    page.getByRole('button', { name }).first().click(),
  ]);
  const [, startData = ''] = /^data: (.*)$/m.exec(await response.text()) ?? [];
  return { request: response.request(), start: JSON.parse(startData) };
}

/** Serves the app's next answer from a local server, whose response the test writes by hand. */
async function interceptAnswer(page: Page) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  await page.route('**/assistant', route => route.continue({ url }), { times: 1 });
  const requestEvent = once(server, 'request');
  await page.getByRole('button', { name: 'Shortest waits now' }).click();
  const response: ServerResponse = (await requestEvent)[1];
  response.on('close', () => server.close());
  return response.writeHead(200, {
    'Access-Control-Allow-Origin': '*',
    'Content-Type': 'text/event-stream',
  });
}

test('answers in Japanese about a 4-year-old, stamped in Orlando time on a phone set to Tokyo', async () => {
  const page = await openApp({
    entries: ENTRIES,
    settings: { language: 'ja' },
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
  });
  await page.getByRole('textbox').fill('4歳の子どもが乗れるアトラクションは？');
  await page.getByRole('button', { name: '送信' }).click();

  const { start } = await askByButton(page, 'AIの回答を許可');

  const expectedTime = new Date(start.waitsAsOf).toLocaleTimeString('en-GB', {
    timeZone: 'America/New_York',
    timeStyle: 'short',
  });
  await page.getByText(`${expectedTime} 時点`, { exact: true }).waitFor();
  await page
    .getByRole('button', { name: /身長制限なし.*\d+ 分/ })
    .first()
    .waitFor();
  expect(await page.getByText(/4歳.*。/).count()).toBe(1);
  expect(start.intent).toBe('rides_for_age');
});

test.each(LANGUAGES)('gives every quick prompt in %s its intent', async language => {
  const { prompts } = readStrings(language, 'assistant');
  const page = await openApp({
    entries: ENTRIES,
    settings: { language, partyAges: [1, 5], partyHeightsCm: [null, null] },
  });
  const expectedIntents = {
    [prompts.waits.text]: 'shortest_waits',
    [(prompts.age.text_one ?? prompts.age.text_other).replace('{{count}}', 1)]: 'rides_for_age',
    [prompts.age.text_other.replace('{{count}}', 5)]: 'rides_for_age',
    [prompts.dining.text]: 'dining',
    [prompts.indoor.text]: 'rain_or_heat',
    [prompts.next.text]: 'next_ride',
    [prompts.shows.text]: 'show_times',
  };

  const intents: Record<string, string> = {};
  for (const text of Object.keys(expectedIntents)) {
    intents[text] = (await askByButton(page, text)).start.intent;
  }

  expect(intents).toEqual(expectedIntents);
});

test.each(LANGUAGES)("gives the ride sheet's questions in %s their intents", async language => {
  const { ride } = readStrings(language, 'waits');
  const { input } = readStrings(language, 'assistant');
  const page = await openApp({ entries: ENTRIES, settings: { language, aiConsent: 'declined' } });

  const intents = [];
  for (const text of [
    ride.question.replace('{{name}}', 'Space Mountain'),
    ride.showQuestion.replace('{{name}}', 'Happily Ever After'),
  ]) {
    await page.getByRole('textbox').fill(text);
    intents.push((await askByButton(page, input.send)).start.intent);
  }

  expect(intents).toEqual(['ride_wait', 'show_times']);
});

test('shows text as it streams, with a character split between chunks intact', async () => {
  const page = await openApp({ entries: ENTRIES });
  const response = await interceptAnswer(page);
  const body = Buffer.from(
    'event: delta\ndata: {"text":"今の"}\n\nevent: delta\ndata: {"text":"待ち時間"}\n\nevent: done\ndata: {}\n\n',
  );
  const splitOffset = body.indexOf('待') + 1;

  response.write(body.subarray(0, splitOffset));
  await page.getByText('今の').waitFor();
  response.end(body.subarray(splitOffset));
  await page.getByRole('button', { name: 'Send' }).waitFor();

  expect(await page.getByText('今の').textContent()).toBe('今の待ち時間');
});

test('recovers with Retry from a reload in the middle of an answer', async () => {
  const page = await openApp({ entries: ENTRIES });
  (await interceptAnswer(page)).write('event: delta\ndata: {"text":"Start with"}\n\n');
  await page.getByText('Start with').waitFor();

  await page.reload();

  expect((await askByButton(page, 'Retry')).start.intent).toBe('shortest_waits');
});

test('disables the input once the server has counted 60 messages', async () => {
  const page = await openApp({ entries: ENTRIES });
  const { request } = await askByButton(page, 'Where to eat');
  for (let count = 1; count < 60; count += 1) {
    await page.request.fetch(request);
  }

  await page.getByRole('button', { name: 'Where to eat' }).click();

  await page.getByText('Daily limit reached').waitFor();
  expect(await page.getByRole('textbox').isEditable()).toBe(false);
});

test('delivers a report to the server', async () => {
  const page = await openApp({ entries: ENTRIES });
  await askByButton(page, 'Where to eat');
  await page.getByRole('button', { name: 'Report this answer' }).click();
  await page.getByLabel('Note (optional)').fill('It closed last week.');

  const [response] = await Promise.all([
    page.waitForResponse('**/assistant/reports'),
    page.getByRole('button', { name: 'Send report' }).click(),
  ]);

  expect(response.status()).toBe(204);
});

test('mounts few of 1,000 messages, and reads earlier ones on scrolling', async () => {
  const exchanges = Array.from(
    { length: 500 },
    (_, index) => [`Question ${index}`, { text: `Answer ${index}` }] as const,
  );
  const page = await openApp({ entries: { ...ENTRIES, ...createConversationEntries(exchanges) } });
  await page.getByText('Answer 499').hover();

  while ((await page.getByText('Question 440').count()) === 0) {
    await page.mouse.wheel(0, -400);
  }

  expect(await page.getByText(/^(Question|Answer) \d+$/).count()).toBeLessThan(60);
});
