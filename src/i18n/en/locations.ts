export const locations = {
  clearSearch: 'Clear search',
  map: {
    hint: 'Tap the map to drop a pin',
    offline: 'Map needs a connection; enter coordinates or use GPS.',
    noKey: 'This version has no map; enter coordinates or use GPS.',
  },
} as const;
