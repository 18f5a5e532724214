import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Iap from 'expo-iap';

import { grantPurchase } from '@/actions/purchase';
import { settingsStore } from '@/stores/settings.store';

import { createBilling } from './billing.service';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRODUCT_ID = 'app.duskarc.remove_ads';
const PAID_PURCHASE = { productId: PRODUCT_ID, purchaseState: 'purchased' };
const PENDING_PURCHASE = { productId: PRODUCT_ID, purchaseState: 'pending' };
const OTHER_PURCHASE = { productId: 'other', purchaseState: 'purchased' };

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** The names of the expo-iap calls and storage writes, in call order. */
const listCalls = () =>
  Object.entries({ ...Iap, setItem: AsyncStorage.setItem })
    .filter(([, value]) => jest.isMockFunction(value))
    .flatMap(([name, { mock }]) =>
      mock.invocationCallOrder.map((order) => ({ name, order })),
    )
    .sort((first, second) => first.order - second.order)
    .map(({ name }) => name);

const emitPurchase = async (purchase) => {
  Iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
  await flushPromises();
};

const emitError = (code) =>
  Iap.purchaseErrorListener.mock.lastCall[0]({ code });

let billing;

/** Calls `emitEvent` once the payment sheet is open. */
const runPurchase = async (emitEvent) => {
  const result = billing.purchase();
  await flushPromises();
  await emitEvent();
  return result;
};

beforeEach(async () => {
  Iap.initConnection.mockResolvedValue(true);
  Iap.fetchProducts.mockResolvedValue([{ displayPrice: '4,99 €' }]);
  Iap.getAvailablePurchases.mockResolvedValue([]);
  Iap.requestPurchase.mockResolvedValue([]);
  await settingsStore.hydrate();
  billing = createBilling();
  billing.subscribe(grantPurchase);
});

describe('getProduct', () => {
  it('registers both listeners, connects and then fetches', async () => {
    await billing.getProduct();
    expect(listCalls()).toEqual([
      'purchaseUpdatedListener',
      'purchaseErrorListener',
      'initConnection',
      'fetchProducts',
    ]);
  });

  it('returns the display price of the in-app product', async () => {
    expect(await billing.getProduct()).toBe('4,99 €');
    expect(Iap.fetchProducts).toHaveBeenCalledWith({
      skus: [PRODUCT_ID],
      type: 'in-app',
    });
  });

  it('rejects if the store does not list the product', async () => {
    Iap.fetchProducts.mockResolvedValue([]);
    await expect(billing.getProduct()).rejects.toThrow(PRODUCT_ID);
  });

  it('rejects if the device cannot make payments', async () => {
    Iap.initConnection.mockResolvedValue(false);
    await expect(billing.getProduct()).rejects.toThrow('initConnection');
  });

  it('reconnects after a failed connection', async () => {
    Iap.initConnection.mockRejectedValueOnce(new Error('init-connection'));
    await expect(billing.getProduct()).rejects.toThrow('init-connection');
    expect(await billing.getProduct()).toBe('4,99 €');
  });
});

describe('purchase', () => {
  it('connects, requests, saves and then finishes', async () => {
    await runPurchase(() => emitPurchase(PAID_PURCHASE));
    expect(listCalls()).toEqual([
      'purchaseUpdatedListener',
      'purchaseErrorListener',
      'initConnection',
      'requestPurchase',
      'setItem',
      'finishTransaction',
    ]);
  });

  it('names the product for both stores', async () => {
    await runPurchase(() => emitPurchase(PAID_PURCHASE));
    expect(Iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
    });
  });

  it.each([
    ['purchased', 'success'],
    ['pending', 'pending'],
    ['unknown', 'error'],
  ])('maps purchaseState "%s" to "%s"', async (purchaseState, expected) => {
    const purchase = { productId: PRODUCT_ID, purchaseState };
    expect(await runPurchase(() => emitPurchase(purchase))).toBe(expected);
  });

  describe.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['network-error', 'error'],
  ])('with error code "%s"', (code, expected) => {
    it(`maps the event to "${expected}"`, async () => {
      expect(await runPurchase(() => emitError(code))).toBe(expected);
    });

    it(`maps the rejection to "${expected}"`, async () => {
      Iap.requestPurchase.mockRejectedValue({ code });
      expect(await billing.purchase()).toBe(expected);
    });
  });

  it.each([
    ['success', [PAID_PURCHASE]],
    ['pending', [PENDING_PURCHASE]],
    ['error', []],
  ])(
    'resolves "already-owned" to "%s" by a query',
    async (expected, purchases) => {
      Iap.getAvailablePurchases.mockResolvedValue(purchases);
      expect(await runPurchase(() => emitError('already-owned'))).toBe(
        expected,
      );
    },
  );

  it('returns "error" without a request if there is no store', async () => {
    Iap.initConnection.mockRejectedValue(new Error('init-connection'));
    expect(await billing.purchase()).toBe('error');
    expect(Iap.requestPurchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('syncs, queries, saves and then finishes', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([PAID_PURCHASE]);
    await billing.restore();
    await flushPromises();
    expect(listCalls()).toEqual([
      'purchaseUpdatedListener',
      'purchaseErrorListener',
      'initConnection',
      'restorePurchases',
      'initConnection',
      'getAvailablePurchases',
      'setItem',
      'finishTransaction',
    ]);
  });

  it.each([
    [true, [PAID_PURCHASE]],
    [false, [PENDING_PURCHASE]],
    [false, [OTHER_PURCHASE]],
    [false, []],
  ])('returns %s for %j', async (expected, purchases) => {
    Iap.getAvailablePurchases.mockResolvedValue(purchases);
    expect(await billing.restore()).toBe(expected);
  });

  it('rejects if the sync fails', async () => {
    Iap.restorePurchases.mockRejectedValueOnce(new Error('sync-error'));
    await expect(billing.restore()).rejects.toThrow('sync-error');
  });
});

describe('queryEntitlement', () => {
  it('does not call restorePurchases, which prompts on iOS', async () => {
    await billing.queryEntitlement();
    expect(Iap.restorePurchases).not.toHaveBeenCalled();
  });

  it.each([
    [1, { isAcknowledgedAndroid: false }],
    [0, { isAcknowledgedAndroid: true }],
    [1, { store: 'apple' }],
  ])('finishes %d transactions for %j', async (expectedCount, fields) => {
    const purchase = { ...PAID_PURCHASE, ...fields };
    Iap.getAvailablePurchases.mockResolvedValue([purchase]);
    await billing.queryEntitlement();
    await flushPromises();
    expect(Iap.finishTransaction).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('a purchase event without a request', () => {
  it('is granted and finished as a non-consumable', async () => {
    await emitPurchase(PAID_PURCHASE);
    expect(settingsStore.getData().adsRemoved).toBe(true);
    expect(Iap.finishTransaction).toHaveBeenCalledWith({
      purchase: PAID_PURCHASE,
      isConsumable: false,
    });
  });

  it('is not finished if it cannot be saved', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
    await emitPurchase(PAID_PURCHASE);
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([PENDING_PURCHASE, OTHER_PURCHASE])(
    'is neither granted nor finished for %j',
    async (purchase) => {
      await emitPurchase(purchase);
      expect(settingsStore.getData().adsRemoved).toBe(false);
      expect(Iap.finishTransaction).not.toHaveBeenCalled();
    },
  );
});
