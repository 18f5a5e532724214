import type { Page } from 'playwright-core';

import { BALANCED_ROCK } from '../../dev/sample-places';
import {
  LONG_TITLE_SHOT,
  MOONRISE_SHOT,
  SAMPLE_SHOTS,
} from '../../dev/sample-shots';
import { fillField, pressButton, scrollToEnd } from '../app-page';
import { ALL_VARIANTS, type Scene } from '../scene';

const places = [BALANCED_ROCK];
const finder = { places, path: '/find-shot' };
const savedShots = { places, stores: { shots: { shots: SAMPLE_SHOTS } } };

const aimFinder = (azimuthDeg: number, altitudeDeg: number) => ({
  places,
  path: `/find-shot?azimuthDeg=${azimuthDeg}&altitudeDeg=${altitudeDeg}`,
});

const fillLandmark = async (page: Page) => {
  await fillField(page, 'Landmark coordinates', '38.72, -109.56');
  await fillField(page, 'Height above the camera', '120');
};

const runSearch = async (page: Page, bodyName: string) => {
  await pressButton(page, bodyName);
  await pressButton(page, 'Find dates');
  await page.getByRole('heading', { name: /match|No date/ }).waitFor();
};

const searchLandmark = async (page: Page) => {
  await fillLandmark(page);
  await runSearch(page, 'Moon');
};

/** Stops the page's timers, and with them the search. */
const startPausedSearch = async (page: Page) => {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  await pressButton(page, 'Find dates');
};

export const scenes: Scene[] = [
  { name: 'shots-finder-empty', ...finder, variants: ['tablet'] },
  {
    name: 'shots-finder',
    ...finder,
    prepare: fillLandmark,
    variants: ['small', 'red', '12-hour'],
  },
  {
    name: 'shots-finder-direction',
    ...aimFinder(162.4, 21.5),
    prepare: (page) => pressButton(page, 'Core'),
    variants: ['small'],
  },
  {
    name: 'shots-take-from-sky',
    ...aimFinder(118, 2),
    prepare: (page) => pressButton(page, 'Take from Sky'),
  },
  {
    name: 'shots-finder-offline-errors',
    ...finder,
    scenario: { isOnline: false },
    prepare: async (page) => {
      await fillField(page, 'Landmark coordinates', '38.73, -109.59');
      await pressButton(page, 'Find dates');
    },
  },
  {
    name: 'shots-finder-tolerance',
    ...aimFinder(118, 2),
    prepare: (page) => pressButton(page, /^Tolerance/),
    variants: ['red'],
  },
  {
    name: 'shots-finder-imprecise-gps',
    path: '/find-shot',
    scenario: { gpsAccuracyM: 1500 },
    prepare: fillLandmark,
  },
  {
    name: 'shots-finder-no-location',
    path: '/find-shot',
    scenario: { locationPermission: 'undetermined' },
  },
  {
    name: 'shots-matches',
    ...finder,
    prepare: searchLandmark,
    variants: ALL_VARIANTS,
  },
  {
    name: 'shots-matches-sun',
    ...aimFinder(270, 0),
    prepare: (page) => runSearch(page, 'Sun'),
    variants: ['red'],
  },
  {
    name: 'shots-matches-core',
    ...aimFinder(162.4, 20.5),
    prepare: (page) => runSearch(page, 'Core'),
  },
  {
    name: 'shots-matches-searching',
    ...aimFinder(118, 2),
    prepare: startPausedSearch,
  },
  {
    name: 'shots-matches-cancelled',
    ...aimFinder(118, 2),
    prepare: async (page) => {
      await startPausedSearch(page);
      await pressButton(page, 'Cancel');
    },
  },
  {
    name: 'shots-matches-unreachable',
    ...aimFinder(20, 0),
    prepare: (page) => runSearch(page, 'Moon'),
  },
  {
    name: 'shots-matches-filtered-out',
    ...aimFinder(180, 50),
    prepare: async (page) => {
      await runSearch(page, 'Sun');
      await pressButton(page, 'Golden or blue hour');
    },
  },
  {
    name: 'shots-editor',
    ...finder,
    prepare: async (page) => {
      await searchLandmark(page);
      await page
        .getByRole('button', { name: /^Save .* at / })
        .first()
        .click();
    },
    variants: ['small', 'red'],
  },
  {
    name: 'shots-list',
    ...savedShots,
    path: '/more/shots',
    variants: ALL_VARIANTS,
  },
  { name: 'shots-list-empty', places, path: '/more/shots' },
  {
    name: 'shots-detail',
    ...savedShots,
    path: `/shots/${MOONRISE_SHOT.id}`,
    variants: ['red'],
  },
  {
    name: 'shots-detail-long-title',
    ...savedShots,
    path: `/shots/${LONG_TITLE_SHOT.id}`,
    device: 'small',
  },
  {
    name: 'shots-plan-card',
    ...savedShots,
    prepare: scrollToEnd,
    variants: ['small', 'red'],
  },
  { name: 'shots-plan-card-empty', places, prepare: scrollToEnd },
];
