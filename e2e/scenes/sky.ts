import type { Page } from 'playwright-core';

import { DEFAULT_SKY_SETTINGS, type SkySettings } from '@/types/sky';

import type { Scenario } from '../../dev/fakes';
import {
  BALANCED_ROCK,
  LAKE_TEKAPO,
  LONG_NAME_PLACE,
} from '../../dev/sample-places';
import { pressButton } from '../app-page';
import { ALL_VARIANTS, type Scene } from '../scene';

const DAYLIGHT = { frozenTime: '2027-05-12T23:30Z' };
const GOLDEN_HOUR = { frozenTime: '2027-05-13T01:58Z' };
const BLUE_HOUR = { frozenTime: '2027-05-09T02:42Z' };
const MOONLIGHT = { frozenTime: '2027-05-24T08:30Z' };
const CONJUNCTION = { frozenTime: '2027-05-07T02:05Z' };
const FACING_SUN = { ...DAYLIGHT, phoneAzimuthDeg: 266, phoneAltitudeDeg: 19 };

const openSky = (
  settings: Partial<SkySettings>,
  scenario: Partial<Scenario> = {},
): Omit<Scene, 'name'> => ({
  path: '/sky',
  places: [BALANCED_ROCK],
  stores: { sky: { ...DEFAULT_SKY_SETTINGS, ...settings } },
  scenario: { cameraPermission: 'granted', ...scenario },
});

const openCamera = (scenario?: Partial<Scenario>) =>
  openSky({ mode: 'camera' }, scenario);
const openMap = (scenario?: Partial<Scenario>) =>
  openSky({ mode: 'map' }, scenario);
const openDial = (scenario?: Partial<Scenario>) =>
  openSky({ mode: 'dial' }, scenario);

const startAlignment = (page: Page) => pressButton(page, 'Align the compass');

export const scenes: Scene[] = [
  { name: 'sky-map', ...openMap(), variants: ALL_VARIANTS },
  { name: 'sky-map-daylight', ...openMap(DAYLIGHT), variants: ['red'] },
  { name: 'sky-map-golden-hour', ...openMap(GOLDEN_HOUR) },
  { name: 'sky-map-blue-hour', ...openMap(BLUE_HOUR) },
  { name: 'sky-map-conjunction', ...openMap(CONJUNCTION) },
  { name: 'sky-map-moonlight', ...openMap(MOONLIGHT), variants: ['red'] },
  {
    name: 'sky-map-southern',
    ...openMap({ frozenTime: '2027-09-28T11:30Z' }),
    places: [LAKE_TEKAPO],
  },
  {
    name: 'sky-lens',
    ...openSky({ mode: 'map', isLensFrameShown: true }),
    variants: ['small', 'landscape', 'red'],
  },
  {
    name: 'sky-lens-wide',
    ...openSky({
      mode: 'map',
      isLensFrameShown: true,
      focalLengthMm: 14,
      isPortrait: true,
    }),
  },
  {
    name: 'sky-lens-telephoto',
    ...openSky(
      { mode: 'map', isLensFrameShown: true, focalLengthMm: 600 },
      { frozenTime: '2027-01-18T06:00Z' },
    ),
  },
  {
    name: 'sky-lens-sheet',
    ...openSky({ mode: 'map', isLensFrameShown: true }),
    prepare: (page) => pressButton(page, 'Change lens and camera'),
    variants: ['red'],
  },
  { name: 'sky-camera', ...openCamera(), variants: ALL_VARIANTS },
  {
    name: 'sky-camera-daylight',
    ...openCamera({ ...FACING_SUN, phoneRollDeg: 6 }),
  },
  {
    name: 'sky-camera-field-of-view',
    ...openCamera(),
    prepare: (page) =>
      page.getByRole('switch', { name: 'Adjust field of view' }).click(),
    variants: ['small'],
  },
  {
    name: 'sky-camera-poor-compass',
    ...openCamera({
      isHeadingAccurate: false,
      gpsCoordinates: { lat: 39.74, lon: -104.99 },
    }),
    places: [LONG_NAME_PLACE],
    prepare: (page) => page.getByText('figure of eight').waitFor(),
    variants: ['small'],
  },
  {
    name: 'sky-camera-intro',
    ...openCamera({ cameraPermission: 'undetermined' }),
    variants: ['small', 'landscape', 'red'],
  },
  {
    name: 'sky-camera-denied',
    ...openCamera({ cameraPermission: 'denied' }),
    variants: ['small', 'landscape', 'red'],
  },
  { name: 'sky-camera-failed', ...openCamera({ isCameraWorking: false }) },
  {
    name: 'sky-camera-unsupported',
    ...openCamera({ hasMotionSensors: false }),
  },
  {
    name: 'sky-align-star',
    ...openCamera({
      phoneAzimuthDeg: 252,
      phoneAltitudeDeg: 49,
      compassErrorDeg: 12,
    }),
    prepare: startAlignment,
    variants: ['small', 'landscape', 'red'],
  },
  {
    name: 'sky-align-sun',
    ...openCamera({ ...FACING_SUN, compassErrorDeg: 9 }),
    prepare: startAlignment,
  },
  {
    name: 'sky-align-no-target',
    ...openCamera({ frozenTime: '2027-05-28T02:50Z' }),
    prepare: startAlignment,
  },
  {
    name: 'sky-aligned',
    ...openCamera({
      phoneAzimuthDeg: 252,
      phoneAltitudeDeg: 49,
      compassErrorDeg: 12,
    }),
    prepare: async (page) => {
      await startAlignment(page);
      await page.getByRole('img', { name: /^Camera view/ }).waitFor();
      await pressButton(page, 'Align');
    },
  },
  { name: 'sky-dial', ...openDial(), variants: ALL_VARIANTS },
  { name: 'sky-dial-daylight', ...openDial(DAYLIGHT) },
  { name: 'sky-dial-golden-hour', ...openDial(GOLDEN_HOUR) },
  {
    name: 'sky-no-location',
    path: '/sky',
    scenario: { locationPermission: 'denied' },
  },
];
