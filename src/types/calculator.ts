import type { Units } from './settings';

/** Each is also the last segment of the calculator's route. */
export const CALCULATOR_IDS = [
  'depth-of-field',
  'hyperfocal',
  'npf',
  'rule-500',
  'exposure',
  'equivalent-exposure',
  'nd-filter',
  'star-trails',
  'field-of-view',
  'equivalent-focal-length',
  'crop-factor',
  'time-lapse',
  'sunny-16',
  'focus-stacking',
] as const;

export type CalculatorId = (typeof CALCULATOR_IDS)[number];

/** A suffix names the unit of the parsed value, not of the typed text. */
export const FIELD_IDS = [
  'aperture',
  'clipLengthS',
  'cocMm',
  'declinationDeg',
  'exposureS',
  'farSubjectM',
  'fileSizeMb',
  'filterStops',
  'focalLengthMm',
  'focusM',
  'frameCount',
  'framesPerSecond',
  'gapS',
  'intervalS',
  'iso',
  'lightAperture',
  'nearSubjectM',
  'newAperture',
  'newIso',
  'pixelPitchUm',
  'sensorHmm',
  'sensorWmm',
  'shutterS',
  'subjectM',
] as const;

export type FieldId = (typeof FIELD_IDS)[number];

export type FieldTexts = Partial<Record<FieldId, string>>;

/** The `profileId` of a form whose sensor values are typed. */
export const MANUAL_SENSOR = 'manual';

/** The state of one calculator's form. */
export interface CalculatorInputs {
  calculatorId: CalculatorId;
  texts: FieldTexts;
  /** The unit system of the bare distances in `texts`. */
  units: Units;
  /** A profile's id or `MANUAL_SENSOR`. Absent follows the default profile. */
  profileId?: string;
  /** The default circle of confusion when `texts` were last edited. */
  defaultCocText?: string;
}

export interface HistoryEntry {
  id: string;
  inputs: CalculatorInputs;
  /** The readout as text, because JSON has no infinity. */
  result: string;
  /** ISO 8601. */
  createdAt: string;
}

/** For each calculator. */
export const MAX_HISTORY_ENTRY_COUNT = 20;
