import { i18n } from '@/i18n';
import type { ActiveLocation, NamedSite, Site } from '@/types/location';
import {
  MAX_SHOT_NOTES_LENGTH,
  MAX_SHOT_TITLE_LENGTH,
  type Shot,
  type ShotDraft,
} from '@/types/shot';

import { isSameSite } from '../site';

/** Renames a GPS location, which is no longer the current position later on. */
export const toShotSite = (location: ActiveLocation): NamedSite => ({
  name: location.gpsFix ? i18n.t('shots.gpsSiteName') : location.name,
  lat: location.lat,
  lon: location.lon,
  timezone: location.timezone,
});

export const findShotAt = (
  shots: Shot[],
  site: Site,
  instantMs: number,
): Shot | undefined =>
  shots.find(
    (shot) => shot.instantMs === instantMs && isSameSite(shot.site, site),
  );

/** Each list starts with the shot nearest to `nowMs`. */
export const partitionShots = (shots: Shot[], nowMs: number) => ({
  upcoming: shots
    .filter(({ instantMs }) => instantMs >= nowMs)
    .sort((first, second) => first.instantMs - second.instantMs),
  past: shots
    .filter(({ instantMs }) => instantMs < nowMs)
    .sort((first, second) => second.instantMs - first.instantMs),
});

const validateLength = (text: string, maxLength: number): string | undefined =>
  text.length > maxLength
    ? i18n.t('parsing.tooLong', { maxLength })
    : undefined;

/** Returns a message for each invalid field of a trimmed `draft`. */
export const validateShotDraft = ({ title, notes }: ShotDraft) => ({
  title:
    title === ''
      ? i18n.t('shots.errors.emptyTitle')
      : validateLength(title, MAX_SHOT_TITLE_LENGTH),
  notes: validateLength(notes, MAX_SHOT_NOTES_LENGTH),
});
