import type { Billing } from '@/services/billing';

import type { ScenarioStore } from '../../dev/fakes/scenario-store';

export type BillingScenario = object;

export const DEFAULT_BILLING_SCENARIO: BillingScenario = {};

export const createFakeBilling = (
  _scenario: ScenarioStore<BillingScenario>,
): Billing => ({});
