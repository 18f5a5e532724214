import type {
  Alignment,
  AlignmentTarget,
  Body,
  HorizontalCoordinates,
  Interval,
  LightPhase,
  Observer,
} from '@/astronomy';

import type { NamedSite } from './location';
import type { Units } from './settings';

export type SearchPeriod = 'threeMonths' | 'oneYear' | 'twoYears' | 'fiveYears';

export type MatchFilter = 'nearFullMoon' | 'goldenOrBlueHour' | 'weekend';

export interface FinderForm {
  body: Body;
  targetKind: 'landmark' | 'direction';
  coordinatesText: string;
  heightText: string;
  /** The units shown while `heightText` was typed. They apply to a bare number. */
  heightUnits: Units;
  azimuthText: string;
  altitudeText: string;
  toleranceDeg: number;
  period: SearchPeriod;
}

/** From the camera to the top of a landmark. `altitudeDeg` is apparent. */
export interface Sightline extends HorizontalCoordinates {
  groundDistanceM: number;
  slantDistanceM: number;
}

export interface ShotTarget extends HorizontalCoordinates {
  /** Null if the target was given as a direction. */
  landmark: (Observer & Sightline) | null;
}

export interface ShotSearch {
  body: Body;
  site: NamedSite;
  target: ShotTarget & AlignmentTarget;
  period: SearchPeriod;
  interval: Interval;
}

/** An alignment, with the conditions in the minute that Plan shows for it. */
export interface ShotMatch extends Alignment {
  minuteMs: number;
  /** The local date of `minuteMs`. */
  date: string;
  lightPhase: LightPhase;
  /** False for the core outside its visible intervals. */
  isVisible: boolean;
}
