import type { ScoreParts } from '@/astronomy';
import type { Palette } from '@/theme/palette';

import { mixColors } from '../color';

const MAX_SCORE = 100;

export const SCORE_PART_NAMES = ['visibility', 'moon', 'height'] as const;

export const getScoreColor = (score: number, palette: Palette): string =>
  mixColors(palette.scoreLow, palette.scoreHigh, score / MAX_SCORE);

/** Rounds by largest remainder, so that the parts add up to the score. */
export const roundScoreParts = (parts: ScoreParts): ScoreParts => {
  const sumParts = ({ visibility, moon, height }: ScoreParts) =>
    visibility + moon + height;
  const roundedParts = {
    visibility: Math.floor(parts.visibility),
    moon: Math.floor(parts.moon),
    height: Math.floor(parts.height),
  };
  const missingPoints = Math.round(sumParts(parts)) - sumParts(roundedParts);
  const namesByRemainder = [...SCORE_PART_NAMES].sort(
    (first, second) => (parts[second] % 1) - (parts[first] % 1),
  );
  for (const name of namesByRemainder.slice(0, missingPoints)) {
    roundedParts[name] += 1;
  }
  return roundedParts;
};
