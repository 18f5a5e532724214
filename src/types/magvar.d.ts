declare module 'magvar' {
  /** Returns the magnetic declination in degrees, positive to the east. */
  export function magvar(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    date: Date,
  ): number;
}
