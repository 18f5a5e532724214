import { EXPOSURE_ENTRIES } from './exposure';
import { NIGHT_SKY_ENTRIES } from './night-sky';
import { OPTICS_ENTRIES } from './optics';
import { POSITION_ENTRIES } from './position';
import { SUN_AND_MOON_ENTRIES } from './sun-and-moon';
import { TECHNIQUE_ENTRIES } from './techniques';

const ENTRIES_BY_ID = {
  ...EXPOSURE_ENTRIES,
  ...NIGHT_SKY_ENTRIES,
  ...OPTICS_ENTRIES,
  ...POSITION_ENTRIES,
  ...SUN_AND_MOON_ENTRIES,
  ...TECHNIQUE_ENTRIES,
};

export type GlossaryTermId = keyof typeof ENTRIES_BY_ID;

export interface GlossaryTerm {
  id: GlossaryTermId;
  term: string;
  /** Abbreviations and other words that find this term in a search. */
  aliases?: readonly string[];
  definition: string;
  related: readonly GlossaryTermId[];
}

export const getGlossaryTerm = (id: GlossaryTermId): GlossaryTerm => ({
  id,
  ...ENTRIES_BY_ID[id],
});

export const GLOSSARY_TERMS: readonly GlossaryTerm[] = (
  Object.keys(ENTRIES_BY_ID) as GlossaryTermId[]
).map(getGlossaryTerm);
