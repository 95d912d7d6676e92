import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import type { FakeStoreBehavior } from '../../../test/FakePassStore';
import { createPassEntry } from '../../../test/fixtures/purchases';
import { pressButton, renderApp } from '../../../test/renderApp';

const BUY_LABEL = 'Get Trip Pass · R$49.90';
const EXTEND_LABEL = 'Add 30 days · R$49.90';

interface OpenOptions {
  behavior?: FakeStoreBehavior;
  passAgeInDays?: number;
  services?: ReturnType<typeof createTestServices>;
}

async function openPass({
  behavior = 'active',
  passAgeInDays,
  services = createTestServices(),
}: OpenOptions = {}) {
  services.passStore.behavior = behavior;
  const entries = passAgeInDays === undefined ? {} : createPassEntry(TEST_NOW, passAgeInDays);
  await renderApp({ services, entries, tab: 'Settings' });
  await pressButton(/^Trip Pass,/);
  return services;
}

describe('the offer', () => {
  test('cannot be bought before the price has loaded', async () => {
    const services = createTestServices();
    const product = await services.passStore.getProduct();
    let resolveProduct = () => {};
    services.passStore.getProduct = () =>
      new Promise(resolve => (resolveProduct = () => resolve(product)));
    await openPass({ services });

    expect(screen.getByLabelText('Loading the price')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get Trip Pass' })).toBeDisabled();

    resolveProduct();

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  test('recovers from an unreachable store with Retry', async () => {
    const { passStore } = await openPass({ behavior: 'unavailable' });
    await screen.findByText('Can’t reach the store');
    passStore.behavior = 'active';

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });
});

describe('buying', () => {
  test('disables the button while the payment sheet is open', async () => {
    const { passStore } = await openPass();
    passStore.buy = () => new Promise(() => {});

    await pressButton(BUY_LABEL);

    expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  });

  test('a double tap makes one purchase', async () => {
    const { passStore } = await openPass();
    const button = await screen.findByRole('button', { name: BUY_LABEL });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByRole('button', { name: EXTEND_LABEL });

    expect(passStore.purchases).toHaveLength(1);
  });

  test.each([
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['declined', 'The purchase didn’t go through'],
    ['pending', 'Request sent'],
  ] as const)('a %s purchase shows "%s" and no pass', async (behavior, expectedText) => {
    await openPass({ behavior });

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Active')).toBeNull();
  });

  test('a purchase on day 20 extends the pass to day 60', async () => {
    await openPass({ passAgeInDays: 20 });
    await screen.findByText('Extends your pass to Apr 25, 2027');

    await pressButton(EXTEND_LABEL);

    expect(await screen.findByText('40 days left')).toBeOnTheScreen();
  });

  test('with three passes held, names the date of the next purchase', async () => {
    await openPass({ behavior: 'limit_reached', passAgeInDays: 0 });

    await pressButton(EXTEND_LABEL);

    expect(
      await screen.findByText(/next one when your pass ends, on Apr 15, 2027/),
    ).toBeOnTheScreen();
  });
});

describe('waiting for approval', () => {
  async function requestApproval() {
    const services = await openPass({ behavior: 'pending' });
    await pressButton(BUY_LABEL);
    await screen.findByRole('heading', { name: 'Waiting for approval' });
    return services;
  }

  test('an approval activates the pass without a tap', async () => {
    const { passStore } = await requestApproval();

    await act(async () => passStore.approvePendingPurchases());

    expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  });

  test('an approval made in the background is picked up on resume', async () => {
    const { passStore, foregroundState } = await requestApproval();
    act(() => foregroundState.setValue(false));
    passStore.approvePendingPurchases();

    await act(async () => foregroundState.setValue(true));

    expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  });

  test('Check again says when nothing has changed', async () => {
    await requestApproval();

    await pressButton('Check again');

    expect(await screen.findByText('Not approved yet')).toBeOnTheScreen();
  });

  test('a request that the store cannot list can be sent again', async () => {
    const { passStore } = await openPass();
    jest
      .spyOn(passStore, 'buy')
      .mockResolvedValueOnce({ status: 'pending', purchases: [], isExhaustive: false });
    await pressButton(BUY_LABEL);

    await pressButton('Send a new request');

    expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test.each([
    ['purchased', 0, 'Your Trip Pass is restored'],
    ['purchased', 31, 'No active pass on this store account'],
    ['pending', 0, 'Your purchase is waiting for approval'],
    ['revoked', 0, 'No active pass on this store account'],
  ] as const)('a %s pass of %d days ago reports "%s"', async (status, dayCount, expectedText) => {
    const { passStore } = await openPass();
    passStore.addPurchase(status);
    act(() => passStore.advanceClock(dayCount));

    await pressButton('Restore purchases');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('reports a cancelled sign-in', async () => {
    const { passStore } = await openPass();
    jest.spyOn(passStore, 'restore').mockResolvedValue({
      status: 'refused',
      reason: 'cancelled',
      purchases: [],
      isExhaustive: false,
    });

    await pressButton('Restore purchases');

    expect(await screen.findByText('Restore cancelled')).toBeOnTheScreen();
  });

  test('reports an unreachable store and keeps the pass', async () => {
    const { passStore } = await openPass({ passAgeInDays: 2 });
    await screen.findByRole('button', { name: EXTEND_LABEL });
    passStore.behavior = 'unavailable';

    await pressButton('Restore purchases');

    expect(await screen.findByText('Can’t reach the store')).toBeOnTheScreen();
    expect(screen.getByText('28 days left')).toBeOnTheScreen();
  });
});
