import { toRadians } from '@/helpers/math';

import { computeEquivalentFocalLengthMm, type SensorSize } from './sensor';

const SKY_ROTATION_DEG_PER_S = 15 / 3600;

interface NpfParameters {
  /** The real focal length, not the full-frame equivalent. */
  focalLengthMm: number;
  aperture: number;
  pixelPitchUm: number;
}

interface TrailSequence {
  frameCount: number;
  exposureS: number;
  /** From the end of one frame to the start of the next. */
  gapS: number;
  declinationDeg: number;
}

interface StarTrails {
  totalS: number;
  /** The angle that every star turns around the celestial pole. */
  rotationDeg: number;
  /** The length of the trail on the sky. */
  arcDeg: number;
}

/** The simplified NPF rule: t = (35·N + 30·p) / f */
export const computeNpfShutterS = ({
  focalLengthMm,
  aperture,
  pixelPitchUm,
}: NpfParameters): number =>
  (35 * aperture + 30 * pixelPitchUm) / focalLengthMm;

export const computeRule500ShutterS = (
  sensor: SensorSize,
  focalLengthMm: number,
): number => 500 / computeEquivalentFocalLengthMm(sensor, focalLengthMm);

export const computeStarTrails = ({
  frameCount,
  exposureS,
  gapS,
  declinationDeg,
}: TrailSequence): StarTrails => {
  const totalS = frameCount * (exposureS + gapS);
  const rotationDeg = SKY_ROTATION_DEG_PER_S * totalS;
  const arcDeg = rotationDeg * Math.cos(toRadians(declinationDeg));
  return { totalS, rotationDeg, arcDeg };
};
