interface TimeLapseParameters {
  clipLengthS: number;
  framesPerSecond: number;
  /** From the start of one frame to the start of the next. */
  intervalS: number;
  exposureS: number;
  fileSizeMb: number;
}

interface TimeLapse {
  frameCount: number;
  durationS: number;
  storageMb: number;
  /** How many times faster than life the clip plays. */
  speedFactor: number;
}

/** 2.2 × 25 is 55.00000000000001, which must not round up to 56. */
const FRAME_COUNT_EPSILON = 1e-9;

export const computeTimeLapse = ({
  clipLengthS,
  framesPerSecond,
  intervalS,
  exposureS,
  fileSizeMb,
}: TimeLapseParameters): TimeLapse => {
  const frameCount = Math.ceil(
    clipLengthS * framesPerSecond - FRAME_COUNT_EPSILON,
  );
  return {
    frameCount,
    durationS: (frameCount - 1) * intervalS + exposureS,
    storageMb: frameCount * fileSizeMb,
    speedFactor: intervalS * framesPerSecond,
  };
};
