import { GLOSSARY_TERMS, type GlossaryTerm } from '@/content/glossary';
import { i18n } from '@/i18n';

import { normalizeSearchText } from '../search';

export interface GlossarySection {
  title: string;
  data: GlossaryTerm[];
}

const PUNCTUATION = /['’"“”(),.:?]/g;
const PLURAL_SUFFIX = /^(\w{2,}[^s])s$/;

const normalizeWords = (text: string): string =>
  normalizeSearchText(text.replace(PUNCTUATION, ''));

const removeSpaces = (text: string): string => text.replace(/ /g, '');

const createIndexEntry = (term: GlossaryTerm) => {
  const names = [term.term, ...(term.aliases ?? [])].map(normalizeWords);
  return {
    term,
    sortKey: normalizeWords(term.term),
    // "timelapse" matches "Time-lapse".
    compactNames: names.map(removeSpaces),
    // A space precedes every word, so that `includes` can match its start.
    nameWords: ` ${names.join(' ')}`,
    definitionWords: ` ${normalizeWords(term.definition)}`,
  };
};

type IndexEntry = ReturnType<typeof createIndexEntry>;

/** In alphabetical order. */
const SEARCH_INDEX = GLOSSARY_TERMS.map(createIndexEntry).sort((left, right) =>
  left.sortKey < right.sortKey ? -1 : 1,
);

const filterTerms = (isMatch: (entry: IndexEntry) => boolean): GlossaryTerm[] =>
  SEARCH_INDEX.filter(isMatch).map(({ term }) => term);

const groupByInitial = (): GlossarySection[] => {
  const sections: GlossarySection[] = [];
  for (const { term, sortKey } of SEARCH_INDEX) {
    const title = /^\d/.test(sortKey)
      ? i18n.t('glossary.digitSection')
      : sortKey.charAt(0).toUpperCase();
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(term);
    else sections.push({ title, data: [term] });
  }
  return sections;
};

const findMatches = (normalizedQuery: string): GlossarySection[] => {
  const compactQuery = removeSpaces(normalizedQuery);
  const prefixes = normalizedQuery
    .split(' ')
    .map((word) => ` ${word.replace(PLURAL_SUFFIX, '$1')}`);
  const hasEveryPrefix = (words: string) =>
    prefixes.every((prefix) => words.includes(prefix));

  const nameMatches = new Set([
    ...filterTerms(({ compactNames }) => compactNames.includes(compactQuery)),
    ...filterTerms(({ compactNames }) =>
      compactNames.some((name) => name.startsWith(compactQuery)),
    ),
    ...filterTerms(({ nameWords }) => hasEveryPrefix(nameWords)),
  ]);
  const definitionMatches = filterTerms(
    ({ term, definitionWords }) =>
      !nameMatches.has(term) && hasEveryPrefix(definitionWords),
  );

  return [
    { title: i18n.t('glossary.nameMatches'), data: [...nameMatches] },
    { title: i18n.t('glossary.definitionMatches'), data: definitionMatches },
  ].filter(({ data }) => data.length > 0);
};

/**
 * Returns the terms that `query` names, closest first, then those that mention
 * it. A blank `query` returns every term in A–Z sections.
 */
export const searchGlossary = (query: string): GlossarySection[] => {
  const normalizedQuery = normalizeWords(query);
  return normalizedQuery === ''
    ? groupByInitial()
    : findMatches(normalizedQuery);
};
