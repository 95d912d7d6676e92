import { act, screen, waitFor } from '@testing-library/react-native';
import type { TestServices } from '../../../test/createTestServices';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import { CINDERELLA_CASTLE, SPACESHIP_EARTH } from '../../../test/fixtures/parks';
import { createPassEntry } from '../../../test/fixtures/purchases';
import { pressButton, pressByRole, renderApp, restartApp } from '../../../test/renderApp';
import { DAY_MS } from '../../domain/duration';

let services: TestServices;

function launchWithPass() {
  return renderApp({ services, entries: createPassEntry(TEST_NOW) });
}

function findChip(name: string) {
  return screen.findByRole('button', { name });
}

beforeEach(() => {
  services = createTestServices();
  services.location.setPosition(CINDERELLA_CASTLE);
});

afterEach(() => jest.restoreAllMocks());

describe('park chip', () => {
  test('detects the park by its geofence', async () => {
    await launchWithPass();

    expect(await findChip('You’re here')).toHaveTextContent(/^Magic Kingdom/);
  });

  test('checks the location again after a minute', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    await launchWithPass();
    await findChip('Magic Kingdom');
    services.location.setPosition(SPACESHIP_EARTH);

    const minuteTimers = setIntervalSpy.mock.calls.filter(([, delayMs]) => delayMs === 60_000);
    await act(async () => minuteTimers.forEach(([callback]) => callback()));

    expect(await findChip('You’re here')).toHaveTextContent(/^EPCOT/);
  });

  test('keeps a chosen park over the detected one, after a restart too', async () => {
    await launchWithPass();
    await pressButton(/You’re here/);

    await pressByRole('radio', 'SeaWorld Orlando');
    await restartApp(services);

    expect(await findChip('Set by you')).toHaveTextContent(/^SeaWorld Orlando/);
  });

  test('returns to the detected park on Follow my location', async () => {
    await launchWithPass();
    await pressButton(/You’re here/);
    await pressByRole('radio', 'EPCOT');
    await pressButton(/Set by you/);

    await pressByRole('switch', /Follow my location/);

    expect(await findChip('You’re here')).toHaveTextContent(/^Magic Kingdom/);
  });

  test('asks for a park and offers Settings when the location is denied', async () => {
    services.permissions.setStatus('location', 'denied');
    await launchWithPass();

    await pressButton('Open Settings');

    expect(await findChip('Choose park')).toBeOnTheScreen();
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('prompts for the location only on request', async () => {
    services.permissions.setStatus('location', 'undetermined');
    await launchWithPass();

    await pressButton('Use my location');

    expect(await findChip('You’re here')).toBeOnTheScreen();
  });

  test.each([
    ['before the first fix', null, /^Looking for your park/],
    ['outside every park', { lat: 28.47, lng: -81.3 }, /^We haven’t found you in a park/],
  ])('explains the missing park %s', async (_, position, expectedMessage) => {
    services.location.setPosition(position);

    await launchWithPass();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps looking for the park after a visit to another tab', async () => {
    services.location.setPosition(null);
    await launchWithPass();
    await waitFor(() => expect(services.location.listeners.size).toBe(1));

    await pressByRole('tab', 'Settings');
    await pressByRole('tab', 'Parks');

    expect(screen.getByText(/^Looking for your park/)).toBeOnTheScreen();
  });

  test('stops waiting for a fix when another tab opens', async () => {
    services.location.setPosition(null);
    await launchWithPass();
    await waitFor(() => expect(services.location.listeners.size).toBe(1));

    await pressByRole('tab', 'Settings');

    expect(services.location.listeners.size).toBe(0);
  });
});

describe('without a pass', () => {
  test.each([
    ['Waits', 'Example waits'],
    ['Planner', 'Example day'],
  ])('shows %s as a labelled example that leads to Pass', async (segment, expectedLabel) => {
    await renderApp({ services });

    await pressByRole('tab', segment);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^See Trip Pass/ })).toBeOnTheScreen();
  });

  test('locks the open board and closes its socket when the pass expires', async () => {
    await launchWithPass();
    await pressByRole('tab', 'Waits');
    await screen.findByText('Live');

    act(() => services.clock.advanceBy(31 * DAY_MS));

    expect(await screen.findByText('Example waits')).toBeOnTheScreen();
    expect(services.apis.waits.subscriptions.size).toBe(0);
  });
});
