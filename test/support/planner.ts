import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { Settings } from '../../src/domain/settings';
import type { TripDay } from '../../src/domain/trip';
import type { TestServices } from '../createTestServices';
import { TEST_NOW } from '../createTestServices';
import { createParkChoiceEntry } from '../fixtures/parks';
import { createPassEntry } from '../fixtures/purchases';
import { createTripEntries } from '../fixtures/trips';
import { pressButton, pressByRole, renderApp } from '../renderApp';

interface PlannerOptions {
  services?: TestServices;
  settings?: Partial<Settings>;
  passAgeInDays?: number;
}

/** Launches the app with an active pass and `days`, on the Planner segment. */
export async function openPlanner(days: TripDay[], options: PlannerOptions = {}) {
  const { passAgeInDays, ...launchOptions } = options;
  const entries = { ...createPassEntry(TEST_NOW, passAgeInDays), ...createTripEntries(days) };
  const services = await renderApp({ ...launchOptions, entries });
  await pressByRole('tab', 'Planner');
  await screen.findByRole('button', { name: 'Plan across parks' });
  return services;
}

/** Launches the app on the screen of `day`, the only one of the trip. */
export async function openDay(day: TripDay, options: PlannerOptions = {}) {
  const services = await openPlanner([day], options);
  await userEvent.press(screen.getByHintText(/March/));
  await screen.findByRole('button', { name: 'Day options' });
  return services;
}

/** Launches the app with an active pass and `days`, on the ride sheet of Space Mountain. */
export async function openRideSheet(days: TripDay[], options: PlannerOptions = {}) {
  const entries = {
    ...createPassEntry(TEST_NOW),
    ...createParkChoiceEntry('magic-kingdom'),
    ...createTripEntries(days),
  };
  await renderApp({ ...options, entries });
  await pressByRole('tab', 'Waits');
  await pressButton(/Space Mountain/);
}

/** Returns the names of the visible days or stops, from top to bottom. */
export function listRowNames() {
  return screen
    .queryAllByRole('button', { name: /^Reorder / })
    .map(handle => handle.props.accessibilityLabel ?? handle.props['aria-label'])
    .map(label => label.replace('Reorder ', ''));
}

/** Moves a day or a stop with the screen reader's action. */
export function moveRow(name: string, actionName: 'moveUp' | 'moveDown') {
  const handle = screen.getByRole('button', { name: `Reorder ${name}` });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
}
