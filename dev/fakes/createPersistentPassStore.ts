import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorePurchase } from '../../src/platform/passStore/PassStore';
import { FakePassStore } from '../../test/FakePassStore';
import type { FakeClock } from './FakeClock';

const PURCHASES_KEY = 'purchases';
const PAYMENT_DURATION_MS = 700;

/** Creates a fake store whose account survives a reload and "Clear all data", as a real one does. */
export function createPersistentPassStore(clock: FakeClock): FakePassStore {
  const storage = createAsyncStorage('fake-pass-store');
  const passStore = new FakePassStore(clock, purchases => {
    void storage.setItem(PURCHASES_KEY, JSON.stringify(purchases));
  });
  passStore.paymentDurationMs = PAYMENT_DURATION_MS;
  void storage.getItem(PURCHASES_KEY).then(text => {
    const storedPurchases = JSON.parse(text ?? '[]') as StorePurchase[];
    passStore.purchases = [...storedPurchases, ...passStore.purchases];
  });
  return passStore;
}
