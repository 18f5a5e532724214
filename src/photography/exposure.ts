export interface Exposure {
  iso: number;
  aperture: number;
  shutterS: number;
}

type ApertureAndIso = Omit<Exposure, 'shutterS'>;

export const BASE_ISO = 100;

/** Returns the scene's exposure value at ISO 100. */
export const computeExposureValue = ({
  iso,
  aperture,
  shutterS,
}: Exposure): number =>
  Math.log2(aperture ** 2 / shutterS) - Math.log2(iso / BASE_ISO);

/** Returns the shutter time that makes `target` as bright as `reference`. */
export const computeEquivalentShutterS = (
  reference: Exposure,
  target: ApertureAndIso,
): number =>
  reference.shutterS *
  (target.aperture / reference.aperture) ** 2 *
  (reference.iso / target.iso);

export const computeFilteredShutterS = (
  shutterS: number,
  filterStops: number,
): number => shutterS * 2 ** filterStops;

/** `lightAperture` is the f-number that suits the light at a shutter of 1/ISO. */
export const computeSunny16ShutterS = (
  lightAperture: number,
  { aperture, iso }: ApertureAndIso,
): number => (aperture / lightAperture) ** 2 / iso;
