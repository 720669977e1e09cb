import * as Store from 'expo-iap';
import { beforeEach, expect, it, vi } from 'vitest';
import { createStoreBilling } from '../../../adapters/billing';

vi.mock('expo-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    Pending: 'pending',
    DeferredPayment: 'deferred-payment',
    AlreadyOwned: 'already-owned',
  },
  initConnection: vi.fn(),
  fetchProducts: vi.fn(),
  requestPurchase: vi.fn(),
  finishTransaction: vi.fn(),
  restorePurchases: vi.fn(),
  getAvailablePurchases: vi.fn(async () => []),
  purchaseUpdatedListener: vi.fn(() => ({ remove: vi.fn() })),
  purchaseErrorListener: vi.fn(() => ({ remove: vi.fn() })),
}));

const billing = createStoreBilling('ad_free');
const PURCHASE = { productId: 'ad_free', purchaseState: 'purchased' };

function respondWithEvent(addListener, event) {
  Store.requestPurchase.mockImplementation(async () => addListener.mock.lastCall[0](event));
}

beforeEach(() => vi.resetAllMocks());

it('acknowledges a completed purchase as non-consumable', async () => {
  respondWithEvent(Store.purchaseUpdatedListener, PURCHASE);
  expect(await billing.purchase()).toBe('purchased');
  expect(Store.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

it('does not acknowledge a pending purchase', async () => {
  respondWithEvent(Store.purchaseUpdatedListener, { ...PURCHASE, purchaseState: 'pending' });
  expect(await billing.purchase()).toBe('pending');
  expect(Store.finishTransaction).not.toHaveBeenCalled();
});

it('keeps an unpaid purchase pending when it is requested again', async () => {
  Store.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);
  respondWithEvent(Store.purchaseErrorListener, { code: 'already-owned' });
  expect(await billing.purchase()).toBe('pending');
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'purchased'],
  ['network-error', 'failed'],
])('maps the store error %s to %s', async (code, expectedResult) => {
  respondWithEvent(Store.purchaseErrorListener, { code });
  expect(await billing.purchase()).toBe(expectedResult);
});

it('acknowledges a purchase that completed while the app was closed', async () => {
  Store.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: false }]);
  expect(await billing.isAdFree()).toBe(true);
  expect(Store.finishTransaction).toHaveBeenCalledOnce();
});

it('restores neither a pending purchase nor another product', async () => {
  Store.getAvailablePurchases.mockResolvedValue([
    { ...PURCHASE, purchaseState: 'pending' },
    { ...PURCHASE, productId: 'other' },
  ]);
  expect(await billing.restore()).toBe(false);
});

it('rejects the ownership check when the store is unreachable', async () => {
  Store.initConnection.mockRejectedValue(new Error('unreachable'));
  await expect(billing.isAdFree()).rejects.toThrow('unreachable');
});
