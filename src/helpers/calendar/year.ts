import type { Site } from '@/types/location';

import { createMonth, MONTHS_PER_YEAR } from '../date';
import { createRange } from '../math';
import { type DatedNight, getDatedNight } from './ranking';
import { findMoonEvent, type MoonEvent } from './sky-events';

export interface HeatMapNight extends DatedNight {
  moonEvent: MoonEvent | null;
}

export const listYearMonths = (year: number): string[] =>
  createRange(MONTHS_PER_YEAR).map((monthIndex) =>
    createMonth(year, monthIndex),
  );

export const getHeatMapNight = (site: Site, date: string): HeatMapNight => ({
  ...getDatedNight(site, date),
  moonEvent: findMoonEvent(date, site.timezone),
});
