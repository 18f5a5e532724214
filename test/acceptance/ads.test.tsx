import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { BILLING_TIMEOUT_MS } from '@/actions/purchase';
import { AD_TIMEOUT_MS, AdBanner } from '@/screens/ads/AdBanner';
import { createAdSlot } from '@/services/device/ad-slot.service';

import {
  advanceTime,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
} from '../app';
import {
  BUY_LABEL,
  expectPlanWithAd,
  expectPlanWithoutAd,
  queryAd,
  REMOVE_ADS_PATH,
  renderRemoveAds,
} from '../purchase';

const TABS_WITH_ADS = ['Plan', 'Calendar', 'Tools', 'More'];
const SETTINGS_PATH = '/more/settings';
const RESTORE_PATHS = [REMOVE_ADS_PATH, SETTINGS_PATH];

describe('ads', () => {
  it.each(TABS_WITH_ADS)('show on %s until the purchase', async (tabName) => {
    const { changeScenario } = await renderApp();
    await pressTab(tabName);
    expect(queryAd()).toBeOnTheScreen();
    await changeScenario({ accountEntitlement: 'owned' });
    expect(queryAd()).toBeNull();
  });

  it.each(['/sky', '/tools/npf'])('do not show at %s', async (path) => {
    await renderApp({ path });
    expect(queryAd()).toBeNull();
  });

  it('disappear when the device goes offline', async () => {
    const { changeScenario } = await renderApp();
    await changeScenario({ isOnline: false });
    await expectPlanWithoutAd();
  });

  it('appear when the device goes online', async () => {
    const { changeScenario } = await renderApp({
      scenario: { isOnline: false },
    });
    await changeScenario({ isOnline: true });
    await expectPlanWithAd();
  });

  it.each([
    { scenario: { isOnline: false } },
    { settings: { adsRemoved: true } },
  ])('are not requested with %j', async (options) => {
    const loadAd = jest.fn();
    await renderApp({ ...options, services: { adSlot: { loadAd } } });
    expect(loadAd).not.toHaveBeenCalled();
  });

  it.each(['delayed', 'refused', 'failed'])(
    'render nothing when %s',
    async (adResponse) => {
      await renderApp({ scenario: { adResponse } });
      const hostViews = screen
        .UNSAFE_getByType(AdBanner)
        .findAll(({ type }) => typeof type === 'string');
      expect(hostViews).toHaveLength(0);
    },
  );

  it('are discarded if they load after the timeout', async () => {
    const { changeScenario } = await renderApp({
      scenario: { adResponse: 'delayed' },
    });
    await advanceTime(AD_TIMEOUT_MS);
    await changeScenario({ adResponse: 'loaded' });
    await expectPlanWithoutAd();
  });
});

describe('house ads', () => {
  it('are labelled "Ad"', async () => {
    await renderApp({ services: { adSlot: createAdSlot() } });
    expect(screen.getByText('Ad')).toBeOnTheScreen();
  });

  it.each([
    ['/sky', 0],
    ['/tools/npf', 1],
    ['/more/recipes', 2],
    ['/sky', 3],
  ])('open %s after %d earlier ads', async (expectedPath, adCount) => {
    const adSlot = createAdSlot();
    await Promise.all(Array.from({ length: adCount }, adSlot.loadAd));
    await renderApp({ services: { adSlot } });
    await pressElement(screen.getByRole('link', { name: /^Ad: / }));
    expect(screen).toHavePathname(expectedPath);
  });
});

describe.each(RESTORE_PATHS)('Restore purchase at %s', (path) => {
  it('removes ads again after a reinstall (acceptance check 10)', async () => {
    const { changeScenario, restartApp } = await renderRemoveAds();
    await expectPlanWithAd();
    await pressTab('More');
    await pressButton(BUY_LABEL);
    await expectPlanWithoutAd();

    await changeScenario({ isAccountSynced: false });
    await AsyncStorage.clear();
    await restartApp(path);
    await expectPlanWithAd();

    await pressTab('More');
    await pressButton('Restore purchase');
    await expectPlanWithoutAd();
  });

  it('confirms a restored purchase', async () => {
    await renderApp({
      path,
      scenario: { accountEntitlement: 'owned', isAccountSynced: false },
    });
    await pressButton('Restore purchase');
    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });

  it.each([
    [{}, /^Nothing to restore/],
    [{ storeStatus: 'unavailable' }, /^Restoring did not finish/],
  ])('with %j leaves ads on and says %s', async (scenario, expected) => {
    await renderApp({ path, scenario });
    await pressButton('Restore purchase');
    expect(screen.getByText(expected)).toBeOnTheScreen();
    await expectPlanWithAd();
  });

  it('asks for a connection when offline', async () => {
    await renderApp({ path, scenario: { isOnline: false } });
    await pressButton('Restore purchase');
    expect(screen.getByText(/^Connect to restore/)).toBeOnTheScreen();
  });

  it('reports a timeout', async () => {
    await renderApp({ path, scenario: { storeStatus: 'delayed' } });
    await pressButton('Restore purchase');
    await advanceTime(BILLING_TIMEOUT_MS);
    expect(screen.getByText(/^Restoring did not finish/)).toBeOnTheScreen();
  });
});

describe('a failed restore', () => {
  it('can be retried from Settings', async () => {
    const { changeScenario } = await renderApp({
      path: SETTINGS_PATH,
      scenario: {
        accountEntitlement: 'owned',
        isAccountSynced: false,
        storeStatus: 'unavailable',
      },
    });
    await pressButton('Restore purchase');
    await changeScenario({ storeStatus: 'available' });
    await pressButton('Try again');
    await expectPlanWithoutAd();
  });

  it.each([
    [{ accountEntitlement: 'none' }, /^Nothing to restore/, 0],
    [{ storeStatus: 'unavailable' }, /^Restoring did not finish/, 0],
    [
      { storeStatus: 'delayed' },
      /^Restoring did not finish/,
      BILLING_TIMEOUT_MS,
    ],
  ])('with %j does not bring ads back', async (scenario, expected, delayMs) => {
    await renderApp({
      path: SETTINGS_PATH,
      settings: { adsRemoved: true },
      scenario,
    });
    await pressButton('Restore purchase');
    await advanceTime(delayMs);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    await expectPlanWithoutAd();
  });
});
