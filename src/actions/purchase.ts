import { MINUTE_MS } from '@/helpers/duration';
import { rejectAfterTimeout } from '@/helpers/timeout';
import { i18n } from '@/i18n';
import type { Services } from '@/services';
import type { PaidTransaction, PurchaseResult } from '@/services/billing';
import {
  type BillingRequest,
  clearFailure,
  endRequest,
  type RequestFailure,
  selectNotice,
  setPaymentPending,
  startRequest,
  usePurchaseStore,
} from '@/stores/purchase.store';
import { markAdsRemoved, settingsStore } from '@/stores/settings.store';
import { showToast } from '@/stores/toast.store';

/** Includes the time that the user spends in the payment or sign-in sheet. */
export const BILLING_TIMEOUT_MS = 2 * MINUTE_MS;

const FAILURE_BY_RESULT: Record<PurchaseResult, RequestFailure | null> = {
  success: null,
  pending: null,
  cancelled: 'cancelled',
  error: 'refused',
};

/**
 * Removes ads, and finishes `transaction` once that is saved. If either step
 * fails, the next `syncPurchase` delivers the transaction again.
 */
export const grantPurchase = async (
  transaction: PaidTransaction,
): Promise<void> => {
  if (!settingsStore.getData().adsRemoved) {
    clearFailure();
    setPaymentPending(false);
    showToast({ kind: 'success', message: i18n.t('purchase.granted') });
  }
  const isSaved = await markAdsRemoved();
  if (isSaved) await transaction.finish().catch(() => {});
};

/** Finds a purchase made while the app was closed. Never prompts or revokes. */
export const syncPurchase = async ({ billing }: Services): Promise<void> => {
  try {
    setPaymentPending((await billing.queryEntitlement()) === 'pending');
  } catch {
    // Expected on a device without a store or a network.
  }
};

/** Ignores the call while another request is active, as after a double tap. */
const runRequest = async (
  request: BillingRequest,
  sendRequest: () => Promise<RequestFailure | null>,
): Promise<void> => {
  if (usePurchaseStore.getState().activeRequest) return;
  startRequest(request);
  endRequest(await sendRequest());
};

export const buyAdRemoval = ({ billing }: Services): Promise<void> =>
  runRequest('purchase', async () => {
    try {
      const result = await rejectAfterTimeout(
        billing.purchase(),
        BILLING_TIMEOUT_MS,
      );
      if (result === 'pending') setPaymentPending(true);
      return FAILURE_BY_RESULT[result];
    } catch {
      // A query can grant the purchase while its request stays unanswered.
      return settingsStore.getData().adsRemoved ? null : 'timedOut';
    }
  });

export const restorePurchase = ({
  billing,
  isOnline,
}: Services): Promise<void> =>
  runRequest('restore', async () => {
    // Offline, Google Play answers from a cache that can lack the purchase.
    if (!isOnline.getValue()) return 'restoreOffline';
    try {
      const isOwned = await rejectAfterTimeout(
        billing.restore(),
        BILLING_TIMEOUT_MS,
      );
      if (!isOwned) return 'nothingToRestore';
      showToast({ kind: 'success', message: i18n.t('purchase.restored') });
      return null;
    } catch {
      return 'restoreFailed';
    }
  });

/** For a screen without a `PurchaseNotice`: reports a failure in a toast. */
export const restorePurchaseWithToast = async (
  services: Services,
): Promise<void> => {
  await restorePurchase(services);
  const notice = selectNotice(usePurchaseStore.getState());
  if (!notice) return;

  clearFailure();
  showToast({
    kind: 'info',
    message: i18n.t(`purchase.notices.${notice}`),
    action: {
      label: i18n.t('common.retry'),
      onPress: () => restorePurchaseWithToast(services),
    },
  });
};
