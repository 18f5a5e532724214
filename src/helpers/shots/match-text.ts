import { computePosition } from '@/astronomy';
import { i18n } from '@/i18n';
import type { Units } from '@/types/settings';
import type { ShotDraft } from '@/types/shot';
import type { ShotMatch, ShotSearch, Sightline } from '@/types/shot-search';

import {
  formatAngle,
  formatCoordinates,
  formatDate,
  formatShortDistance,
  formatTime,
  joinFacts,
  type TimeFormat,
} from '../format';
import { computeDiscWidthM, findSideStep } from './landmark-framing';
import { describeTarget } from './search-text';
import { describeMoon } from './shot-text';

const MIN_SIDE_STEP_M = 0.1;

export interface MatchFormat extends TimeFormat {
  units: Units;
}

export interface SideStepText {
  kind: 'left' | 'right' | 'centred' | 'none';
  text: string;
}

export interface MatchText {
  date: string;
  time: string;
  miss: string;
  light: string;
  moon: string;
  /** Null unless a level horizon hides the whole disc. */
  horizonWarning: string | null;
  /** Null without a landmark. */
  sideStep: SideStepText | null;
  /** Null without a landmark, and for the core. */
  discWidth: string | null;
}

const describeSideStep = (
  search: ShotSearch,
  sightline: Sightline,
  match: ShotMatch,
  format: MatchFormat,
): SideStepText => {
  const step = findSideStep(search, sightline, match.instantMs);
  if (!step) return { kind: 'none', text: i18n.t('shots.sideStep.none') };
  if (Math.abs(step.rightM) < MIN_SIDE_STEP_M)
    return { kind: 'centred', text: i18n.t('shots.sideStep.centred') };

  const kind = step.rightM > 0 ? 'right' : 'left';
  const text = i18n.t(`shots.sideStep.${kind}`, {
    distance: formatShortDistance(Math.abs(step.rightM), format.units),
    time: formatTime(step.instantMs, format),
  });
  return { kind, text };
};

export const describeMatch = (
  search: ShotSearch,
  match: ShotMatch,
  format: MatchFormat,
): MatchText => {
  const { landmark } = search.target;
  const { altitudeDeg, semidiameterDeg } = computePosition(
    search.body,
    search.site,
    match.minuteMs,
  );
  const discWidthM =
    landmark && computeDiscWidthM(search, landmark, match.instantMs);

  return {
    date: formatDate(match.date),
    time: formatTime(match.minuteMs, format),
    miss: i18n.t('shots.results.miss', {
      angle: formatAngle(match.separationDeg, 2),
    }),
    light: i18n.t(`common.lightPhases.${match.lightPhase}`),
    moon: describeMoon(search.site, match.minuteMs),
    horizonWarning:
      altitudeDeg + semidiameterDeg < 0
        ? i18n.t('shots.results.belowHorizon')
        : null,
    sideStep: landmark && describeSideStep(search, landmark, match, format),
    discWidth: discWidthM
      ? i18n.t('shots.results.discWidth', {
          width: formatShortDistance(discWidthM, format.units),
        })
      : null,
  };
};

/** Puts what the photographer needs on site into the notes. */
export const createMatchDraft = (
  search: ShotSearch,
  match: ShotMatch,
  format: MatchFormat,
): ShotDraft => {
  const { body, site, target } = search;
  const { miss, sideStep, discWidth } = describeMatch(search, match, format);
  const lines = [
    target.landmark &&
      i18n.t('shots.target.landmark', {
        coordinates: formatCoordinates(target.landmark),
      }),
    describeTarget(target, format.units),
    joinFacts(miss, discWidth),
    sideStep?.text,
  ];

  return {
    title: i18n.t(`shots.editor.defaultTitles.${body}`),
    notes: lines.filter(Boolean).join('\n'),
    instantMs: match.minuteMs,
    site,
    body,
  };
};
