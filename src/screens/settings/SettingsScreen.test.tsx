import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import { createPassEntry } from '../../../test/fixtures/purchases';
import { pressButton, pressByRole, renderApp, restartApp } from '../../../test/renderApp';

function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ tab: 'Settings', ...options });
}

test("shows the app's version", async () => {
  await openSettings();

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('a language applies at once', async () => {
  await openSettings();

  await pressButton(/^Language/);
  await pressByRole('radio', /^Deutsch/);

  expect(await screen.findByText('Kein Konto nötig')).toBeOnTheScreen();
});

test('a new home country brings its currency and default fee', async () => {
  await openSettings();

  await pressButton(/^Home country/);
  fireEvent.changeText(await screen.findByLabelText('Search countries'), 'Germany');
  await pressByRole('radio', /^Germany/);

  expect(await screen.findByText('EUR · €')).toBeOnTheScreen();
  expect(screen.getByText('3%')).toBeOnTheScreen();
});

test('the appearance survives a restart', async () => {
  const services = await openSettings();

  await pressByRole('tab', 'Dark');
  await restartApp(services, 'Settings');

  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
});

test('the appearance also applies to what the system draws', async () => {
  const { device } = await openSettings();

  await pressByRole('tab', 'Dark');

  expect(device.appearance).toBe('dark');
});

test('AI consent can be withdrawn', async () => {
  const services = await openSettings({ settings: { aiConsent: 'granted' } });

  await pressByRole('switch', /^AI answers/);

  expect(JSON.parse(services.storage.entries.get('settings')!).data.aiConsent).toBe('declined');
});

describe('the card fee', () => {
  async function typeOwnFee(feeText: string) {
    const services = await openSettings();
    await pressButton(/^Card fee/);
    await pressByRole('radio', /^My card’s fee/);
    fireEvent.changeText(screen.getByDisplayValue('3.5'), feeText);
    return services;
  }

  test('an override of 0 is still 0 after a restart', async () => {
    const services = await typeOwnFee('0');

    await pressButton('Save');
    await restartApp(services, 'Settings');

    expect(screen.getByText('0%')).toBeOnTheScreen();
  });

  test('the example follows the typed fee', async () => {
    await typeOwnFee('1,1');

    expect(await screen.findByText('R$107.67')).toBeOnTheScreen();
  });

  test('a fee above 15 states the range and cannot be saved', async () => {
    await typeOwnFee('15.1');

    expect(screen.getByText(/^Enter .*0.*15/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('the stepper stops at 15', async () => {
    await typeOwnFee('14.95');

    await pressButton('Increase fee');

    expect(screen.getByDisplayValue('15')).toBeOnTheScreen();
  });

  test("the country's default removes an override", async () => {
    await openSettings({ settings: { surchargePctOverride: 1 } });

    await pressButton(/^Card fee/);
    await pressByRole('radio', /^Country default/);
    await pressButton('Save');

    expect(await screen.findByText('IOF 3.5%')).toBeOnTheScreen();
  });
});

describe('Clear all data', () => {
  async function confirmClearing() {
    await pressButton('Clear all data');
    await screen.findByRole('button', { name: 'Cancel' });
    fireEvent.press(screen.getAllByRole('button', { name: 'Clear all data' }).at(-1)!);
  }

  function findOnboarding() {
    return screen.findByRole('button', { name: 'Continue' });
  }

  test('removes every record and returns to onboarding', async () => {
    const { storage } = await openSettings({ entries: createPassEntry(TEST_NOW) });

    await confirmClearing();
    await findOnboarding();

    expect([...storage.entries.keys()]).toEqual([]);
  });

  test('removes the photos', async () => {
    const { photos } = await openSettings();
    photos.savedNames.add('tag.jpg');

    await confirmClearing();
    await findOnboarding();

    expect(photos.savedNames.size).toBe(0);
  });

  test('cancels requests in flight', async () => {
    const services = createTestServices();
    const createApis = jest.spyOn(services, 'createApis') as jest.SpyInstance;
    await openSettings({ services });

    await confirmClearing();
    await findOnboarding();

    expect(createApis.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('reports a failure and stays in Settings', async () => {
    const { storage } = await openSettings();
    storage.shouldFailWrites = true;

    await confirmClearing();

    expect(await screen.findByText('Couldn’t clear your data. Try again.')).toBeOnTheScreen();
    expect(storage.entries.has('settings')).toBe(true);
  });

  test.each([
    [2, 1],
    [31, 0],
  ])('with a pass of %d days ago, mentions Restore %d times', async (ageInDays, expectedCount) => {
    await openSettings({ entries: createPassEntry(TEST_NOW, ageInDays) });

    await pressButton('Clear all data');
    await screen.findByText(/^This removes your plans/);

    expect(screen.queryAllByText(/tap Restore purchases/)).toHaveLength(expectedCount);
  });
});

test('the privacy policy opens offline', async () => {
  const services = createTestServices();
  services.onlineState.setValue(false);
  await openSettings({ services });

  await pressButton('Privacy policy');

  expect(await screen.findByText(/<h1>No account\. No background tracking\./)).toBeOnTheScreen();
});

describe('credits', () => {
  test('a data source opens its page', async () => {
    const { device } = await openSettings();

    await pressButton('Credits and licenses');
    await pressByRole('link', /OpenStreetMap/);

    expect(device.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
  });

  test('a link that no app handles is reported', async () => {
    const { device } = await openSettings();
    device.openUrl = () => Promise.reject(new Error('No installed app handles the URL'));
    await pressButton('Credits and licenses');

    await pressByRole('link', /OpenStreetMap/);

    expect(await screen.findByText('Couldn’t open the link.')).toBeOnTheScreen();
  });

  test('a font shows its licence text', async () => {
    await openSettings();

    await pressButton('Credits and licenses');
    await pressButton(/^JetBrains Mono/);

    expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});
