import * as Iap from 'expo-iap';

import type {
  Billing,
  Entitlement,
  PurchaseResult,
  TransactionListener,
} from '../billing';

/** A non-consumable product with this id must exist in both stores. */
const PRODUCT_ID = 'app.duskarc.remove_ads';

type PaymentResult = PurchaseResult | 'alreadyOwned';

const RESULT_BY_ENTITLEMENT: Record<Entitlement, PurchaseResult> = {
  owned: 'success',
  pending: 'pending',
  none: 'error',
};

const getEntitlement = (purchases: Iap.Purchase[]): Entitlement => {
  const states = purchases.map(({ purchaseState }) => purchaseState);
  if (states.includes('purchased')) return 'owned';
  return states.includes('pending') ? 'pending' : 'none';
};

const classifyError = ({ code }: Iap.ExpoPurchaseError): PaymentResult => {
  switch (code) {
    case Iap.ErrorCode.UserCancelled:
      return 'cancelled';
    case Iap.ErrorCode.DeferredPayment:
    case Iap.ErrorCode.Pending:
      return 'pending';
    case Iap.ErrorCode.AlreadyOwned:
      return 'alreadyOwned';
    default:
      return 'error';
  }
};

/**
 * Precedes every request, so that a failed or lost connection is retried. The
 * native call returns at once while connected.
 */
const connectToStore = async (): Promise<void> => {
  const isConnected = await Iap.initConnection();
  if (!isConnected) throw new Error('initConnection resolved to false');
};

/** iOS does not say whether a transaction is finished, and ignores a repeat. */
const finishPurchase = async (purchase: Iap.Purchase): Promise<void> => {
  const isAcknowledged =
    'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (!isAcknowledged)
    await Iap.finishTransaction({ purchase, isConsumable: false });
};

const fetchPrice = async (): Promise<string> => {
  await connectToStore();
  const products = await Iap.fetchProducts({
    skus: [PRODUCT_ID],
    type: 'in-app',
  });
  const price = products?.[0]?.displayPrice;
  if (!price) throw new Error(`No displayPrice for productId=${PRODUCT_ID}`);
  return price;
};

export const createBilling = (): Billing => {
  const listeners = new Set<TransactionListener>();
  let resolvePayment: ((result: PaymentResult) => void) | undefined;

  const publishIfPaid = (purchase: Iap.Purchase) => {
    if (purchase.purchaseState !== 'purchased') return;
    const transaction = { finish: () => finishPurchase(purchase) };
    listeners.forEach((listener) => listener(transaction));
  };

  const queryEntitlement = async (): Promise<Entitlement> => {
    await connectToStore();
    const purchases = (await Iap.getAvailablePurchases()).filter(
      ({ productId }) => productId === PRODUCT_ID,
    );
    purchases.forEach(publishIfPaid);
    return getEntitlement(purchases);
  };

  // The result arrives as an event: on Android, `requestPurchase` also
  // resolves after a cancellation or a refusal.
  const requestPayment = () =>
    new Promise<PaymentResult>((resolve) => {
      resolvePayment = resolve;
      Iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
      }).catch((error: Iap.ExpoPurchaseError) => resolve(classifyError(error)));
    });

  // Registered before the first connection, which emits any queued events.
  Iap.purchaseUpdatedListener((purchase) => {
    if (purchase.productId !== PRODUCT_ID) return;
    publishIfPaid(purchase);
    resolvePayment?.(RESULT_BY_ENTITLEMENT[getEntitlement([purchase])]);
  });
  Iap.purchaseErrorListener((error) => resolvePayment?.(classifyError(error)));

  return {
    getProduct: fetchPrice,
    purchase: async () => {
      try {
        await connectToStore();
        const result = await requestPayment();
        return result === 'alreadyOwned'
          ? RESULT_BY_ENTITLEMENT[await queryEntitlement()]
          : result;
      } catch {
        return 'error';
      }
    },
    restore: async () => {
      await connectToStore();
      await Iap.restorePurchases();
      return (await queryEntitlement()) === 'owned';
    },
    queryEntitlement,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
