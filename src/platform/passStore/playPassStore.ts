import { computePassTerm } from '../../domain/entitlement';
import type { Clock } from '../clock';
import type { PassStore, StorePurchase, StorePurchaseList } from './PassStore';
import type { Spec } from './specs/NativePassBilling';
import { toRestoreResult, toStoreOutcome } from './storeResults';

/**
 * One-time products at one price. Play Billing cannot sell an owned product again, and cannot list
 * a consumed one, so each extension takes another product id and remains restorable.
 */
const PLAY_PRODUCT_IDS = ['trip_pass_1', 'trip_pass_2', 'trip_pass_3'] as const;

/** Sells the pass through Play Billing. */
export function createPlayPassStore(billing: Spec, clock: Clock): PassStore {
  // Reported with each list, so that their absence from the store is not read as a refund.
  const consumedPurchases: StorePurchase[] = [];

  function createList(ownedPurchases: StorePurchase[]): StorePurchaseList {
    return { purchases: [...consumedPurchases, ...ownedPurchases], isExhaustive: true };
  }

  async function getOwnedPurchases(): Promise<StorePurchase[]> {
    const purchases = await billing.getPurchases();
    return purchases.filter(purchase => PLAY_PRODUCT_IDS.some(id => id === purchase.productId));
  }

  /** Consumes `purchases` if all of them have expired. Returns those that remain owned. */
  async function consumeExpiredPurchases(purchases: StorePurchase[]): Promise<StorePurchase[]> {
    const term = computePassTerm([...consumedPurchases, ...purchases]);
    if (term === null || clock.getNow().getTime() < term.expiresAt) {
      return purchases;
    }
    for (const purchase of purchases) {
      await billing.consumePurchase(purchase.transactionId);
      consumedPurchases.push({ ...purchase, status: 'consumed', isFinished: true });
    }
    return [];
  }

  return {
    getProduct: () => billing.getProduct(PLAY_PRODUCT_IDS[0]),
    listPurchases: async () => createList(await getOwnedPurchases()),
    restore: async () =>
      toRestoreResult(createList(await getOwnedPurchases()), clock.getNow().getTime()),
    finish: transactionId => billing.finishPurchase(transactionId),

    async buy() {
      const purchases = await getOwnedPurchases();
      if (purchases.some(purchase => purchase.status === 'pending')) {
        return { status: 'pending', ...createList(purchases) };
      }
      const ownedPurchases = await consumeExpiredPurchases(purchases);
      const productId = PLAY_PRODUCT_IDS.find(id =>
        ownedPurchases.every(purchase => purchase.productId !== id),
      );
      if (productId === undefined) {
        return { status: 'refused', reason: 'limit_reached', ...createList(ownedPurchases) };
      }
      const result = await billing.purchase(productId);
      return { ...toStoreOutcome(result), ...createList([...ownedPurchases, ...result.purchases]) };
    },

    subscribe(listener) {
      const subscription = billing.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
