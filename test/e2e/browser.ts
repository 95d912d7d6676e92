import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { chromium } from 'playwright-core';
import type { PreviewServices } from '../../dev/preview/previewServices';
import type { Settings } from '../../src/domain/settings';
import type { StorageEntries } from '../storageEntries';
import { createSettingsEntry } from '../storageEntries';

const SHORT_PHONE_HEIGHT = 700;

export interface LaunchOptions {
  /** Overrides of an onboarded user's settings. Null stores none, as on a fresh install. */
  settings?: Partial<Settings> | null;
  /** Stored before the first launch, and not again after a reload. */
  entries?: StorageEntries;
  /** Runs in the page before each launch, so it cannot use variables from outside itself. */
  arrangeServices?: (services: PreviewServices) => void;
  /** Runs before the page loads, to intercept requests with `page.route`. */
  arrangePage?: (page: Page) => Promise<unknown>;
  viewport?: { width: number; height: number };
  locale?: string;
  timezoneId?: string;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
}

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Opens the preview in a new browser profile, on a phone in Orlando. */
export async function launchApp(browser: Browser, appUrl: string, options: LaunchOptions = {}) {
  const { settings = {}, entries, arrangeServices, arrangePage, ...contextOptions } = options;
  const { viewport = { width: 390, height: 844 } } = options;
  const page = await browser.newPage({
    locale: 'en-US',
    timezoneId: 'America/New_York',
    ...contextOptions,
    viewport,
  });
  page.setDefaultTimeout(20_000);
  page.on('pageerror', error => console.error(`Uncaught error in the page: ${error.stack}`));

  const initialEntries = { ...(settings && createSettingsEntry(settings)), ...entries };
  await page.addInitScript(`window.prepareOrlioPreview = async services => {
    if (!sessionStorage.isSeeded) {
      sessionStorage.isSeeded = true;
      await services.storage.setMany(${JSON.stringify(initialEntries)});
    }
    (${arrangeServices ?? '() => {}'})(services);
  }`);
  await arrangePage?.(page);
  await page.goto(`${appUrl}&insets=${viewport.height < SHORT_PHONE_HEIGHT ? '20,0' : '47,28'}`);
  await page.getByRole('heading').first().waitFor();
  return page;
}
