import type { Billing } from '../billing';

export const createBilling = (): Billing => ({});
