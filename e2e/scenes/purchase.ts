import type { Page } from 'playwright-core';

import { BALANCED_ROCK } from '../../dev/sample-places';
import { changeScenario, pressButton, scrollToEnd } from '../app-page';
import { ALL_VARIANTS, type Scene } from '../scene';

const path = '/more/remove-ads';
const BUY_LABEL = /^Remove ads for/;

const pressBuy = (page: Page) => pressButton(page, BUY_LABEL);

const pressRestore = (page: Page) => pressButton(page, 'Restore purchase');

const delayStoreAfterPrice = async (page: Page) => {
  await page.getByText(BUY_LABEL).waitFor();
  await changeScenario(page, { storeStatus: 'delayed' });
};

export const scenes: Scene[] = [
  { name: 'purchase', path, variants: ALL_VARIANTS },
  { name: 'purchase-loading', path, scenario: { storeStatus: 'delayed' } },
  {
    name: 'purchase-offline',
    path,
    scenario: { isOnline: false },
    variants: ['red'],
  },
  { name: 'purchase-no-store', path, scenario: { storeStatus: 'unavailable' } },
  {
    name: 'purchase-purchasing',
    path,
    prepare: async (page) => {
      await delayStoreAfterPrice(page);
      await pressBuy(page);
    },
    variants: ['red'],
  },
  {
    name: 'purchase-pending',
    path,
    scenario: { purchaseResult: 'pending' },
    prepare: pressBuy,
  },
  {
    name: 'purchase-cancelled',
    path,
    scenario: { purchaseResult: 'cancelled' },
    prepare: pressBuy,
  },
  {
    name: 'purchase-refused',
    path,
    scenario: { purchaseResult: 'error', storePrice: 'Rp 79.000,00' },
    prepare: pressBuy,
    variants: ['small', 'landscape', 'red'],
  },
  {
    name: 'purchase-timed-out',
    path,
    prepare: async (page) => {
      await delayStoreAfterPrice(page);
      await page.clock.install();
      await pressBuy(page);
      await page.clock.fastForward('05:00');
    },
  },
  { name: 'purchase-completed', path, prepare: pressBuy, variants: ['red'] },
  { name: 'purchase-owned', path, settings: { adsRemoved: true } },
  {
    name: 'purchase-restoring',
    path,
    prepare: async (page) => {
      await delayStoreAfterPrice(page);
      await pressRestore(page);
    },
  },
  { name: 'purchase-nothing-to-restore', path, prepare: pressRestore },
  {
    name: 'purchase-settings-restoring',
    path: '/more/settings',
    scenario: { storeStatus: 'delayed' },
    prepare: pressRestore,
  },
  {
    name: 'purchase-settings-nothing-to-restore',
    path: '/more/settings',
    prepare: pressRestore,
    variants: ['small', 'red'],
  },
  {
    name: 'purchase-ad',
    places: [BALANCED_ROCK],
    prepare: scrollToEnd,
    variants: ['small', 'red'],
  },
];
