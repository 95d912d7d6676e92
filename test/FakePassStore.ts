import type { FakeClock } from '../dev/fakes/FakeClock';
import { DAY_MS } from '../src/domain/duration';
import type { PurchaseStatus } from '../src/domain/entitlement';
import type {
  PassProduct,
  PassStore,
  StoreOutcome,
  StorePurchase,
  StorePurchaseList,
  StoreResult,
} from '../src/platform/passStore/PassStore';
import { toRestoreResult } from '../src/platform/passStore/storeResults';

const PRODUCT: PassProduct = { productId: 'trip_pass', displayPrice: 'R$49.90' };

/** `unavailable` makes every call reject; the others decide the result of `buy`. */
export type FakeStoreBehavior =
  'active' | 'pending' | 'declined' | 'cancelled' | 'limit_reached' | 'unavailable';

/** An in-memory store account with a movable clock, for tests and the development entries. */
export class FakePassStore implements PassStore {
  behavior: FakeStoreBehavior = 'active';
  purchases: StorePurchase[] = [];
  /** How long `buy` takes, in place of a payment sheet. */
  paymentDurationMs = 0;

  private readonly listeners = new Set<() => void>();

  /** `onChange` receives the account's purchases after each change. */
  constructor(
    readonly clock: FakeClock,
    private readonly onChange?: (purchases: StorePurchase[]) => void,
  ) {}

  /** Moves the clock by `dayCount` days; a negative count moves it back. */
  advanceClock(dayCount: number): void {
    this.clock.advanceBy(dayCount * DAY_MS);
  }

  /** Adds an unfinished purchase at the current time, as if the app had missed the result. */
  addPurchase(status: PurchaseStatus = 'purchased'): StorePurchase {
    const purchasedAt = this.clock.getNow().getTime();
    const transactionId = `fake-${purchasedAt}-${this.purchases.length + 1}`;
    const { productId } = PRODUCT;
    const purchase = { transactionId, productId, purchasedAt, status, isFinished: false };
    this.setPurchases([...this.purchases, purchase]);
    return purchase;
  }

  /** Completes each pending purchase at the current time and notifies subscribers. */
  approvePendingPurchases(): void {
    const changes = { status: 'purchased', purchasedAt: this.clock.getNow().getTime() } as const;
    this.updatePurchases(purchase => purchase.status === 'pending', changes);
    this.listeners.forEach(listener => listener());
  }

  /** Revokes one purchase and notifies subscribers. */
  refundPurchase(transactionId: string): void {
    this.updatePurchases(purchase => purchase.transactionId === transactionId, {
      status: 'revoked',
    });
    this.listeners.forEach(listener => listener());
  }

  async getProduct(): Promise<PassProduct> {
    this.assertAvailable();
    return PRODUCT;
  }

  async buy(): Promise<StoreResult> {
    if (this.paymentDurationMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.paymentDurationMs));
    }
    const outcome = this.completePayment();
    return { ...outcome, ...(await this.listPurchases()) };
  }

  async restore(): Promise<StoreResult> {
    return toRestoreResult(await this.listPurchases(), this.clock.getNow().getTime());
  }

  async listPurchases(): Promise<StorePurchaseList> {
    this.assertAvailable();
    return { purchases: this.purchases, isExhaustive: false };
  }

  async finish(transactionId: string): Promise<void> {
    this.assertAvailable();
    this.updatePurchases(purchase => purchase.transactionId === transactionId, {
      isFinished: true,
    });
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private completePayment(): StoreOutcome {
    const behavior = this.assertAvailable();
    if (behavior === 'active' || behavior === 'pending') {
      this.addPurchase(behavior === 'active' ? 'purchased' : 'pending');
      return { status: behavior };
    }
    return { status: 'refused', reason: behavior };
  }

  private assertAvailable(): Exclude<FakeStoreBehavior, 'unavailable'> {
    if (this.behavior === 'unavailable') {
      throw new Error('FakePassStore.behavior is "unavailable".');
    }
    return this.behavior;
  }

  private updatePurchases(
    isMatch: (purchase: StorePurchase) => boolean,
    changes: Partial<StorePurchase>,
  ): void {
    this.setPurchases(
      this.purchases.map(purchase => (isMatch(purchase) ? { ...purchase, ...changes } : purchase)),
    );
  }

  private setPurchases(purchases: StorePurchase[]): void {
    this.purchases = purchases;
    this.onChange?.(purchases);
  }
}
