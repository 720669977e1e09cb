import type { Billing, PurchaseResult } from '../../src/ports/billing';

export class FixedBilling implements Billing {
  purchaseResult: PurchaseResult = 'purchased';
  isOwned = false;
  isReachable = true;

  async purchase() {
    if (!this.isReachable) return 'failed';
    if (this.purchaseResult === 'purchased') this.isOwned = true;
    return this.purchaseResult;
  }

  restore() {
    return this.isAdFree();
  }

  async isAdFree() {
    if (!this.isReachable) throw new Error('The store is unreachable');
    return this.isOwned;
  }
}
