import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import type { Settings } from '../src/domain/settings';
import type { TestServices } from './createTestServices';
import { createTestServices } from './createTestServices';
import type { StorageEntries } from './storageEntries';
import { createSettingsEntry } from './storageEntries';

interface RenderOptions {
  services?: TestServices;
  /** Overrides of an onboarded user's settings. Null stores none, as on a fresh install. */
  settings?: Partial<Settings> | null;
  entries?: StorageEntries;
  /** The label of the tab to open. */
  tab?: string;
}

/** Presses the element with this role and accessible name, once it is on screen. */
export async function pressByRole(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** Launches the whole app on fakes. */
export async function renderApp({
  services = createTestServices(),
  settings = {},
  entries,
  tab,
}: RenderOptions = {}) {
  const initialEntries = { ...(settings && createSettingsEntry(settings)), ...entries };
  Object.entries(initialEntries).forEach(([key, text]) => services.storage.entries.set(key, text));
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  if (tab) {
    await pressByRole('tab', tab);
  }
  return services;
}

/** Quits the app and launches it again on the same storage. */
export async function restartApp(services: TestServices, tab?: string) {
  // Lets queued writes reach the storage.
  await act(async () => {});
  screen.unmount();
  await renderApp({ services, settings: null, tab });
}
