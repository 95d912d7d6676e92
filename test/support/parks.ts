import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Settings } from '../../src/domain/settings';
import type { TestServices } from '../createTestServices';
import { TEST_NOW } from '../createTestServices';
import { createParkChoiceEntry } from '../fixtures/parks';
import { createPassEntry } from '../fixtures/purchases';
import { pressButton, pressByRole, renderApp } from '../renderApp';
import type { StorageEntries } from '../storageEntries';

interface ParksOptions {
  services?: TestServices;
  settings?: Partial<Settings>;
  entries?: StorageEntries;
}

/** Launches the app with an active pass, and Magic Kingdom chosen by hand. */
export async function openAssistant({ entries, ...options }: ParksOptions = {}) {
  const services = await renderApp({
    ...options,
    entries: {
      ...createPassEntry(TEST_NOW),
      ...createParkChoiceEntry('magic-kingdom'),
      ...entries,
    },
  });
  await screen.findByLabelText('Your question');
  return services;
}

export async function openWaits(options?: ParksOptions) {
  const services = await openAssistant(options);
  await pressByRole('tab', 'Waits');
  return services;
}

export function typeQuestion(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
}

export async function sendQuestion(text: string) {
  typeQuestion(text);
  await pressButton('Send');
}

/** Sends a quick prompt whose answer the test streams by hand. */
export async function startPausedAnswer(options?: ParksOptions) {
  const services = await openAssistant(options);
  services.apis.assistant.isPaused = true;
  await pressButton('Shortest waits now');
  const stream = services.apis.assistant.streams[0]!;
  act(stream.sendStart);
  return { services, stream };
}
