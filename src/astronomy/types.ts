export type Body = 'sun' | 'moon' | 'core';

/** Geodetic coordinates in degrees, positive to the north and the east. */
export interface Observer {
  lat: number;
  lon: number;
}

/** Unix time. It includes `startMs` and excludes `endMs`. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export interface HorizontalCoordinates {
  /** Clockwise from true north, in [0, 360). */
  azimuthDeg: number;
  altitudeDeg: number;
}

export interface Position extends HorizontalCoordinates {
  /** Where the centre appears: `geometricAltitudeDeg` plus refraction. */
  altitudeDeg: number;
  /** Topocentric altitude without refraction. All thresholds apply to it. */
  geometricAltitudeDeg: number;
  /** Angular radius of the disc; 0 for the core. */
  semidiameterDeg: number;
}
