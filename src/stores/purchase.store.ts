import { create } from 'zustand';

export type BillingRequest = 'purchase' | 'restore';

/** Why the latest request ended without a purchase. */
export type RequestFailure =
  | 'cancelled'
  | 'refused'
  | 'timedOut'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'restoreOffline';

interface PurchaseState {
  activeRequest: BillingRequest | null;
  failure: RequestFailure | null;
  isPaymentPending: boolean;
}

/** Not persisted: ownership is `adsRemoved` in the settings store. */
export const usePurchaseStore = create<PurchaseState>(() => ({
  activeRequest: null,
  failure: null,
  isPaymentPending: false,
}));

/** A pending payment outranks a failure: it explains an empty restore. */
export const selectNotice = ({ isPaymentPending, failure }: PurchaseState) =>
  isPaymentPending ? 'pending' : failure;

export const startRequest = (activeRequest: BillingRequest): void =>
  usePurchaseStore.setState({ activeRequest, failure: null });

export const endRequest = (failure: RequestFailure | null): void =>
  usePurchaseStore.setState({ activeRequest: null, failure });

export const clearFailure = (): void =>
  usePurchaseStore.setState({ failure: null });

export const setPaymentPending = (isPaymentPending: boolean): void =>
  usePurchaseStore.setState({ isPaymentPending });
