import * as Store from 'expo-iap';
import type { Billing, PurchaseResult } from '../src/ports/billing';

function toPurchaseResult(error: unknown): PurchaseResult {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  switch (code) {
    case Store.ErrorCode.UserCancelled:
      return 'cancelled';
    case Store.ErrorCode.Pending:
    case Store.ErrorCode.DeferredPayment:
      return 'pending';
    case Store.ErrorCode.AlreadyOwned:
      return 'purchased';
    default:
      return 'failed';
  }
}

/** Google Play refunds a purchase that is not acknowledged within three days. */
async function acknowledgePurchase(purchase: Store.Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  try {
    await Store.finishTransaction({ purchase, isConsumable: false });
  } catch {
    // The user has paid either way, and the next `isAdFree` call tries again.
  }
}

/** Sells the non-consumable product `productId` through the platform's own store. */
export function createStoreBilling(productId: string): Billing {
  async function findPurchase(): Promise<Store.Purchase | undefined> {
    await Store.initConnection();
    const purchases = await Store.getAvailablePurchases();
    return purchases.find((purchase) => purchase.productId === productId);
  }

  async function isAdFree(): Promise<boolean> {
    const purchase = await findPurchase();
    if (purchase?.purchaseState !== 'purchased') return false;
    await acknowledgePurchase(purchase);
    return true;
  }

  /** The store reports the outcome to listeners and not through the promise of the request. */
  async function requestPurchase(): Promise<Store.Purchase> {
    await Store.fetchProducts({ skus: [productId], type: 'in-app' });
    const subscriptions: { remove(): void }[] = [];
    try {
      return await new Promise((resolve, reject) => {
        subscriptions.push(
          Store.purchaseErrorListener(reject),
          Store.purchaseUpdatedListener((purchase) => {
            if (purchase.productId === productId) resolve(purchase);
          }),
        );
        const request = { apple: { sku: productId }, google: { skus: [productId] } };
        Store.requestPurchase({ type: 'in-app', request }).catch(reject);
      });
    } finally {
      for (const subscription of subscriptions) subscription.remove();
    }
  }

  return {
    isAdFree,
    async purchase() {
      try {
        // A repeated request gets no event on iOS, and `AlreadyOwned` on Android even while unpaid.
        const purchase = (await findPurchase()) ?? (await requestPurchase());
        if (purchase.purchaseState !== 'purchased') return 'pending';
        await acknowledgePurchase(purchase);
        return 'purchased';
      } catch (error) {
        return toPurchaseResult(error);
      }
    },
    async restore() {
      await Store.initConnection();
      await Store.restorePurchases();
      return isAdFree();
    },
  };
}
