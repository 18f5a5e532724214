import type { Body } from '@/astronomy';

import type { NamedSite } from './location';

export interface ShotDraft {
  title: string;
  notes: string;
  /** A whole minute. */
  instantMs: number;
  /** A copy, so that the shot outlives its place. */
  site: NamedSite;
  /** The body that was searched for; absent for a minute saved from Plan. */
  body?: Body;
}

export interface Shot extends ShotDraft {
  id: string;
}

// At three bytes per character, these limits fit Android's 2 MB per stored value.
export const MAX_SHOT_COUNT = 500;
export const MAX_SHOT_TITLE_LENGTH = 80;
export const MAX_SHOT_NOTES_LENGTH = 1000;
