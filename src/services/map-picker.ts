import type { ComponentType } from 'react';

import type { Observer } from '@/astronomy';

export interface MapViewProps {
  /** The map centres on each new value. */
  marker: Observer | null;
  /** Applies if `marker` is null at mount. Null shows the whole world. */
  initialCenter: Observer | null;
  onPick: (observer: Observer) => void;
  /** Called when the tiles have loaded or the user has moved the map. */
  onLoad: () => void;
}

export interface MapPicker {
  /** `MapView` crashes natively if it mounts without a key. */
  hasApiKey: () => boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
