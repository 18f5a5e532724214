import { type Body, toHorizonVector } from '@/astronomy';
import type { SkyPalette } from '@/theme/sky-palette';

import { mixColors } from '../color';
import { clamp } from '../math';
import { computeDotProduct, type Vector } from '../vector';

/** How the sky looks. Strengths and opacities run from 0 to 1. */
export interface Lighting {
  sunAltitudeDeg: number;
  darkness: number;
  moonlight: number;
  twilightGlowOpacity: number;
  haloOpacities: Record<Body, number>;
  milkyWayOpacity: number;
  /** The faintest visible star. */
  limitingMagnitude: number;
}

/** Returns 0 at `start`, 1 at `end`, and the nearer of the two beyond them. */
export const computeRamp = (
  value: number,
  start: number,
  end: number,
): number => clamp((value - start) / (end - start), 0, 1);

export const computeLighting = (
  sunAltitudeDeg: number,
  moonAltitudeDeg: number,
  moonIlluminatedFraction: number,
): Lighting => {
  const darkness = computeRamp(sunAltitudeDeg, -1, -16);
  const moonlight =
    darkness *
    moonIlluminatedFraction ** 1.5 *
    computeRamp(moonAltitudeDeg, -2, 15);
  return {
    sunAltitudeDeg,
    darkness,
    moonlight,
    twilightGlowOpacity:
      computeRamp(sunAltitudeDeg, -11, 0) ** 2 *
      computeRamp(sunAltitudeDeg, 11, 3),
    haloOpacities: {
      sun: computeRamp(sunAltitudeDeg, -4, 0),
      moon:
        0.6 *
        darkness *
        moonIlluminatedFraction *
        computeRamp(moonAltitudeDeg, -3, 0),
      core: 0,
    },
    milkyWayOpacity:
      computeRamp(sunAltitudeDeg, -10, -18) * (1 - 0.85 * moonlight),
    limitingMagnitude: 7 * darkness - 2.2 * moonlight,
  };
};

const mixGradients = (
  start: string[],
  end: string[],
  fraction: number,
): string[] => {
  if (fraction === 0) return start;
  if (fraction === 1) return end;
  return start.map((color, index) =>
    mixColors(color, end[index] ?? color, fraction),
  );
};

/** Returns 1 if `forward` faces the sun's azimuth, and 0 if it faces away. */
export const computeSunwardFraction = (
  sunAzimuthDeg: number,
  forward: Vector,
): number => {
  const sunward = toHorizonVector({
    azimuthDeg: sunAzimuthDeg,
    altitudeDeg: 0,
  });
  return ((1 + computeDotProduct(sunward, forward)) / 2) ** 2;
};

/** Returns the sky's colours from the horizon up. */
export const computeSkyColors = (
  { sunAltitudeDeg, moonlight }: Lighting,
  sunwardFraction: number,
  { keyframes, moonlitGradient }: SkyPalette,
): string[] => {
  const { awayFromSun, towardSun } = keyframes.reduce((lower, upper) => {
    const fraction = computeRamp(
      sunAltitudeDeg,
      lower.sunAltitudeDeg,
      upper.sunAltitudeDeg,
    );
    return {
      sunAltitudeDeg: upper.sunAltitudeDeg,
      awayFromSun: mixGradients(lower.awayFromSun, upper.awayFromSun, fraction),
      towardSun: mixGradients(lower.towardSun, upper.towardSun, fraction),
    };
  });
  return mixGradients(
    mixGradients(awayFromSun, towardSun, sunwardFraction),
    moonlitGradient,
    moonlight,
  );
};
