import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativeProduct = {
  productId: string;
  displayPrice: string;
};

export type NativePurchase = {
  /** StoreKit's transaction id, or Google Play's purchase token. */
  transactionId: string;
  productId: string;
  /** Milliseconds since the Unix epoch. */
  purchasedAt: number;
  status: 'purchased' | 'pending' | 'revoked';
  isFinished: boolean;
};

export type NativePurchaseResult = {
  outcome: 'completed' | 'deferred' | 'cancelled' | 'declined';
  purchases: NativePurchase[];
};

/**
 * Marshals StoreKit 2 and Play Billing calls and makes no decision. A promise rejects when the
 * store is unreachable. Codegen derives the Kotlin and Objective-C++ base classes from this file.
 */
export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<NativeProduct>;
  purchase(productId: string): Promise<NativePurchaseResult>;
  getPurchases(): Promise<NativePurchase[]>;
  /** Finishes a StoreKit transaction, or acknowledges a Google Play purchase. */
  finishPurchase(transactionId: string): Promise<void>;
  /** Google Play only: makes the purchase's product available for sale again. */
  consumePurchase(transactionId: string): Promise<void>;
  /** App Store only: calls `AppStore.sync()`. Resolves false if the user cancels the sign-in. */
  syncAccount(): Promise<boolean>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export const NativePassBilling = TurboModuleRegistry.getEnforcing<Spec>('NativePassBilling');
