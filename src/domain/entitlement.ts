import { DAY_MS } from './duration';

export const PASS_DURATION_DAYS = 30;
export const PASS_DURATION_MS = PASS_DURATION_DAYS * DAY_MS;

/** The App Store discards an unanswered Ask to Buy request after 24 hours, without an event. */
const APPROVAL_TIMEOUT_MS = DAY_MS;

/** `consumed` is a paid Google Play purchase that was released so that it can be sold again. */
export const PURCHASE_STATUSES = ['purchased', 'consumed', 'pending', 'revoked'] as const;

export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

/** One store transaction. Times in this module are milliseconds since the Unix epoch. */
export interface PassPurchase {
  transactionId: string;
  productId: string;
  /** The store's purchase time, which does not depend on the device clock. */
  purchasedAt: number;
  status: PurchaseStatus;
}

/** The persisted state from which the entitlement is derived. */
export interface PurchaseHistory {
  purchases: PassPurchase[];
  /** Time of an approval request that the store cannot list (Ask to Buy). */
  approvalRequestedAt: number | null;
}

export const EMPTY_PURCHASE_HISTORY: PurchaseHistory = { purchases: [], approvalRequestedAt: null };

/** The latest paid purchase, with the expiry of all purchases combined. */
export interface PassTerm {
  productId: string;
  transactionId: string;
  purchasedAt: number;
  expiresAt: number;
}

/** `pendingSince` on an active pass is an extension that awaits approval. */
export type Entitlement =
  | { state: 'none' }
  | { state: 'pending'; pendingSince: number }
  | ({ state: 'active'; pendingSince: number | null } & PassTerm)
  | ({ state: 'expired' } & PassTerm);

export type EntitlementState = Entitlement['state'];

/** Returns whether `purchase` grants its 30 days. */
function isPaid(purchase: PassPurchase): boolean {
  return purchase.status === 'purchased' || purchase.status === 'consumed';
}

/** Keeps the last entry of each transaction id. */
function deduplicatePurchases(purchases: PassPurchase[]): PassPurchase[] {
  return [...new Map(purchases.map(purchase => [purchase.transactionId, purchase])).values()];
}

/** Returns the expiry after a purchase at `purchasedAt`, given the previous `expiresAt`. */
function extendExpiry(expiresAt: number, purchasedAt: number): number {
  return Math.max(purchasedAt, expiresAt) + PASS_DURATION_MS;
}

/** Folds the paid purchases in purchase order. Returns null when none is paid. */
export function computePassTerm(purchases: PassPurchase[]): PassTerm | null {
  return deduplicatePurchases(purchases)
    .filter(isPaid)
    .sort((first, second) => first.purchasedAt - second.purchasedAt)
    .reduce<PassTerm | null>(
      (term, { productId, transactionId, purchasedAt }) => ({
        productId,
        transactionId,
        purchasedAt,
        expiresAt: extendExpiry(term?.expiresAt ?? purchasedAt, purchasedAt),
      }),
      null,
    );
}

function findPendingSince(history: PurchaseHistory, now: number): number | null {
  const pendingPurchase = history.purchases.find(purchase => purchase.status === 'pending');
  if (pendingPurchase) {
    return pendingPurchase.purchasedAt;
  }
  const requestedAt = history.approvalRequestedAt;
  return requestedAt !== null && now < requestedAt + APPROVAL_TIMEOUT_MS ? requestedAt : null;
}

/** Derives the entitlement at `now`. Expiry is never stored, so a wrong clock does no damage. */
export function deriveEntitlement(history: PurchaseHistory, now: number): Entitlement {
  const term = computePassTerm(history.purchases);
  const pendingSince = findPendingSince(history, now);
  if (term && now < term.expiresAt) {
    return { state: 'active', pendingSince, ...term };
  }
  if (pendingSince !== null) {
    return { state: 'pending', pendingSince };
  }
  return term ? { state: 'expired', ...term } : { state: 'none' };
}

/** Counts a started day as a whole day, so an active pass never shows 0. */
export function countRemainingDays(expiresAt: number, now: number): number {
  return Math.max(0, Math.ceil((expiresAt - now) / DAY_MS));
}

/** The purchases that one store call returned. */
export interface PurchaseList<Purchase extends PassPurchase = PassPurchase> {
  purchases: Purchase[];
  /** True when an unconsumed purchase that is absent from `purchases` was refunded or cancelled. */
  isExhaustive: boolean;
}

/** Applies a store's list to `history`. The store's status of a transaction wins. */
export function mergePurchases(history: PurchaseHistory, list: PurchaseList): PurchaseHistory {
  const retainedPurchases = history.purchases.filter(
    purchase => !list.isExhaustive || purchase.status === 'consumed',
  );
  const listedPurchases = list.purchases.map(
    ({ transactionId, productId, purchasedAt, status }) => ({
      transactionId,
      productId,
      purchasedAt,
      status,
    }),
  );
  const knownIds = new Set(history.purchases.map(purchase => purchase.transactionId));
  const isApprovalAnswered = listedPurchases.some(
    purchase => isPaid(purchase) && !knownIds.has(purchase.transactionId),
  );
  return {
    purchases: deduplicatePurchases([...retainedPurchases, ...listedPurchases]),
    approvalRequestedAt: isApprovalAnswered ? null : history.approvalRequestedAt,
  };
}
