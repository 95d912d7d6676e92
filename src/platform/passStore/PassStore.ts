import type { PassPurchase, PurchaseList } from '../../domain/entitlement';
import type { Unsubscribe } from '../observable';

export interface PassProduct {
  productId: string;
  /** The price as the store formats it, in the currency of the user's store account. */
  displayPrice: string;
}

export interface StorePurchase extends PassPurchase {
  /** False until `finish` confirms delivery. Google Play refunds such a purchase after 3 days. */
  isFinished: boolean;
}

export type StorePurchaseList = PurchaseList<StorePurchase>;

/**
 * `limit_reached`: every Google Play product is owned, so no pass is for sale until expiry.
 * `not_found`: `restore` found no active or pending pass.
 */
export type RefusalReason = 'cancelled' | 'declined' | 'limit_reached' | 'not_found';

export type StoreOutcome =
  { status: 'active' } | { status: 'pending' } | { status: 'refused'; reason: RefusalReason };

/** The outcome of `buy` or `restore`, with the purchases that the store reported on the way. */
export type StoreResult = StoreOutcome & StorePurchaseList;

/** Sells the Trip Pass. Each asynchronous method rejects when the store is unreachable. */
export interface PassStore {
  getProduct(): Promise<PassProduct>;
  /** Shows the store's payment sheet. */
  buy(): Promise<StoreResult>;
  /** Re-reads the account's purchases. It may prompt for a sign-in, so it needs a user action. */
  restore(): Promise<StoreResult>;
  /** Reads the account's purchases without any prompt. */
  listPurchases(): Promise<StorePurchaseList>;
  /** Confirms delivery of a paid purchase. Call it only after the purchase is persisted. */
  finish(transactionId: string): Promise<void>;
  /** Calls `listener` on a change outside `buy`, such as an approval. */
  subscribe(listener: () => void): Unsubscribe;
}
