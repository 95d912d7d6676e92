import { FakeClock } from '../../../dev/fakes/FakeClock';
import { DAY_MS } from '../../domain/duration';
import { createAppStorePassStore } from './appStorePassStore';
import { createPlayPassStore } from './playPassStore';
import type { NativePurchase, NativePurchaseResult, Spec } from './specs/NativePassBilling';

function createClock(day: number) {
  return new FakeClock(new Date(day * DAY_MS));
}

function createPurchase(productId: string, day: number, status = 'purchased'): NativePurchase {
  const transactionId = `${productId}-day-${day}`;
  const purchase = {
    transactionId,
    productId,
    purchasedAt: day * DAY_MS,
    status,
    isFinished: true,
  };
  return purchase as NativePurchase;
}

function createBillingStub(purchases: NativePurchase[], result?: NativePurchaseResult) {
  const subscription = { remove: jest.fn() };
  const billing = {
    getProduct: jest.fn(async (productId: string) => ({ productId, displayPrice: '$9.99' })),
    purchase: jest.fn(async () => result ?? { outcome: 'cancelled', purchases: [] }),
    getPurchases: jest.fn(async () => purchases),
    finishPurchase: jest.fn(async () => {}),
    consumePurchase: jest.fn(async () => {}),
    syncAccount: jest.fn(async () => true),
    onPurchasesChanged: jest.fn(() => subscription),
  };
  return { billing: billing as unknown as jest.Mocked<Spec>, subscription };
}

describe.each([
  ['App Store', createAppStorePassStore, 'trip_pass'],
  ['Google Play', createPlayPassStore, 'trip_pass_1'],
])('%s', (_name, createStore, productId) => {
  test("returns the store's price", async () => {
    const store = createStore(createBillingStub([]).billing, createClock(0));

    expect(await store.getProduct()).toEqual({ productId, displayPrice: '$9.99' });
  });

  test.each([
    ['completed', [createPurchase(productId, 0)], { status: 'active' }],
    ['completed', [createPurchase(productId, 0, 'pending')], { status: 'pending' }],
    ['deferred', [], { status: 'pending' }],
    ['cancelled', [], { status: 'refused', reason: 'cancelled' }],
    ['declined', [], { status: 'refused', reason: 'declined' }],
  ] as const)('maps the purchase outcome %s (%#)', async (outcome, purchases, expected) => {
    const { billing } = createBillingStub([], { outcome, purchases: [...purchases] });

    expect(await createStore(billing, createClock(0)).buy()).toMatchObject({
      ...expected,
      purchases,
    });
  });

  test('leaves a new purchase unfinished', async () => {
    const purchases = [createPurchase(productId, 0)];
    const { billing } = createBillingStub([], { outcome: 'completed', purchases });

    await createStore(billing, createClock(0)).buy();

    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  test('reports earlier purchases with a new one', async () => {
    const [earlier, latest] = [createPurchase(productId, 0), createPurchase(productId, 20)];
    const { billing } = createBillingStub([earlier], { outcome: 'completed', purchases: [latest] });

    expect((await createStore(billing, createClock(20)).buy()).purchases).toEqual([
      earlier,
      latest,
    ]);
  });

  test.each([
    [29, { status: 'active' }],
    [30, { status: 'refused', reason: 'not_found' }],
  ])('restores a purchase of day 0 on day %d', async (day, expected) => {
    const { billing } = createBillingStub([createPurchase(productId, 0)]);

    expect(await createStore(billing, createClock(day)).restore()).toMatchObject(expected);
  });

  test('ignores purchases of other products', async () => {
    const { billing } = createBillingStub([createPurchase('sticker_pack', 0)]);

    expect((await createStore(billing, createClock(0)).listPurchases()).purchases).toEqual([]);
  });

  test('rejects when the query fails', async () => {
    const { billing } = createBillingStub([]);
    billing.getPurchases.mockRejectedValue(new Error('unavailable'));

    await expect(createStore(billing, createClock(0)).listPurchases()).rejects.toThrow(
      'unavailable',
    );
  });

  test('removes the native listener on unsubscribe', () => {
    const { billing, subscription } = createBillingStub([]);

    createStore(billing, createClock(0)).subscribe(() => {})();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('App Store only', () => {
  test('lists purchases without the sign-in prompt', async () => {
    const { billing } = createBillingStub([]);

    await createAppStorePassStore(billing, createClock(0)).listPurchases();

    expect(billing.syncAccount).not.toHaveBeenCalled();
  });

  test('does not treat an omitted purchase as refunded', async () => {
    const store = createAppStorePassStore(createBillingStub([]).billing, createClock(0));

    expect((await store.listPurchases()).isExhaustive).toBe(false);
  });

  test('reports a cancelled sign-in', async () => {
    const { billing } = createBillingStub([]);
    billing.syncAccount.mockResolvedValue(false);

    expect(await createAppStorePassStore(billing, createClock(0)).restore()).toMatchObject({
      status: 'refused',
      reason: 'cancelled',
    });
  });
});

describe('Google Play only', () => {
  const threePurchases = [1, 2, 3].map(index => createPurchase(`trip_pass_${index}`, index));

  test('treats an omitted purchase as refunded', async () => {
    const store = createPlayPassStore(createBillingStub([]).billing, createClock(0));

    expect((await store.listPurchases()).isExhaustive).toBe(true);
  });

  test('buys the first product that is not owned', async () => {
    const { billing } = createBillingStub([threePurchases[0]!, threePurchases[2]!]);

    await createPlayPassStore(billing, createClock(10)).buy();

    expect(billing.purchase).toHaveBeenCalledWith('trip_pass_2');
  });

  test('consumes nothing until the last extension has expired', async () => {
    const { billing } = createBillingStub(threePurchases);

    await createPlayPassStore(billing, createClock(90)).buy();

    expect(billing.consumePurchase).not.toHaveBeenCalled();
  });

  test('refuses a fourth purchase while three are held', async () => {
    const { billing } = createBillingStub(threePurchases);

    expect(await createPlayPassStore(billing, createClock(90)).buy()).toMatchObject({
      status: 'refused',
      reason: 'limit_reached',
    });
  });

  test('consumes expired purchases, then buys the first product again', async () => {
    const { billing } = createBillingStub(threePurchases);

    await createPlayPassStore(billing, createClock(91)).buy();

    expect(billing.consumePurchase).toHaveBeenCalledTimes(3);
    expect(billing.purchase).toHaveBeenCalledWith('trip_pass_1');
  });

  test('keeps listing a consumed purchase after the payment sheet fails', async () => {
    const { billing } = createBillingStub([createPurchase('trip_pass_1', 0)]);
    billing.purchase.mockRejectedValue(new Error('unavailable'));
    const store = createPlayPassStore(billing, createClock(31));
    await expect(store.buy()).rejects.toThrow('unavailable');
    billing.getPurchases.mockResolvedValue([]);

    expect((await store.listPurchases()).purchases).toEqual([
      createPurchase('trip_pass_1', 0, 'consumed'),
    ]);
  });

  test('starts no second payment while one is pending', async () => {
    const { billing } = createBillingStub([createPurchase('trip_pass_1', 0, 'pending')]);

    expect((await createPlayPassStore(billing, createClock(1)).buy()).status).toBe('pending');
    expect(billing.purchase).not.toHaveBeenCalled();
  });
});
