import type { ClockFormat, Units } from '@/types/settings';

import type { Observable } from './observable';

export interface LocalePreferences {
  units: Units;
  clockFormat: ClockFormat;
  /** 0 for Sunday. */
  firstWeekdayIndex: number;
}

export interface SystemService {
  appVersion: string;
  isForeground: Observable<boolean>;
  locale: Observable<LocalePreferences>;
  /** Opens the app's page in the system settings. */
  openSettings: () => void;
}
