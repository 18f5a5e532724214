export {
  type Alignment,
  type AlignmentTarget,
  findAlignments,
} from './alignments';
export {
  type BodyEvents,
  type CorePass,
  findBodyEvents,
  findCorePass,
  findUpIntervals,
} from './events';
export { createHorizonRotation, toEquatorialVector } from './fixed-stars';
export { toHorizontalCoordinates, toHorizonVector } from './horizon';
export * from './intervals';
export {
  computeLightPhase,
  findLightBands,
  type LightBand,
  type LightPhase,
} from './light';
export {
  computeMoonPhase,
  findMoonPhaseName,
  findPrincipalPhase,
  type MoonPhase,
  type MoonPhaseName,
  type PrincipalPhase,
} from './moon-phase';
export {
  computeNight,
  hasVisibleCore,
  type Night,
  type NoCoreReason,
} from './night';
export { computePosition } from './position';
export { applyRefraction } from './refraction';
export { MAX_SCORE_PARTS, type ScoreParts } from './score';
export type * from './types';
