import type { Page } from 'playwright-core';
import { LANGUAGES } from '../../src/domain/languages';
import { createParkChoiceEntry } from '../fixtures/parks';
import { createPassEntry } from '../fixtures/purchases';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();
const ENTRIES = { ...createPassEntry(new Date()), ...createParkChoiceEntry('magic-kingdom') };

/** Lists in `earlyRequests` the requests that start while the page has no heading. */
function recordEarlyRequests(page: Page) {
  return page.addInitScript(() => {
    const earlyRequests: string[] = [];
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method: string, url: string | URL) {
      if (!document.querySelector('[role=heading]')) {
        earlyRequests.push(String(url));
      }
      open.call(this, method, url, true);
    };
    Object.assign(window, { earlyRequests });
  });
}

test.each([
  ['a new user', { settings: null }],
  ['a pass holder', { entries: ENTRIES }],
])('the first screen of %s comes before any request', async (_user, options) => {
  const page = await openApp({ ...options, arrangePage: recordEarlyRequests });

  expect(await page.evaluate('earlyRequests')).toEqual([]);
});

test('launch loads only the active language', async () => {
  const page = await openApp({ settings: { language: 'de' } });

  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.name),
  );

  // The build names each language's chunk after its locale directory.
  expect(LANGUAGES.filter(language => urls.some(url => url.includes(`/${language}-`)))).toEqual([
    'de',
  ]);
});
