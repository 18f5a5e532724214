import type { Page } from 'playwright-core';

import { MAX_PLACE_COUNT } from '@/types/location';

import {
  AMMERSEE,
  BALANCED_ROCK,
  createPlace,
  LAKE_TEKAPO,
  LONG_NAME_PLACE,
  SAMPLE_PLACES,
  SVALBARD,
  THINGVELLIR,
} from '../../dev/sample-places';
import { pressButton, scrollToEnd } from '../app-page';
import { ALL_VARIANTS, type Scene } from '../scene';

const NEARBY_PLACES = [
  BALANCED_ROCK,
  createPlace({
    name: 'Trona Pinnacles',
    lat: 35.62,
    lon: -117.37,
    timezone: 'America/Los_Angeles',
  }),
  createPlace({
    name: 'Oxbow Bend',
    lat: 43.87,
    lon: -110.55,
    timezone: 'America/Denver',
  }),
  createPlace({
    name: 'Big Bend',
    lat: 29.25,
    lon: -103.25,
    timezone: 'America/Chicago',
  }),
];

const MANY_PLACES = Array.from({ length: MAX_PLACE_COUNT }, (_, index) =>
  createPlace({
    ...BALANCED_ROCK,
    id: `place-${index}`,
    name: `Viewpoint ${index + 1}`,
    lat: 50 - index / 40,
  }),
);

const swipeLeft = async (page: Page): Promise<void> => {
  await page.mouse.move(300, 350);
  await page.mouse.down();
  await page.mouse.move(100, 350, { steps: 8 });
  await page.mouse.up();
};

const selectView = (page: Page, name: string): Promise<void> =>
  page.getByText(name, { exact: true }).click();

const openView = async (page: Page, name: string): Promise<void> => {
  await selectView(page, name);
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
};

const openYear = (page: Page) => openView(page, 'Year');
const openCompare = (page: Page) => openView(page, 'Compare');

/** Sets the clock to `date` and opens its night. */
const showNight = (date: string): Partial<Scene> => ({
  scenario: { frozenTime: `${date}T12:00Z` },
  prepare: (page) => pressButton(page, /, Today$/),
});

const calendarScenes: Scene[] = [
  { name: 'calendar', variants: ALL_VARIANTS },
  {
    name: 'calendar-scrolled',
    prepare: scrollToEnd,
    variants: ['small', 'red', '12-hour'],
  },
  { name: 'calendar-swiped', prepare: swipeLeft },
  {
    name: 'calendar-events',
    places: [AMMERSEE],
    scenario: { frozenTime: '2026-08-01T12:00Z' },
    variants: ['small'],
  },
  {
    name: 'calendar-out-of-season',
    prepare: (page) => page.getByText(/^Next core night/).waitFor(),
    scenario: { frozenTime: '2027-12-09T20:00Z' },
    variants: ['red'],
  },
  {
    name: 'calendar-polar-day',
    places: [SVALBARD],
    scenario: { frozenTime: '2027-06-21T10:00Z' },
  },
  {
    name: 'calendar-no-location',
    places: [],
    scenario: { locationPermission: 'undetermined' },
  },
  {
    name: 'calendar-night',
    ...showNight('2027-05-11'),
    variants: ['small', 'red', '12-hour'],
  },
  {
    name: 'calendar-night-full-moon',
    places: [AMMERSEE],
    ...showNight('2027-07-18'),
  },
  {
    name: 'calendar-night-solar-eclipse',
    places: [AMMERSEE],
    ...showNight('2026-08-12'),
    variants: ['red', 'tablet-portrait'],
  },
  {
    name: 'calendar-night-lunar-eclipse',
    places: [AMMERSEE],
    ...showNight('2028-12-31'),
  },
  {
    name: 'calendar-night-no-darkness',
    places: [THINGVELLIR],
    ...showNight('2027-06-21'),
  },
  {
    name: 'calendar-year',
    prepare: openYear,
    variants: ['small', 'landscape', 'tablet', 'red'],
  },
  {
    name: 'calendar-year-southern',
    places: [LAKE_TEKAPO],
    prepare: async (page) => {
      await openYear(page);
      await scrollToEnd(page);
    },
  },
  { name: 'calendar-year-no-core', places: [THINGVELLIR], prepare: openYear },
  {
    name: 'calendar-compare',
    places: NEARBY_PLACES,
    prepare: openCompare,
    variants: ['landscape', 'tablet', 'red'],
  },
  {
    name: 'calendar-compare-weekends',
    places: [LONG_NAME_PLACE, ...SAMPLE_PLACES],
    prepare: async (page) => {
      await openCompare(page);
      await pressButton(page, 'Weekends only');
    },
    variants: ['small'],
  },
  {
    name: 'calendar-compare-loading',
    places: MANY_PLACES,
    prepare: (page) => selectView(page, 'Compare'),
  },
  {
    name: 'calendar-compare-many',
    places: MANY_PLACES,
    prepare: async (page) => {
      await openCompare(page);
      await scrollToEnd(page);
    },
  },
  {
    name: 'calendar-compare-no-core',
    places: [THINGVELLIR, SVALBARD],
    prepare: openCompare,
  },
  { name: 'calendar-compare-empty', prepare: openCompare, variants: ['red'] },
];

export const scenes: Scene[] = calendarScenes.map((scene) => ({
  path: '/calendar',
  places: [BALANCED_ROCK],
  ...scene,
}));
