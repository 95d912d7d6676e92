import type { Browser } from 'playwright-core';
import type { LaunchOptions } from './browser';
import { launchApp, launchBrowser } from './browser';

/** Gives the calling test file a browser, and returns a function that opens the app in it. */
export function setUpBrowser() {
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(() => Promise.all(browser.contexts().map(context => context.close())));
  afterAll(() => browser.close());
  return (options?: LaunchOptions) => launchApp(browser, process.env.E2E_APP_URL!, options);
}
