// Pure transitions of a calculator's form. Each only rewrites field texts.
import { formatSignificant } from '@/helpers/format/quantity';
import { parseDistance } from '@/helpers/parsing';
import { computeCocMm } from '@/photography';
import {
  type CalculatorInputs,
  type FieldId,
  type FieldTexts,
  MANUAL_SENSOR,
} from '@/types/calculator';
import type { CameraProfile } from '@/types/camera-profile';
import type { Settings, Units } from '@/types/settings';

import type { Calculator } from './calculator';
import { DISTANCE_UNITS } from './field-types';
import { DISTANCE_FIELD_IDS } from './fields';
import { readSensorSize } from './sensor-formats';

/** Everything outside the form that its texts depend on. */
export interface FormContext extends Pick<Settings, 'cocMode' | 'cocMm'> {
  units: Units;
  profiles: CameraProfile[];
}

/** The fields that a camera profile fills. */
const PROFILE_FIELD_IDS = [
  'sensorWmm',
  'sensorHmm',
  'pixelPitchUm',
] as const satisfies FieldId[];

const DERIVED_DIGIT_COUNT = 4;

export const createDefaultInputs = (
  { id, defaultTexts, imperialDefaultTexts }: Calculator,
  units: Units,
): CalculatorInputs => ({
  calculatorId: id,
  units,
  texts: { ...defaultTexts, ...(units === 'imperial' && imperialDefaultTexts) },
});

/** Rewrites each distance in `units`. Text that is no finite distance stays. */
export const convertUnits = (
  inputs: CalculatorInputs,
  units: Units,
): CalculatorInputs => {
  if (inputs.units === units) return inputs;
  const texts = { ...inputs.texts };
  for (const fieldId of DISTANCE_FIELD_IDS) {
    const distance = parseDistance(texts[fieldId] ?? '', inputs.units);
    if (!distance.ok) continue;
    texts[fieldId] = formatSignificant(
      distance.value / DISTANCE_UNITS[units].unitM,
      DERIVED_DIGIT_COUNT,
    );
  }
  return { ...inputs, units, texts };
};

/** Falls back to the default profile if none was chosen or it was deleted. */
export const findSelectedProfile = (
  { profileId }: CalculatorInputs,
  profiles: CameraProfile[],
): CameraProfile | undefined =>
  profileId === MANUAL_SENSOR
    ? undefined
    : (profiles.find(({ id }) => id === profileId) ??
      profiles.find(({ isDefault }) => isDefault));

const getProfileFieldIds = (texts: FieldTexts) =>
  PROFILE_FIELD_IDS.filter((fieldId) => fieldId in texts);

const applyProfile = (
  inputs: CalculatorInputs,
  { profiles }: FormContext,
): CalculatorInputs => {
  const profile = findSelectedProfile(inputs, profiles);
  if (!profile) return inputs;
  const texts = { ...inputs.texts };
  for (const fieldId of getProfileFieldIds(texts)) {
    texts[fieldId] = formatSignificant(profile[fieldId]);
  }
  return { ...inputs, texts };
};

/** Returns undefined if the value depends on a sensor size that is invalid. */
const getDefaultCocText = (
  texts: FieldTexts,
  { cocMode, cocMm }: FormContext,
): string | undefined => {
  if (cocMode === 'manual') return formatSignificant(cocMm);
  const sensor = readSensorSize(texts);
  if (!sensor) return undefined;
  return formatSignificant(computeCocMm(sensor), DERIVED_DIGIT_COUNT);
};

/** A typed circle of confusion lasts until the default that it replaced changes. */
const applyDefaultCoc = (
  inputs: CalculatorInputs,
  context: FormContext,
): CalculatorInputs => {
  if (inputs.texts.cocMm === undefined) return inputs;
  const cocText = getDefaultCocText(inputs.texts, context);
  if (cocText === undefined || cocText === inputs.defaultCocText) return inputs;
  return {
    ...inputs,
    texts: { ...inputs.texts, cocMm: cocText },
    defaultCocText: cocText,
  };
};

/** Brings saved inputs up to date with the settings and camera profiles. */
export const resolveInputs = (
  inputs: CalculatorInputs,
  context: FormContext,
): CalculatorInputs =>
  applyDefaultCoc(
    applyProfile(convertUnits(inputs, context.units), context),
    context,
  );

/** A change to a sensor value detaches the form from its camera profile. */
export const changeTexts = (
  inputs: CalculatorInputs,
  changes: FieldTexts,
): CalculatorInputs => ({
  ...inputs,
  texts: { ...inputs.texts, ...changes },
  profileId:
    getProfileFieldIds(changes).length > 0 ? MANUAL_SENSOR : inputs.profileId,
});

/** Returns inputs that resolve to the values of `pastInputs` in `context`. */
export const restoreInputs = (
  pastInputs: CalculatorInputs,
  context: FormContext,
): CalculatorInputs => {
  const profileTexts = applyProfile(pastInputs, context).texts;
  const isProfileUnchanged = PROFILE_FIELD_IDS.every(
    (fieldId) => profileTexts[fieldId] === pastInputs.texts[fieldId],
  );
  return {
    ...pastInputs,
    profileId: isProfileUnchanged ? pastInputs.profileId : MANUAL_SENSOR,
    defaultCocText: getDefaultCocText(pastInputs.texts, context),
  };
};
