import type { Browser, Page } from 'playwright-core';

import type { Scenario } from '../dev/fakes';
import { createStorageEntries, type SavedState } from '../dev/saved-state';

/** The first request waits for Metro to build the bundle. */
const NAVIGATION_TIMEOUT_MS = 600_000;

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20 } },
  landscape: {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  tabletPortrait: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  smallWatch: { width: 192, height: 192, insets: {} },
  largeWatch: { width: 227, height: 227, insets: {} },
};

export interface AppOptions extends SavedState {
  /** The route to open; Plan by default. */
  path?: string;
  device?: keyof typeof DEVICES;
  scenario?: Partial<Scenario>;
}

export interface AppPage {
  page: Page;
  /** Console errors, uncaught exceptions and requests to other hosts. */
  faults: string[];
}

/** 03:00 on Wednesday 12 May 2027 at the default GPS position. */
const DEFAULT_TIME = '2027-05-12T09:00Z';

const collectFaults = (page: Page): string[] => {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(`Exception: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error')
      faults.push(`Console error: ${message.text()}`);
  });
  page.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (hostname !== '' && hostname !== 'localhost')
      faults.push(`External request: ${request.url()}`);
  });
  return faults;
};

/** Opens the dev entry in a new browser profile. */
export const openApp = async (
  browser: Browser,
  serverUrl: string,
  options: AppOptions,
): Promise<AppPage> => {
  const { insets, ...viewport } = DEVICES[options.device ?? 'phone'];
  const localStorage = createStorageEntries(options).map(([name, value]) => ({
    name,
    value,
  }));
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    storageState: {
      cookies: [],
      origins: [{ origin: serverUrl, localStorage }],
    },
  });
  const faults = collectFaults(page);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  const scenario = { frozenTime: DEFAULT_TIME, ...options.scenario };
  await page.addInitScript(
    `globalThis.duskarcInitialScenario = ${JSON.stringify(scenario)}`,
  );

  await page.goto(`${serverUrl}${options.path ?? '/'}`, {
    timeout: NAVIGATION_TIMEOUT_MS,
  });
  await page.waitForFunction(() => document.getElementById('root')?.innerText);
  const hasStyles = await page
    .locator('.flex-1')
    .first()
    .evaluate((element) => getComputedStyle(element).flexGrow === '1');
  if (!hasStyles) faults.push('The Tailwind classes have no effect');
  return { page, faults };
};

export const changeScenario = (
  page: Page,
  changes: Partial<Scenario>,
): Promise<void> =>
  page.evaluate((values) => globalThis.setDuskarcScenario(values), changes);

export const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

export const pressTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

export const fillField = (
  page: Page,
  label: string,
  text: string,
): Promise<void> =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);

/** Scrolls the content under the centre of the window to its end. */
export const scrollToEnd = async (page: Page): Promise<void> => {
  await page.locator('#root').hover({ force: true });
  await page.mouse.wheel(0, 100_000);
};
