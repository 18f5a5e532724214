import { DAY_MS } from '@/helpers/duration';
import { toRadians } from '@/helpers/math';

export const J2000_MS = Date.UTC(2000, 0, 1, 12);

// The linear terms of Greenwich mean sidereal time (IAU 1982).
export const J2000_SIDEREAL_ANGLE_RAD = toRadians(280.46061837);
export const SIDEREAL_RATE_RAD_PER_MS = toRadians(360.98564736629) / DAY_MS;

export const computeSiderealAngleRad = (instantMs: number): number =>
  J2000_SIDEREAL_ANGLE_RAD + SIDEREAL_RATE_RAD_PER_MS * (instantMs - J2000_MS);
