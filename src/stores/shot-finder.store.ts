// Not persisted. It outlives the finder's screens, so that a visit to Sky or
// Plan loses nothing that was typed.
import { create } from 'zustand';

import { DEFAULT_FINDER_FORM } from '@/helpers/shots/finder-form';
import type { FinderForm, MatchFilter, ShotSearch } from '@/types/shot-search';

interface ShotFinderState {
  form: FinderForm;
  /** The last submitted search. */
  search: ShotSearch | null;
  selectedFilters: MatchFilter[];
}

export const useShotFinderStore = create<ShotFinderState>(() => ({
  form: DEFAULT_FINDER_FORM,
  search: null,
  selectedFilters: [],
}));

export const updateFinderForm = (changes: Partial<FinderForm>): void =>
  useShotFinderStore.setState(({ form }) => ({
    form: { ...form, ...changes },
  }));

export const startShotSearch = (search: ShotSearch): void =>
  useShotFinderStore.setState({ search });

export const toggleMatchFilter = (filter: MatchFilter): void =>
  useShotFinderStore.setState(({ selectedFilters }) => ({
    selectedFilters: selectedFilters.includes(filter)
      ? selectedFilters.filter((selected) => selected !== filter)
      : [...selectedFilters, filter],
  }));

export const clearMatchFilters = (): void =>
  useShotFinderStore.setState({ selectedFilters: [] });
