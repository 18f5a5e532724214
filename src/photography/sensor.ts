import { toDegrees } from '@/helpers/math';

export interface SensorSize {
  sensorWmm: number;
  sensorHmm: number;
}

export interface FieldOfView {
  horizontalDeg: number;
  verticalDeg: number;
  diagonalDeg: number;
}

export const FULL_FRAME: SensorSize = { sensorWmm: 36, sensorHmm: 24 };

const FULL_FRAME_DIAGONAL_MM = 43.27;
const COC_PER_DIAGONAL = 1 / 1500;

export const computeDiagonalMm = (sensor: SensorSize): number =>
  Math.hypot(sensor.sensorWmm, sensor.sensorHmm);

export const computeAreaMm2 = (sensor: SensorSize): number =>
  sensor.sensorWmm * sensor.sensorHmm;

export const computeCropFactor = (sensor: SensorSize): number =>
  FULL_FRAME_DIAGONAL_MM / computeDiagonalMm(sensor);

/** Returns the focal length that gives the same view on full frame. */
export const computeEquivalentFocalLengthMm = (
  sensor: SensorSize,
  focalLengthMm: number,
): number => focalLengthMm * computeCropFactor(sensor);

/** Returns the default circle of confusion. */
export const computeCocMm = (sensor: SensorSize): number =>
  computeDiagonalMm(sensor) * COC_PER_DIAGONAL;

export const computePixelPitchUm = (
  sensor: SensorSize,
  megapixels: number,
): number => Math.sqrt(computeAreaMm2(sensor) / megapixels);

/** For a rectilinear lens focused at infinity. */
export const computeFieldOfView = (
  sensor: SensorSize,
  focalLengthMm: number,
): FieldOfView => {
  const computeAngleDeg = (lengthMm: number) =>
    toDegrees(2 * Math.atan(lengthMm / (2 * focalLengthMm)));
  return {
    horizontalDeg: computeAngleDeg(sensor.sensorWmm),
    verticalDeg: computeAngleDeg(sensor.sensorHmm),
    diagonalDeg: computeAngleDeg(computeDiagonalMm(sensor)),
  };
};

/** Returns the size of the plane at `distanceM` that fills the field of view. */
export const computeCoverage = (
  sensor: SensorSize,
  focalLengthMm: number,
  distanceM: number,
): { widthM: number; heightM: number } => ({
  widthM: (distanceM * sensor.sensorWmm) / focalLengthMm,
  heightM: (distanceM * sensor.sensorHmm) / focalLengthMm,
});
