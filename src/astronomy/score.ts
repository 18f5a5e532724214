import { clamp } from '@/helpers/math';

export interface ScoreParts {
  /** For the share of darkness in which the core is visible. */
  visibility: number;
  /** For the share of darkness without moon interference. */
  moon: number;
  /** For the core's peak altitude during darkness. */
  height: number;
}

export const MAX_SCORE_PARTS: ScoreParts = {
  visibility: 60,
  moon: 30,
  height: 10,
};

const FULL_SCORE_ALTITUDE_DEG = 30;

interface ScoreInputs {
  darkMs: number;
  coreVisibleMs: number;
  moonInterferenceMs: number;
  corePeakAltitudeDeg: number;
}

/** Returns the unrounded parts. All are 0 for a night without darkness. */
export const computeScoreParts = ({
  darkMs,
  coreVisibleMs,
  moonInterferenceMs,
  corePeakAltitudeDeg,
}: ScoreInputs): ScoreParts => {
  if (darkMs === 0) return { visibility: 0, moon: 0, height: 0 };
  return {
    visibility: MAX_SCORE_PARTS.visibility * (coreVisibleMs / darkMs),
    moon: MAX_SCORE_PARTS.moon * (1 - moonInterferenceMs / darkMs),
    height:
      MAX_SCORE_PARTS.height *
      clamp(corePeakAltitudeDeg / FULL_SCORE_ALTITUDE_DEG, 0, 1),
  };
};
