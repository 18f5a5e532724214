import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { CALCULATOR_IDS, type CalculatorId } from '@/types/calculator';

import { SAMPLE_CAMERAS } from '../../dev/sample-cameras';
import { fillField, pressButton, scrollToEnd } from '../app-page';
import { ALL_VARIANTS, type Scene, type VariantName } from '../scene';

const CALCULATOR_VARIANTS: Partial<Record<CalculatorId, VariantName[]>> = {
  'depth-of-field': ALL_VARIANTS,
  exposure: ['small', 'red'],
  'star-trails': ['small', 'tablet', 'red'],
  'field-of-view': ['small', 'red'],
  'equivalent-focal-length': ['small', 'red'],
  'focus-stacking': ['landscape', 'red'],
};

const fillFields = (texts: Record<string, string>) => async (page: Page) => {
  for (const [label, text] of Object.entries(texts)) {
    await fillField(page, label, text);
  }
  await page.keyboard.press('Enter');
};

/** Fails if the field moves when the result disappears. */
const enterInvalidAperture = async (page: Page) => {
  const field = page.getByRole('textbox', { name: 'Aperture' });
  await field.click();
  const expectedBox = await field.boundingBox();
  await fillFields({ Aperture: '0' })(page);
  assert.deepEqual(await field.boundingBox(), expectedBox);
};

/** The history renders last, after the figure and chips are measured. */
const waitForHistory = (page: Page) =>
  page.getByRole('heading', { name: 'Recent' }).waitFor();

const openCameraPicker = (page: Page) => pressButton(page, /^Camera,/);

export const scenes: Scene[] = [
  { name: 'tools', path: '/tools', variants: ALL_VARIANTS },
  ...CALCULATOR_IDS.map((id) => ({
    name: `tools-${id}`,
    path: `/tools/${id}`,
    prepare: waitForHistory,
    variants: CALCULATOR_VARIANTS[id],
  })),
  {
    name: 'tools-invalid',
    path: '/tools/depth-of-field',
    prepare: enterInvalidAperture,
    variants: ['small', 'red'],
  },
  {
    name: 'tools-telephoto',
    path: '/tools/depth-of-field',
    prepare: fillFields({ 'Focal length': '600', 'Focus distance': '12' }),
  },
  {
    name: 'tools-macro-stack',
    path: '/tools/focus-stacking',
    prepare: fillFields({
      'Focal length': '100',
      'Nearest subject': '0.3',
      'Farthest subject': '0.6',
    }),
  },
  {
    name: 'tools-history',
    path: '/tools/depth-of-field',
    prepare: async (page) => {
      await pressButton(page, 'Focus distance: 10');
      await pressButton(page, 'Focal length: 35');
      await pressButton(page, 'Aperture: 4');
      await scrollToEnd(page);
    },
    variants: ['small', 'red'],
  },
  {
    name: 'tools-help',
    path: '/tools/npf',
    prepare: (page) => pressButton(page, 'Explain NPF'),
    variants: ['red'],
  },
  {
    name: 'tools-picker',
    path: '/tools/npf',
    stores: { cameraProfiles: { profiles: SAMPLE_CAMERAS } },
    prepare: openCameraPicker,
    variants: ['small', 'landscape', 'red'],
  },
  { name: 'tools-picker-empty', path: '/tools/npf', prepare: openCameraPicker },
];
