import { create } from 'zustand';

import type { ShotDraft } from '@/types/shot';

/** The initial values of the editor for a new shot. Not persisted. */
export const useShotDraftStore = create<{ draft: ShotDraft | null }>(() => ({
  draft: null,
}));

export const setShotDraft = (draft: ShotDraft): void =>
  useShotDraftStore.setState({ draft });
