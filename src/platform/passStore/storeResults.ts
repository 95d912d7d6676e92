import { deriveEntitlement } from '../../domain/entitlement';
import type { StoreOutcome, StorePurchaseList, StoreResult } from './PassStore';
import type { NativePurchaseResult } from './specs/NativePassBilling';

/** Maps the payment sheet's result. Google Play completes the sheet for a pending payment too. */
export function toStoreOutcome({ outcome, purchases }: NativePurchaseResult): StoreOutcome {
  if (outcome === 'cancelled' || outcome === 'declined') {
    return { status: 'refused', reason: outcome };
  }
  const isPurchased = purchases.some(purchase => purchase.status === 'purchased');
  return { status: isPurchased ? 'active' : 'pending' };
}

/** Builds the result of `restore` from the account's purchases at time `now`. */
export function toRestoreResult(list: StorePurchaseList, now: number): StoreResult {
  const { state } = deriveEntitlement(
    { purchases: list.purchases, approvalRequestedAt: null },
    now,
  );
  if (state === 'active' || state === 'pending') {
    return { status: state, ...list };
  }
  return { status: 'refused', reason: 'not_found', ...list };
}
