import type { Calculator } from './calculator';
import { cropFactor } from './definitions/crop-factor';
import { depthOfField } from './definitions/depth-of-field';
import { equivalentExposure } from './definitions/equivalent-exposure';
import { equivalentFocalLength } from './definitions/equivalent-focal-length';
import { exposure } from './definitions/exposure';
import { fieldOfView } from './definitions/field-of-view';
import { focusStacking } from './definitions/focus-stacking';
import { hyperfocal } from './definitions/hyperfocal';
import { ndFilter } from './definitions/nd-filter';
import { npf } from './definitions/npf';
import { rule500 } from './definitions/rule-500';
import { starTrails } from './definitions/star-trails';
import { sunny16 } from './definitions/sunny-16';
import { timeLapse } from './definitions/time-lapse';

/** In the order of the Tools list. */
export const CALCULATORS = [
  depthOfField,
  hyperfocal,
  npf,
  rule500,
  exposure,
  equivalentExposure,
  ndFilter,
  starTrails,
  fieldOfView,
  equivalentFocalLength,
  cropFactor,
  timeLapse,
  sunny16,
  focusStacking,
] as const;

export const findCalculator = (
  calculatorId: string | undefined,
): Calculator | undefined => CALCULATORS.find(({ id }) => id === calculatorId);
