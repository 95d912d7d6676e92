import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { LaunchOptions } from '../e2e/browser';

export interface SceneContext {
  page: Page;
  /** Translates into the language being captured. */
  t: TFunction;
  /** Presses the last visible element with this role whose name contains `name`. */
  press: (role: Parameters<Page['getByRole']>[0], name: string | RegExp) => Promise<void>;
}

/** One screen in one state. A file in `scenes/` exports a list of these as `scenes`. */
export interface Scene extends Pick<
  LaunchOptions,
  'settings' | 'entries' | 'arrangeServices' | 'arrangePage'
> {
  name: string;
  /** Drives the launched app into the state, and resolves when it is on screen. */
  open?: (context: SceneContext) => Promise<unknown>;
}
