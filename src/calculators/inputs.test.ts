import { MANUAL_SENSOR } from '@/types/calculator';

import {
  FUJIFILM_X_T5,
  NIKON_Z6,
  SAMPLE_CAMERAS,
} from '../../dev/sample-cameras';
import { findCalculator } from '.';
import {
  changeTexts,
  convertUnits,
  createDefaultInputs,
  resolveInputs,
  restoreInputs,
} from './inputs';

const CONTEXT = { units: 'metric', profiles: [], cocMode: 'auto', cocMm: 0.02 };
const CAMERA_CONTEXT = { ...CONTEXT, profiles: SAMPLE_CAMERAS };
const MANUAL_COC_CONTEXT = { ...CONTEXT, cocMode: 'manual' };

const createInputs = (texts = {}, context = CONTEXT) =>
  changeTexts(
    resolveInputs(
      createDefaultInputs(findCalculator('depth-of-field'), 'metric'),
      context,
    ),
    texts,
  );

describe('convertUnits', () => {
  it.each([
    ['3', '9.843'],
    ['2,5', '8.202'],
    ['10 ft', '10'],
    ['1000', '3281'],
    ['600000', '1968504'],
    ['∞', '∞'],
    ['', ''],
  ])(
    'rewrites the metric distance "%s" as "%s" in feet',
    (focusM, expected) => {
      expect(
        convertUnits(createInputs({ focusM }), 'imperial').texts.focusM,
      ).toBe(expected);
    },
  );

  it('leaves focal lengths in millimetres', () => {
    expect(convertUnits(createInputs(), 'imperial').texts.focalLengthMm).toBe(
      '24',
    );
  });
});

describe('resolveInputs', () => {
  it('prefers the chosen profile to the default', () => {
    const inputs = { ...createInputs(), profileId: NIKON_Z6.id };

    expect(resolveInputs(inputs, CAMERA_CONTEXT).texts.sensorWmm).toBe('35.9');
  });

  it('uses the default profile once the chosen one is deleted', () => {
    const inputs = { ...createInputs(), profileId: NIKON_Z6.id };

    expect(
      resolveInputs(inputs, { ...CONTEXT, profiles: [FUJIFILM_X_T5] }).texts
        .sensorWmm,
    ).toBe('23.5');
  });

  it('keeps a typed sensor size although a default profile exists', () => {
    const inputs = createInputs({ sensorWmm: '22' }, CAMERA_CONTEXT);

    expect(resolveInputs(inputs, CAMERA_CONTEXT).texts).toMatchObject({
      sensorWmm: '22',
      sensorHmm: '15.6',
    });
  });

  it('derives the circle of confusion from the typed sensor', () => {
    const inputs = createInputs({ sensorWmm: '24', sensorHmm: '18' });

    expect(resolveInputs(inputs, CONTEXT).texts.cocMm).toBe('0.02');
  });

  it('keeps the circle of confusion while the sensor size is invalid', () => {
    expect(
      resolveInputs(createInputs({ sensorWmm: '' }), CONTEXT).texts.cocMm,
    ).toBe('0.02884');
  });

  it.each(['0.05', ''])('keeps the typed circle of confusion "%s"', (cocMm) => {
    expect(resolveInputs(createInputs({ cocMm }), CONTEXT).texts.cocMm).toBe(
      cocMm,
    );
  });

  it('replaces a typed circle of confusion when the setting changes', () => {
    expect(
      resolveInputs(createInputs({ cocMm: '0.05' }), MANUAL_COC_CONTEXT).texts
        .cocMm,
    ).toBe('0.02');
  });
});

describe('restoreInputs', () => {
  it.each([
    ['a new default profile', CAMERA_CONTEXT],
    ['a new circle of confusion', MANUAL_COC_CONTEXT],
  ])('gives the past values despite %s', (_, context) => {
    const pastInputs = createInputs();

    expect(
      resolveInputs(restoreInputs(pastInputs, context), context).texts,
    ).toEqual(pastInputs.texts);
  });

  it('stays on a profile that is unchanged', () => {
    const pastInputs = createInputs({}, CAMERA_CONTEXT);

    expect(restoreInputs(pastInputs, CAMERA_CONTEXT).profileId).not.toBe(
      MANUAL_SENSOR,
    );
  });
});
