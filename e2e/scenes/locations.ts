import type { Page } from 'playwright-core';

import { MAX_PLACE_COUNT } from '@/types/location';

import { createNumberedPlaces } from '../../dev/numbered-places';
import {
  BALANCED_ROCK,
  LONG_NAME_PLACE,
  SAMPLE_PLACES,
} from '../../dev/sample-places';
import { fillField, pressButton } from '../app-page';
import { ALL_VARIANTS, type Scene } from '../scene';

const places = [...SAMPLE_PLACES, LONG_NAME_PLACE];
const maxPlaces = createNumberedPlaces(MAX_PLACE_COUNT);

const LIST = { path: '/locations', places };
const NEW_PLACE = { path: '/locations/new', places };
const EDIT_PLACE = { path: `/locations/${BALANCED_ROCK.id}`, places };

const waitForFix = (page: Page) => page.getByText(/Within/).waitFor();

const waitForTimezone = (page: Page) => page.getByText(/there now/).waitFor();

const searchFor = (query: string) => (page: Page) =>
  page.getByRole('searchbox').fill(query);

export const scenes: Scene[] = [
  {
    name: 'locations',
    ...LIST,
    prepare: waitForFix,
    variants: ALL_VARIANTS,
  },
  {
    name: 'locations-empty',
    path: LIST.path,
    scenario: { locationPermission: 'undetermined' },
    variants: ['red'],
  },
  {
    name: 'locations-gps-denied',
    ...LIST,
    scenario: { locationPermission: 'blocked' },
  },
  {
    name: 'locations-gps-waiting',
    path: LIST.path,
    scenario: { gpsSignal: 'searching' },
  },
  {
    name: 'locations-gps-failed',
    path: LIST.path,
    scenario: { gpsSignal: 'unavailable' },
  },
  {
    name: 'locations-gps-approximate',
    ...LIST,
    scenario: { gpsAccuracyM: 1500 },
    prepare: waitForFix,
  },
  {
    name: 'locations-search',
    ...LIST,
    places: maxPlaces,
    prepare: searchFor('spot 99'),
  },
  { name: 'locations-no-match', ...LIST, prepare: searchFor('Atacama') },
  {
    name: 'locations-deleted',
    ...LIST,
    prepare: async (page) => {
      await pressButton(page, 'Edit Ammersee');
      await pressButton(page, 'Delete place');
    },
  },
  { name: 'place-new', ...NEW_PLACE, variants: ['small', 'red'] },
  {
    name: 'place-new-gps',
    ...NEW_PLACE,
    prepare: async (page) => {
      await pressButton(page, 'Use GPS');
      await waitForTimezone(page);
    },
  },
  {
    name: 'place-new-gps-waiting',
    ...NEW_PLACE,
    scenario: { gpsSignal: 'searching' },
    prepare: (page) => pressButton(page, 'Use GPS'),
  },
  {
    name: 'place-new-gps-denied',
    ...NEW_PLACE,
    scenario: { locationPermission: 'denied' },
    prepare: (page) => pressButton(page, 'Use GPS'),
  },
  {
    name: 'place-new-offline',
    ...NEW_PLACE,
    scenario: { isOnline: false },
    prepare: async (page) => {
      await fillField(page, 'Coordinates', '27°59′24″N 86°49′48″E');
      await fillField(page, 'Name', 'Kala Patthar');
      await waitForTimezone(page);
    },
    variants: ['tablet'],
  },
  {
    name: 'place-new-map-loading',
    ...NEW_PLACE,
    scenario: { mapTiles: 'pending' },
  },
  {
    name: 'place-new-map-timeout',
    ...NEW_PLACE,
    scenario: { mapTiles: 'pending' },
    prepare: (page) => page.getByText(/needs a connection/).waitFor(),
  },
  {
    name: 'place-new-no-map-key',
    ...NEW_PLACE,
    scenario: { hasMapsKey: false },
  },
  {
    name: 'place-new-errors',
    ...NEW_PLACE,
    prepare: async (page) => {
      await fillField(page, 'Coordinates', '98.5, 191');
      await fillField(page, 'Name', `${LONG_NAME_PLACE.name} at dawn`);
      await fillField(page, 'Elevation', '29620');
      await pressButton(page, 'Save');
    },
  },
  { name: 'place-new-limit', ...NEW_PLACE, places: maxPlaces },
  { name: 'place-edit', ...EDIT_PLACE, variants: ALL_VARIANTS },
  {
    name: 'place-timezone',
    ...EDIT_PLACE,
    prepare: (page) => pressButton(page, /^Time zone/),
    variants: ['small', 'landscape', 'red'],
  },
  {
    name: 'place-discard',
    ...EDIT_PLACE,
    prepare: async (page) => {
      await fillField(page, 'Name', 'Arches');
      await pressButton(page, 'Back');
    },
    variants: ['red'],
  },
];
