import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { BALANCED_ROCK } from '../dev/sample-places';
import { fillField, openApp, pressButton, pressTab } from './app-page';
import { launchBrowser } from './browser';
import { startDevServer } from './dev-server';

let browser;
let server;

before(async () => {
  [browser, server] = await Promise.all([
    launchBrowser(),
    startDevServer('dev'),
  ]);
});

after(async () => {
  server?.stop();
  await browser?.close();
});

/** Also fails on a console error, an exception or a request to another host. */
const testFlow = (title, options, runFlow) =>
  test(title, async () => {
    const { page, faults } = await openApp(browser, server.url, options);
    await runFlow(page);
    assert.deepEqual(faults, []);
    await page.close();
  });

const waitForVisible = (locator) =>
  locator.filter({ visible: true }).first().waitFor();
const expectText = (page, text) => waitForVisible(page.getByText(text));
const expectLabel = (page, label) => waitForVisible(page.getByLabel(label));

const dragScrubberLeft = async (page) => {
  const { x, y } = await page
    .getByRole('slider', { name: 'Time scrubber' })
    .boundingBox();
  await page.mouse.move(x + 300, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 20, { steps: 10 });
  await page.mouse.up();
};

testFlow(
  'a landscape photographer adds a place, reads the light and saves a moon shot',
  {
    scenario: {
      locationPermission: 'undetermined',
      frozenTime: '2027-06-01T10:00Z',
    },
  },
  async (page) => {
    await pressButton(page, 'Add a location');
    await fillField(page, 'Coordinates', '48°00′N 11°00′E');
    await fillField(page, 'Name', 'Jetty');
    await pressButton(page, 'Save');

    await pressButton(page, /^Change date/);
    await pressButton(page, 'Mon 21 Jun 2027');
    await expectText(page, 'Golden hour 20:30–21:44');
    await page.getByText('Choose a date').waitFor({ state: 'hidden' });

    await dragScrubberLeft(page);
    await page.getByLabel('Change time, 12:00').waitFor({ state: 'hidden' });

    await pressButton(page, 'Find a shot');
    await pressButton(page, 'Moon');
    await fillField(page, 'Landmark coordinates', '47.974, 11.183');
    await fillField(page, 'Height above the camera', '230');
    await pressButton(page, 'Find dates');
    await page
      .getByRole('button', { name: /^Save .* at / })
      .first()
      .click();
    await fillField(page, 'Title', 'Moon over the abbey');
    await pressButton(page, 'Save');

    await page.goto(server.url);
    await expectText(page, 'Moon over the abbey');
  },
);

testFlow(
  'an astrophotographer picks a night, finds the core and works out the exposure',
  { places: [BALANCED_ROCK] },
  async (page) => {
    await pressTab(page, 'Calendar');
    await pressButton(page, /^Mon 31 May, \d/);
    await pressButton(page, 'Plan this night');
    await expectText(page, /^Monday night/);

    await pressTab(page, 'Sky');
    await pressButton(page, 'Continue');
    await expectText(page, 'Find a shot here');
    await page.getByText('Sky map', { exact: true }).click();
    await expectText(page, /^Core · .* high/);

    await pressTab(page, 'Tools');
    await pressButton(page, 'NPF');
    await fillField(page, 'Focal length', '20');
    await fillField(page, 'Aperture', 'f/1,8');
    await fillField(page, 'Pixel pitch', '5.9');
    await expectLabel(page, /, 12\.0\ss$/);
  },
);

testFlow(
  'a photographer without a signal uses a calculator, a recipe and the glossary',
  { scenario: { isOnline: false } },
  async (page) => {
    await expectText(page, 'Current position');
    await page.getByRole('switch', { name: 'Red mode' }).click();

    await pressTab(page, 'Tools');
    await pressButton(page, 'ND filter');
    await fillField(page, 'Shutter speed', '1/60');
    await fillField(page, 'Filter (stops or ND number)', 'ND1000');
    await expectLabel(page, /, 17\.1\ss$/);

    await pressTab(page, 'More');
    await pressButton(page, 'Glossary');
    await page.getByRole('searchbox').fill('quasar');
    await expectText(page, 'No matching term.');
    await pressButton(page, 'Back');

    await pressButton(page, 'Recipes');
    await pressButton(page, 'Pinpoint stars');
    await pressButton(page, 'Open in calculator');
    // log2(1.8² / 10) − log2(5000 / 100)
    await expectLabel(page, /^Exposure value.*−7\.3/);
  },
);
