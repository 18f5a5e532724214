import type { Page } from 'playwright-core';

import type { WatchPayload } from '@/stores/persistence/watch-payload';
import type { NamedSite } from '@/types/location';

import {
  BALANCED_ROCK,
  LAKE_TEKAPO,
  LONG_NAME_PLACE,
  SVALBARD,
  THINGVELLIR,
} from '../../dev/sample-places';
import {
  createPayloadText,
  NEWER_PAYLOAD_TEXT,
  TRUNCATED_PAYLOAD_TEXT,
} from '../../watch/dev/sample-payloads';
import type { Scene } from '../scene';

const ALL_PAGES = ['face', 'sun', 'light', 'moon', 'milky-way', 'location'];

interface GlanceState {
  name: string;
  site: NamedSite;
  frozenTime: string;
  pageNames: string[];
  preferences?: Partial<WatchPayload>;
  /** Arrives after the valid payload. */
  rejectedPayloadText?: string;
}

const MAY_AFTERNOON = { site: BALANCED_ROCK, frozenTime: '2027-05-11T23:08Z' };

const GLANCE_STATES: GlanceState[] = [
  { ...MAY_AFTERNOON, name: 'day', pageNames: ALL_PAGES },
  {
    ...MAY_AFTERNOON,
    name: 'red',
    pageNames: ALL_PAGES,
    preferences: { isRedMode: true },
  },
  {
    name: 'night',
    site: LAKE_TEKAPO,
    frozenTime: '2027-07-03T07:20Z',
    pageNames: ['face'],
  },
  {
    name: '12-hour',
    site: { ...THINGVELLIR, name: LONG_NAME_PLACE.name },
    frozenTime: '2027-08-17T21:48Z',
    pageNames: ALL_PAGES,
    preferences: { clockFormat: '12' },
  },
  {
    name: 'long-countdown',
    site: SVALBARD,
    frozenTime: '2027-02-01T13:30Z',
    pageNames: ['face'],
    preferences: { clockFormat: '12' },
  },
  {
    name: 'white-night',
    site: THINGVELLIR,
    frozenTime: '2027-06-21T10:00Z',
    pageNames: ['face', 'light'],
    preferences: { clockFormat: '12' },
  },
  {
    name: 'polar-day',
    site: SVALBARD,
    frozenTime: '2027-06-21T10:00Z',
    pageNames: ['face', 'sun', 'light'],
  },
  {
    name: 'polar-night',
    site: SVALBARD,
    frozenTime: '2027-12-21T14:00Z',
    pageNames: ['face'],
  },
  {
    ...MAY_AFTERNOON,
    name: 'newer',
    pageNames: ['face', 'sync'],
    rejectedPayloadText: NEWER_PAYLOAD_TEXT,
  },
  {
    ...MAY_AFTERNOON,
    name: 'unreadable',
    pageNames: ['sync'],
    rejectedPayloadText: TRUNCATED_PAYLOAD_TEXT,
  },
];

const scrollToPage = (page: Page, pageName: string) =>
  page
    .getByTestId(`${pageName}-page`)
    .evaluate((element) => element.scrollIntoView());

const createPageScenes = (state: GlanceState): Scene[] => {
  const payloadText = createPayloadText(state.site, state.preferences);
  return state.pageNames.map((pageName) => ({
    name: `watch-${state.name}-${pageName}`,
    stores: { watch: payloadText },
    scenario: {
      frozenTime: state.frozenTime,
      watchPayloadText: state.rejectedPayloadText ?? payloadText,
    },
    // The watch ignores this; it turns on the runner's pixel check.
    settings: { isRedMode: state.preferences?.isRedMode },
    prepare: (page) => scrollToPage(page, pageName),
  }));
};

const expandWatchSizes = (scene: Scene): Scene[] =>
  (['small', 'large'] as const).map((size) => ({
    ...scene,
    name: `${scene.name}.${size}`,
    projectDirectory: 'watch/dev',
    device: `${size}Watch`,
  }));

const watchScenes = [
  { name: 'watch-never-synced' },
  ...GLANCE_STATES.flatMap(createPageScenes),
].flatMap(expandWatchSizes);

const phoneScenes = (
  ['connected', 'disconnected', 'unavailable', 'failing'] as const
).map((watchConnection): Scene => ({
  name: `settings-watch-${watchConnection}`,
  path: '/more/settings',
  places: [BALANCED_ROCK],
  scenario: { watchConnection },
  variants: watchConnection === 'connected' ? ['small', 'red'] : [],
  prepare: (page) =>
    page.getByRole('button', { name: 'Sync now' }).scrollIntoViewIfNeeded(),
}));

export const scenes: Scene[] = [...watchScenes, ...phoneScenes];
