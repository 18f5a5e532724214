import type {
  Billing,
  Entitlement,
  PurchaseResult,
  TransactionListener,
} from '@/services/billing';

import {
  type ScenarioStore,
  waitForState,
} from '../../dev/fakes/scenario-store';

export interface BillingScenario {
  /** `delayed` holds every request until the value changes. */
  storeStatus: 'available' | 'delayed' | 'unavailable';
  storePrice: string;
  purchaseResult: PurchaseResult;
  /** A change to `owned` simulates a payment that completes later. */
  accountEntitlement: Entitlement;
  /** While false, as after a reinstall, only a restore finds the purchase. */
  isAccountSynced: boolean;
  purchaseRequestCount: number;
  isTransactionFinished: boolean;
}

export const DEFAULT_BILLING_SCENARIO: BillingScenario = {
  storeStatus: 'available',
  storePrice: '$4.99',
  purchaseResult: 'success',
  accountEntitlement: 'none',
  isAccountSynced: true,
  purchaseRequestCount: 0,
  isTransactionFinished: false,
};

export const createFakeBilling = (
  scenario: ScenarioStore<BillingScenario & { isOnline: boolean }>,
): Billing => {
  const listeners = new Set<TransactionListener>();

  const connectToStore = async () => {
    const { storeStatus, isOnline } = await waitForState(
      scenario,
      (state) => state.storeStatus !== 'delayed',
    );
    if (storeStatus === 'unavailable' || !isOnline)
      throw new Error(`storeStatus=${storeStatus}, isOnline=${isOnline}`);
  };

  const getDeviceEntitlement = (): Entitlement => {
    const { isAccountSynced, accountEntitlement } = scenario.getState();
    return isAccountSynced ? accountEntitlement : 'none';
  };

  const finishTransaction = async () => {
    await connectToStore();
    scenario.setState({ isTransactionFinished: true });
  };

  const publishIfOwned = () => {
    if (getDeviceEntitlement() === 'owned')
      listeners.forEach((listener) => listener({ finish: finishTransaction }));
  };

  let previousEntitlement = getDeviceEntitlement();
  scenario.subscribe(() => {
    if (getDeviceEntitlement() === previousEntitlement) return;
    previousEntitlement = getDeviceEntitlement();
    publishIfOwned();
  });

  const completePayment = (): PurchaseResult => {
    const { purchaseResult } = scenario.getState();
    if (purchaseResult === 'success' || purchaseResult === 'pending') {
      scenario.setState({
        accountEntitlement: purchaseResult === 'success' ? 'owned' : 'pending',
        isAccountSynced: true,
      });
    }
    return purchaseResult;
  };

  return {
    getProduct: async () => {
      await connectToStore();
      return scenario.getState().storePrice;
    },
    purchase: () => {
      scenario.setState({
        purchaseRequestCount: scenario.getState().purchaseRequestCount + 1,
      });
      return connectToStore().then(completePayment, () => 'error');
    },
    restore: async () => {
      await connectToStore();
      scenario.setState({ isAccountSynced: true });
      publishIfOwned();
      return getDeviceEntitlement() === 'owned';
    },
    queryEntitlement: async () => {
      await connectToStore();
      publishIfOwned();
      return getDeviceEntitlement();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
