import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { FakePassStore } from '../../test/FakePassStore';
import { DAY_MS } from '../domain/duration';
import { deriveEntitlement } from '../domain/entitlement';
import { createPurchaseStore } from './purchaseStore';
import { RecordStore } from './RecordStore';

function createPhone() {
  const clock = new FakeClock(new Date(0));
  const storage = new FakeStorage();
  const passStore = new FakePassStore(clock);

  async function launchApp() {
    const records = new RecordStore(storage);
    const store = createPurchaseStore({ records, services: { clock, passStore } });
    const { buy, restore, synchronize } = store.getState();
    await synchronize().catch(() => undefined);
    const getEntitlement = () =>
      deriveEntitlement(store.getState().history!, clock.getNow().getTime());
    return { buy, restore, synchronize, getEntitlement, records };
  }

  return { storage, passStore, launchApp };
}

afterEach(() => jest.useRealTimers());

test('a purchase survives a restart without the store', async () => {
  const { passStore, launchApp } = createPhone();
  await (await launchApp()).buy();
  passStore.behavior = 'unavailable';

  expect((await launchApp()).getEntitlement()).toMatchObject({
    state: 'active',
    expiresAt: 30 * DAY_MS,
  });
});

test('a stored purchase is finished', async () => {
  const { passStore, launchApp } = createPhone();

  await (await launchApp()).buy();

  expect(passStore.purchases).toMatchObject([{ isFinished: true }]);
});

test('a purchase whose write fails is granted but left unfinished', async () => {
  const { storage, passStore, launchApp } = createPhone();
  const app = await launchApp();
  storage.shouldFailWrites = true;

  await app.buy();

  expect(app.getEntitlement().state).toBe('active');
  expect(passStore.purchases).toMatchObject([{ isFinished: false }]);
});

test('a failure to finish is retried at the next launch', async () => {
  const { passStore, launchApp } = createPhone();
  jest.spyOn(passStore, 'finish').mockRejectedValueOnce(new Error('unavailable'));
  await (await launchApp()).buy();

  await launchApp();

  expect(passStore.purchases).toMatchObject([{ isFinished: true }]);
});

test('a purchase interrupted before it was stored is picked up at the next launch', async () => {
  const { passStore, launchApp } = createPhone();
  passStore.addPurchase();

  expect((await launchApp()).getEntitlement().state).toBe('active');
});

test('a pending purchase is neither granted nor finished', async () => {
  const { passStore, launchApp } = createPhone();
  passStore.behavior = 'pending';
  const app = await launchApp();

  await app.buy();

  expect(app.getEntitlement().state).toBe('pending');
  expect(passStore.purchases).toMatchObject([{ isFinished: false }]);
});

test('a purchase approved while the app was closed starts at its approval', async () => {
  const { passStore, launchApp } = createPhone();
  passStore.behavior = 'pending';
  await (await launchApp()).buy();
  passStore.advanceClock(2);
  passStore.approvePendingPurchases();

  expect((await launchApp()).getEntitlement()).toMatchObject({ expiresAt: 32 * DAY_MS });
});

test('an approval request that the store cannot list survives a restart', async () => {
  const { passStore, launchApp } = createPhone();
  jest
    .spyOn(passStore, 'buy')
    .mockResolvedValue({ status: 'pending', purchases: [], isExhaustive: false });
  await (await launchApp()).buy();

  expect((await launchApp()).getEntitlement()).toEqual({ state: 'pending', pendingSince: 0 });
});

test('two concurrent calls of buy make one purchase', async () => {
  const { passStore, launchApp } = createPhone();
  const app = await launchApp();

  await Promise.all([app.buy(), app.buy()]);

  expect(passStore.purchases).toHaveLength(1);
});

test('a refund of day 0 leaves the pass of day 20 to expire on day 50', async () => {
  const { passStore, launchApp } = createPhone();
  const app = await launchApp();
  await app.buy();
  passStore.advanceClock(20);
  await app.buy();
  passStore.refundPurchase(passStore.purchases[0]!.transactionId);

  await app.synchronize();

  expect(app.getEntitlement()).toMatchObject({ expiresAt: 50 * DAY_MS });
});

test('a second restore changes nothing', async () => {
  const { storage, passStore, launchApp } = createPhone();
  passStore.addPurchase();
  passStore.advanceClock(20);
  passStore.addPurchase();
  const app = await launchApp();
  await app.restore();
  const entriesAfterFirstRestore = new Map(storage.entries);

  await app.restore();

  expect(storage.entries).toEqual(entriesAfterFirstRestore);
  expect(app.getEntitlement()).toMatchObject({ expiresAt: 60 * DAY_MS });
});

test('a clock that was wrong for a while does not destroy the pass', async () => {
  const { passStore, launchApp } = createPhone();
  await (await launchApp()).buy();
  passStore.advanceClock(365);
  await launchApp();
  passStore.advanceClock(-365);

  expect((await launchApp()).getEntitlement().state).toBe('active');
});

test('after the records are erased, the pass returns through restore only', async () => {
  const { launchApp } = createPhone();
  const firstApp = await launchApp();
  await firstApp.buy();
  await firstApp.records.clearAndClose();
  const app = await launchApp();
  expect(app.getEntitlement().state).toBe('none');

  await app.restore();

  expect(app.getEntitlement().state).toBe('active');
});

test('after a failed read, the pass comes from the store and the record is kept', async () => {
  const { storage, launchApp } = createPhone();
  await (await launchApp()).buy();
  storage.shouldFailReads = true;
  storage.writtenKeys.length = 0;

  expect((await launchApp()).getEntitlement().state).toBe('active');
  expect(storage.writtenKeys).toEqual([]);
});

test('a launch does not write defaults over an unreadable record', async () => {
  const { storage, launchApp } = createPhone();
  storage.entries.set('purchaseHistory', '{"version":1,"da');

  await launchApp();

  expect(storage.entries.get('purchaseHistory')).toBe('{"version":1,"da');
});

test('a query that never settles does not block a purchase', async () => {
  const { passStore, launchApp } = createPhone();
  const app = await launchApp();
  jest.useFakeTimers();
  jest.spyOn(passStore, 'listPurchases').mockReturnValueOnce(new Promise(() => {}));
  app.synchronize().catch(() => undefined);

  const purchase = app.buy();
  await jest.advanceTimersByTimeAsync(15_000);

  expect((await purchase).status).toBe('active');
});
