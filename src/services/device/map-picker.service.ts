import type { MapPicker } from '../map-picker';

export const createMapPicker = (): MapPicker => ({});
