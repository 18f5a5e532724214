import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BILLING_TIMEOUT_MS } from '@/actions/purchase';
import { PRICE_TIMEOUT_MS } from '@/hooks/useProductPrice';

import { advanceTime, pressButton, renderApp } from '../app';
import {
  BUY_LABEL,
  expectPlanWithAd,
  expectPlanWithoutAd,
  REMOVE_ADS_PATH,
  renderRemoveAds,
} from '../purchase';

const RETRY_LABEL = 'Try again for $4.99';

const getButton = (name) => screen.getByRole('button', { name });

const startDelayedPurchase = async () => {
  const app = await renderRemoveAds();
  await app.changeScenario({ storeStatus: 'delayed' });
  await pressButton(BUY_LABEL);
  return app;
};

describe('the Remove ads offer', () => {
  it("shows the store's price as the store formats it", async () => {
    await renderRemoveAds({ storePrice: '5,49 €' });
    expect(getButton('Remove ads for 5,49 €')).toBeEnabled();
  });

  it('says that it is one payment and that all tools stay free', async () => {
    await renderRemoveAds();
    expect(screen.getByText('One payment')).toBeOnTheScreen();
    expect(screen.getByText('All tools stay free')).toBeOnTheScreen();
  });

  it('cannot be bought before the price has loaded', async () => {
    await renderRemoveAds({ storeStatus: 'delayed' });
    expect(getButton('Getting the price…')).toBeDisabled();
  });

  it('shows "Connect to buy." offline', async () => {
    await renderRemoveAds({ isOnline: false });
    expect(getButton('Connect to buy.')).toBeDisabled();
  });

  it('loads the price when the device goes online', async () => {
    const { changeScenario } = await renderRemoveAds({ isOnline: false });
    await changeScenario({ isOnline: true });
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  it('reports a price timeout', async () => {
    await renderRemoveAds({ storeStatus: 'delayed' });
    await advanceTime(PRICE_TIMEOUT_MS);
    expect(screen.getByText(/^The store is not available/)).toBeOnTheScreen();
  });

  it('retries a failed price request', async () => {
    const { changeScenario } = await renderRemoveAds({
      storeStatus: 'unavailable',
    });
    await changeScenario({ storeStatus: 'available' });
    await pressButton('Try again');
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('a purchase in progress', () => {
  it('disables buying and restoring', async () => {
    await startDelayedPurchase();
    expect(getButton('Waiting for the store…')).toBeDisabled();
    expect(getButton('Restore purchase')).toBeDisabled();
  });

  it('starts once for two taps before the next render', async () => {
    const { getScenario } = await renderRemoveAds();
    const button = getButton(BUY_LABEL);
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(getScenario().purchaseRequestCount).toBe(1);
  });
});

describe('a successful purchase', () => {
  it('replaces the offer with the owned state', async () => {
    await renderRemoveAds();
    await pressButton(BUY_LABEL);
    expect(screen.getByText('Purchased')).toBeOnTheScreen();
    expect(screen.queryByText(BUY_LABEL)).toBeNull();
  });

  it('is remembered at a launch without a store', async () => {
    const { changeScenario, restartApp } = await renderRemoveAds();
    await pressButton(BUY_LABEL);
    await changeScenario({ storeStatus: 'unavailable' });
    await restartApp();
    await expectPlanWithoutAd();
  });

  it('is acknowledged only once it has been saved', async () => {
    const { changeScenario, getScenario } = await renderRemoveAds();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(BUY_LABEL);
    expect(getScenario().isTransactionFinished).toBe(false);

    await changeScenario({ isForeground: false });
    await changeScenario({ isForeground: true });
    expect(getScenario().isTransactionFinished).toBe(true);
  });

  it('is acknowledged when a lost connection returns', async () => {
    const { changeScenario, getScenario } = await renderRemoveAds();
    await changeScenario({ accountEntitlement: 'owned', isOnline: false });
    expect(getScenario().isTransactionFinished).toBe(false);

    await changeScenario({ isOnline: true });
    expect(getScenario().isTransactionFinished).toBe(true);
  });
});

describe('an unsuccessful purchase', () => {
  it.each([
    ['cancelled', 'Purchase cancelled. You were not charged.'],
    ['error', /^The purchase did not go through/],
    ['pending', /^The store has not confirmed your payment/],
  ])('explains "%s" and leaves ads on', async (purchaseResult, expected) => {
    await renderRemoveAds({ purchaseResult });
    await pressButton(BUY_LABEL);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    await expectPlanWithAd();
  });

  it('can be retried after a refusal', async () => {
    const { changeScenario } = await renderRemoveAds({
      purchaseResult: 'error',
    });
    await pressButton(BUY_LABEL);
    await changeScenario({ purchaseResult: 'success' });
    await pressButton(RETRY_LABEL);
    await expectPlanWithoutAd();
  });

  it('offers a retry and leaves ads on after a timeout', async () => {
    await startDelayedPurchase();
    await advanceTime(BILLING_TIMEOUT_MS);
    expect(screen.getByText(/did not answer in time/)).toBeOnTheScreen();
    expect(getButton(RETRY_LABEL)).toBeEnabled();
    await expectPlanWithAd();
  });

  it('is not reported again on the next visit', async () => {
    await renderRemoveAds({ purchaseResult: 'error' });
    await pressButton(BUY_LABEL);
    await pressButton('Back');
    await act(async () => router.navigate(REMOVE_ADS_PATH));
    await advanceTime();
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('a pending payment', () => {
  it('blocks a second purchase after a relaunch', async () => {
    await renderRemoveAds({ accountEntitlement: 'pending' });
    expect(getButton('Payment pending')).toBeDisabled();
  });

  it('allows a new purchase once it has been declined', async () => {
    const { changeScenario } = await renderRemoveAds({
      accountEntitlement: 'pending',
    });
    await changeScenario({ isForeground: false, accountEntitlement: 'none' });
    await changeScenario({ isForeground: true });
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('a late purchase is granted and acknowledged', () => {
  it('after a timeout', async () => {
    const { changeScenario, getScenario } = await startDelayedPurchase();
    await advanceTime(BILLING_TIMEOUT_MS);
    await changeScenario({ storeStatus: 'available' });
    expect(getScenario().isTransactionFinished).toBe(true);
    await expectPlanWithoutAd();
  });

  it('when it is approved after the screen has closed', async () => {
    const { changeScenario, getScenario } = await renderRemoveAds({
      purchaseResult: 'pending',
    });
    await pressButton(BUY_LABEL);
    await pressButton('Back');
    await changeScenario({ accountEntitlement: 'owned' });
    expect(getScenario().isTransactionFinished).toBe(true);
    await expectPlanWithoutAd();
  });

  it('when it completed while the app was closed', async () => {
    const { getScenario } = await renderApp({
      scenario: { accountEntitlement: 'owned' },
    });
    expect(getScenario().isTransactionFinished).toBe(true);
    await expectPlanWithoutAd();
  });
});

describe('launch', () => {
  it.each([
    { storeStatus: 'unavailable' },
    { storeStatus: 'delayed' },
    { isOnline: false },
  ])('shows Plan and no store message with %j', async (scenario) => {
    await renderApp({ scenario });
    expect(screen.getByText('Solar noon')).toBeOnTheScreen();
    expect(screen.queryByText(/store/i)).toBeNull();
  });

  it('announces a purchase only the first time', async () => {
    const { restartApp } = await renderApp({
      scenario: { accountEntitlement: 'owned' },
    });
    expect(screen.getByText('Ads removed. Thank you!')).toBeOnTheScreen();
    await restartApp();
    expect(screen.queryByText('Ads removed. Thank you!')).toBeNull();
  });
});
