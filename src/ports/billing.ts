export type PurchaseResult = 'purchased' | 'cancelled' | 'pending' | 'failed';

export interface Billing {
  purchase(): Promise<PurchaseResult>;
  /** Resolves to true when the store account owns the upgrade. */
  restore(): Promise<boolean>;
  /** Shows no prompt. Rejects when the store is unreachable. */
  isAdFree(): Promise<boolean>;
}
