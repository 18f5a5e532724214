// Thin-lens formulas. Distances are measured from the lens.

export interface Optics {
  focalLengthMm: number;
  aperture: number;
  /** The diameter of the circle of confusion. */
  cocMm: number;
}

export interface FocusZone {
  focusM: number;
  nearM: number;
  /** Infinity if `focusM` is at or beyond the hyperfocal distance. */
  farM: number;
}

export const MAX_STACK_FRAME_COUNT = 200;

const MILLIMETRES_PER_METRE = 1000;

export const getFocalLengthM = ({ focalLengthMm }: Optics): number =>
  focalLengthMm / MILLIMETRES_PER_METRE;

/** H = f² / (N·c) + f */
export const computeHyperfocalM = ({
  focalLengthMm,
  aperture,
  cocMm,
}: Optics): number =>
  (focalLengthMm ** 2 / (aperture * cocMm) + focalLengthMm) /
  MILLIMETRES_PER_METRE;

/** `focusM` must be finite and exceed the focal length. */
export const computeFocusZone = (optics: Optics, focusM: number): FocusZone => {
  const focalLengthM = getFocalLengthM(optics);
  const hyperfocalM = computeHyperfocalM(optics);
  const numerator = focusM * (hyperfocalM - focalLengthM);
  return {
    focusM,
    nearM: numerator / (hyperfocalM + focusM - 2 * focalLengthM),
    farM: focusM < hyperfocalM ? numerator / (hyperfocalM - focusM) : Infinity,
  };
};

/** Returns the focus distance whose near limit is `nearM`, at most the hyperfocal. */
const computeFocusForNearLimitM = (optics: Optics, nearM: number): number => {
  const focalLengthM = getFocalLengthM(optics);
  const hyperfocalM = computeHyperfocalM(optics);
  if (nearM >= hyperfocalM / 2) return hyperfocalM;
  return (
    (nearM * (hyperfocalM - 2 * focalLengthM)) /
    (hyperfocalM - focalLengthM - nearM)
  );
};

/**
 * Returns adjoining zones that cover `nearM` to `farM`, nearest first, or null
 * if that takes more than `MAX_STACK_FRAME_COUNT`. `farM` can be Infinity.
 */
export const computeFocusStack = (
  optics: Optics,
  nearM: number,
  farM: number,
): FocusZone[] | null => {
  const zones: FocusZone[] = [];
  let coveredM = nearM;
  while (zones.length < MAX_STACK_FRAME_COUNT) {
    const focusM = computeFocusForNearLimitM(optics, coveredM);
    const zone = computeFocusZone(optics, focusM);
    zones.push(zone);
    if (zone.farM >= farM) return zones;
    coveredM = zone.farM;
  }
  return null;
};
