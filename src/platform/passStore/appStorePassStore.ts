import type { Clock } from '../clock';
import type { PassStore, StorePurchaseList } from './PassStore';
import type { Spec } from './specs/NativePassBilling';
import { toRestoreResult, toStoreOutcome } from './storeResults';

/** A non-renewing subscription in App Store Connect. */
const APP_STORE_PRODUCT_ID = 'trip_pass';

/** Sells the pass through StoreKit 2. */
export function createAppStorePassStore(billing: Spec, clock: Clock): PassStore {
  // StoreKit may omit older non-renewing purchases, and it reports a refund explicitly.
  const isExhaustive = false;

  async function listPurchases(): Promise<StorePurchaseList> {
    const purchases = await billing.getPurchases();
    return {
      purchases: purchases.filter(purchase => purchase.productId === APP_STORE_PRODUCT_ID),
      isExhaustive,
    };
  }

  return {
    listPurchases,
    getProduct: () => billing.getProduct(APP_STORE_PRODUCT_ID),
    finish: transactionId => billing.finishPurchase(transactionId),

    async buy() {
      // Earlier purchases are read first, so that a purchase after a reinstall extends them.
      const earlier = await listPurchases();
      const result = await billing.purchase(APP_STORE_PRODUCT_ID);
      const purchases = [...earlier.purchases, ...result.purchases];
      return { ...toStoreOutcome(result), purchases, isExhaustive };
    },

    async restore() {
      const isSynced = await billing.syncAccount();
      if (!isSynced) {
        return { status: 'refused', reason: 'cancelled', purchases: [], isExhaustive };
      }
      return toRestoreResult(await listPurchases(), clock.getNow().getTime());
    },

    subscribe(listener) {
      const subscription = billing.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
