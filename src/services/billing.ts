/** `pending` awaits a parent's approval or a cash payment, and grants nothing yet. */
export type PurchaseResult = 'success' | 'pending' | 'cancelled' | 'error';

export type Entitlement = 'owned' | 'pending' | 'none';

export interface PaidTransaction {
  /** Acknowledges delivery. Without it, Google Play refunds after three days. */
  finish: () => Promise<void>;
}

export type TransactionListener = (transaction: PaidTransaction) => void;

/** Sells the app's only product, the removal of ads, through the app store. */
export interface Billing {
  /** Resolves to the localised price. Rejects if the store cannot supply it. */
  getProduct: () => Promise<string>;
  /** Opens the store's payment sheet. Never rejects, and has no timeout of its own. */
  purchase: () => Promise<PurchaseResult>;
  /** Resolves to whether the store account owns the product. Can prompt for sign-in. */
  restore: () => Promise<boolean>;
  /** Reads the purchases that the device knows of. Never prompts. */
  queryEntitlement: () => Promise<Entitlement>;
  /**
   * `listener` receives each paid transaction, whether a method above finds it
   * or it completes later, and can receive the same one repeatedly. Returns
   * the function that unsubscribes.
   */
  subscribe: (listener: TransactionListener) => () => void;
}
