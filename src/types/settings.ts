export type Units = 'metric' | 'imperial';

export type ClockFormat = '12' | '24';

export interface Settings {
  /** Null follows the device. */
  units: Units | null;
  /** Null follows the device. */
  clock: ClockFormat | null;
  /** How the circle of confusion is chosen; `cocMm` applies when manual. */
  cocMode: 'auto' | 'manual';
  cocMm: number;
  isRedMode: boolean;
  adsRemoved: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  units: null,
  clock: null,
  cocMode: 'auto',
  cocMm: 0.03,
  isRedMode: false,
  adsRemoved: false,
};
