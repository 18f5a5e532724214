import { joinFacts } from '@/helpers/format/number';
import { formatQuantity, formatSignificant } from '@/helpers/format/quantity';
import { i18n } from '@/i18n';
import {
  computeCropFactor,
  computePixelPitchUm,
  FULL_FRAME,
  type SensorSize,
} from '@/photography';
import {
  type CameraProfile,
  MAX_PROFILE_NAME_LENGTH,
} from '@/types/camera-profile';

import { createQuantityField } from './field-types';
import { COMMON_FIELDS } from './fields';
import { formatCropFactor, formatSensorSize } from './format';
import { readField } from './read-field';
import { createSensorTexts } from './sensor-formats';

const NUMBER_FIELDS = {
  sensorWmm: COMMON_FIELDS.sensorWmm,
  sensorHmm: COMMON_FIELDS.sensorHmm,
  pixelPitchUm: COMMON_FIELDS.pixelPitchUm,
  megapixels: createQuantityField('mp', {
    min: 0.1,
    max: 1000,
    presets: [],
    unitAliases: ['mpx', 'mpix', 'megapixel', 'megapixels'],
  }),
};

type NumberFieldId = keyof typeof NUMBER_FIELDS;

export type ProfileTexts = Record<NumberFieldId | 'name', string>;

type ProfileValues = Omit<CameraProfile, 'id' | 'isDefault'>;

/** Each value is null until the fields that it depends on are valid. */
export interface ProfileReading {
  errors: Partial<ProfileTexts>;
  sensor: SensorSize | null;
  pixelPitchUm: number | null;
  values: ProfileValues | null;
}

/** Rounded as in a specification sheet, because the NPF form shows it. */
const derivePitchUm = (sensor: SensorSize, megapixels: number): number =>
  Number(computePixelPitchUm(sensor, megapixels).toFixed(2));

export const createProfileTexts = (profile?: CameraProfile): ProfileTexts => {
  if (!profile) {
    const sensorTexts = createSensorTexts(FULL_FRAME);
    return { name: '', ...sensorTexts, megapixels: '', pixelPitchUm: '' };
  }
  const { name, megapixels, pixelPitchUm } = profile;
  // A derived pitch stays blank, so that it follows later edits.
  const isPitchDerived =
    megapixels !== null && derivePitchUm(profile, megapixels) === pixelPitchUm;
  return {
    name,
    ...createSensorTexts(profile),
    megapixels: megapixels === null ? '' : formatSignificant(megapixels),
    pixelPitchUm: isPitchDerived ? '' : formatSignificant(pixelPitchUm),
  };
};

export const readProfileForm = (texts: ProfileTexts): ProfileReading => {
  const errors: Partial<ProfileTexts> = {};
  const isBlank = (fieldId: NumberFieldId) => texts[fieldId].trim() === '';
  const readNumber = (fieldId: NumberFieldId) => {
    const result = readField(NUMBER_FIELDS[fieldId], texts[fieldId]);
    if (result.ok) return result.value;
    errors[fieldId] = result.error;
    return null;
  };

  const name = texts.name.trim();
  if (name === '' || name.length > MAX_PROFILE_NAME_LENGTH) {
    errors.name = i18n.t('cameraProfiles.errors.name', {
      maxLength: MAX_PROFILE_NAME_LENGTH,
    });
  }

  const sensorWmm = readNumber('sensorWmm');
  const sensorHmm = readNumber('sensorHmm');
  const sensor = sensorWmm && sensorHmm ? { sensorWmm, sensorHmm } : null;
  const megapixels = isBlank('megapixels') ? null : readNumber('megapixels');

  let pixelPitchUm = null;
  if (!isBlank('pixelPitchUm')) {
    pixelPitchUm = readNumber('pixelPitchUm');
  } else if (isBlank('megapixels')) {
    errors.megapixels = i18n.t('cameraProfiles.errors.noResolution');
  } else if (sensor && megapixels) {
    const { min, max } = NUMBER_FIELDS.pixelPitchUm;
    const derivedUm = derivePitchUm(sensor, megapixels);
    if (derivedUm >= min && derivedUm <= max) pixelPitchUm = derivedUm;
    else
      errors.megapixels = i18n.t('cameraProfiles.errors.pitch', { min, max });
  }

  if (!sensor || !pixelPitchUm || Object.keys(errors).length > 0) {
    return { errors, sensor, pixelPitchUm, values: null };
  }
  const cropFactor = computeCropFactor(sensor);
  const values = { name, ...sensor, megapixels, pixelPitchUm, cropFactor };
  return { errors, sensor, pixelPitchUm, values };
};

/** "36 × 24 mm · 24 MP · 1.00× crop" */
export const describeProfile = (profile: CameraProfile): string =>
  joinFacts(
    formatSensorSize(profile),
    profile.megapixels === null
      ? formatQuantity(profile.pixelPitchUm, 'um')
      : formatQuantity(profile.megapixels, 'mp'),
    i18n.t('cameraProfiles.crop', {
      factor: formatCropFactor(profile.cropFactor),
    }),
  );
