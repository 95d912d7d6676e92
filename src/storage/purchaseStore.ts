import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';
import type { PurchaseHistory } from '../domain/entitlement';
import { EMPTY_PURCHASE_HISTORY, mergePurchases, PURCHASE_STATUSES } from '../domain/entitlement';
import type { StoreOutcome, StorePurchaseList } from '../platform/passStore/PassStore';
import { withTimeout } from '../platform/passStore/withTimeout';
import type { RecordType } from './recordFormat';
import type { StoreDependencies } from './storeTypes';
import { TaskQueue } from './TaskQueue';

export const purchaseHistoryRecordType: RecordType<PurchaseHistory> = {
  name: 'purchaseHistory',
  version: 1,
  schema: z.object({
    purchases: z.array(
      z.object({
        transactionId: z.string(),
        productId: z.string(),
        purchasedAt: z.number(),
        status: z.enum(PURCHASE_STATUSES),
      }),
    ),
    approvalRequestedAt: z.number().nullable(),
  }),
};

/** Each action rejects when the store is unreachable, and then leaves `history` unchanged. */
export interface PurchaseState {
  /** Null until the record is read. */
  history: PurchaseHistory | null;
  /** A call made while a purchase is in progress joins that purchase. */
  buy: () => Promise<StoreOutcome>;
  restore: () => Promise<StoreOutcome>;
  /** Picks up approvals, refunds and interrupted purchases, without a prompt. */
  synchronize: () => Promise<void>;
}

/** Keeps the purchase history in step with the app store. */
export function createPurchaseStore({
  records,
  services: { clock, passStore },
}: StoreDependencies<'clock' | 'passStore'>): StoreApi<PurchaseState> {
  // Store calls run one at a time: a list read before a purchase must not be merged after it.
  const queue = new TaskQueue();
  let hasReadFailed = false;
  let purchaseInProgress: Promise<StoreOutcome> | null = null;
  const store = createStore<PurchaseState>(() => ({
    history: null,
    buy: () => {
      purchaseInProgress ??= queue.enqueueTask(buyPass).finally(() => {
        purchaseInProgress = null;
      });
      return purchaseInProgress;
    },
    restore: () => queue.enqueueTask(restorePurchases),
    synchronize: () => queue.enqueueTask(synchronizePurchases),
  }));
  void queue.enqueueTask(loadHistory);

  function getHistory(): PurchaseHistory {
    return store.getState().history ?? EMPTY_PURCHASE_HISTORY;
  }

  async function loadHistory(): Promise<void> {
    try {
      const history = await records.readRecord(purchaseHistoryRecordType);
      store.setState({ history: history ?? EMPTY_PURCHASE_HISTORY });
    } catch {
      hasReadFailed = true;
      store.setState({ history: EMPTY_PURCHASE_HISTORY });
    }
  }

  /** Stores first and finishes second, so that the store redelivers a purchase that was lost. */
  async function saveHistory(history: PurchaseHistory, list: StorePurchaseList): Promise<void> {
    store.setState({ history });
    // After a failed read, a write could replace purchases that the store no longer lists.
    if (hasReadFailed || !(await records.writeRecord(purchaseHistoryRecordType, history))) {
      return;
    }
    const deliveredPurchases = list.purchases.filter(
      purchase => !purchase.isFinished && purchase.status !== 'pending',
    );
    // A purchase that fails to finish is listed as unfinished again at the next synchronization.
    await Promise.allSettled(
      deliveredPurchases.map(async ({ transactionId }) =>
        withTimeout(passStore.finish(transactionId)),
      ),
    );
  }

  async function buyPass(): Promise<StoreOutcome> {
    const result = await passStore.buy();
    const history = mergePurchases(getHistory(), result);
    const isUnlistedRequest =
      result.status === 'pending' && !result.purchases.some(({ status }) => status === 'pending');
    const approvalRequestedAt = isUnlistedRequest
      ? clock.getNow().getTime()
      : history.approvalRequestedAt;
    await saveHistory({ ...history, approvalRequestedAt }, result);
    return result;
  }

  async function restorePurchases(): Promise<StoreOutcome> {
    const result = await passStore.restore();
    await saveHistory(mergePurchases(getHistory(), result), result);
    return result;
  }

  async function synchronizePurchases(): Promise<void> {
    const list = await withTimeout(passStore.listPurchases());
    // Without a record, as after "Clear all data", delivered purchases return through Restore only.
    const hasNoRecord = getHistory() === EMPTY_PURCHASE_HISTORY && !hasReadFailed;
    if (hasNoRecord && list.purchases.every(purchase => purchase.isFinished)) {
      return;
    }
    await saveHistory(mergePurchases(getHistory(), list), list);
  }

  return store;
}
