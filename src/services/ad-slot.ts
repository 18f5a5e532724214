import type { ReactElement } from 'react';

export interface AdSlot {
  /**
   * Resolves to the view of one ad, or to null if the request is refused. It
   * can reject, and has no timeout of its own.
   */
  loadAd: () => Promise<ReactElement | null>;
}
