import {
  BALANCED_ROCK,
  LAKE_TEKAPO,
  LONG_NAME_PLACE,
  SVALBARD,
  THINGVELLIR,
} from '../../dev/sample-places';
import { pressButton, scrollToEnd } from '../app-page';
import { ALL_VARIANTS, type Scene } from '../scene';

const places = [BALANCED_ROCK];

const OLD_GPS_FIX = {
  lat: 48,
  lon: 11,
  accuracyM: 12,
  timezone: 'Europe/Berlin',
  at: '2027-05-09T08:00:00Z',
};

export const scenes: Scene[] = [
  { name: 'plan', places, variants: ALL_VARIANTS },
  {
    name: 'plan-scrolled',
    places,
    prepare: scrollToEnd,
    variants: ['small', 'red', '12-hour'],
  },
  {
    name: 'plan-daylight',
    places,
    scenario: { frozenTime: '2027-05-12T21:00Z' },
  },
  {
    name: 'plan-golden-hour',
    places,
    scenario: { frozenTime: '2027-05-13T02:00Z' },
  },
  {
    name: 'plan-blue-hour',
    places,
    scenario: { frozenTime: '2027-05-13T02:45Z' },
  },
  {
    name: 'plan-full-moon',
    places,
    scenario: { frozenTime: '2027-05-20T06:00Z' },
  },
  {
    name: 'plan-winter',
    places,
    scenario: { frozenTime: '2027-01-09T05:00Z' },
  },
  {
    name: 'plan-southern',
    places: [LAKE_TEKAPO],
    scenario: { frozenTime: '2027-07-03T09:00Z' },
  },
  {
    name: 'plan-no-darkness',
    places: [THINGVELLIR],
    scenario: { frozenTime: '2027-06-21T22:00Z' },
  },
  {
    name: 'plan-polar-day',
    places: [SVALBARD],
    scenario: { frozenTime: '2027-06-21T10:00Z' },
  },
  {
    name: 'plan-polar-night',
    places: [SVALBARD],
    scenario: { frozenTime: '2027-12-21T14:00Z' },
  },
  { name: 'plan-long-name', places: [LONG_NAME_PLACE], variants: ['small'] },
  {
    name: 'plan-date-picker',
    places,
    prepare: (page) => pressButton(page, /^Change date/),
    variants: ['small', 'landscape', 'red'],
  },
  {
    name: 'plan-year-picker',
    places,
    prepare: async (page) => {
      await pressButton(page, /^Change date/);
      await pressButton(page, /^Change year/);
    },
  },
  {
    name: 'plan-time-picker',
    places,
    prepare: (page) => pressButton(page, /^Change time/),
    variants: ['12-hour', 'red'],
  },
  {
    name: 'plan-first-run',
    scenario: { locationPermission: 'undetermined' },
    variants: ['red'],
  },
  {
    name: 'plan-gps-denied',
    scenario: { locationPermission: 'denied' },
    variants: ['small'],
  },
  { name: 'plan-gps-waiting', scenario: { gpsSignal: 'searching' } },
  { name: 'plan-gps-failed', scenario: { gpsSignal: 'unavailable' } },
  {
    name: 'plan-gps-approximate',
    scenario: { gpsAccuracyM: 1500 },
    prepare: (page) => page.getByText('approximate').waitFor(),
  },
  {
    name: 'plan-gps-stale',
    scenario: { gpsSignal: 'unavailable' },
    stores: { location: { activePlaceId: 'gps', lastGps: OLD_GPS_FIX } },
  },
  { name: 'storage-corrupt', places, stores: { settings: '{"version":1,"da' } },
  { name: 'not-found', path: '/missing' },
];
