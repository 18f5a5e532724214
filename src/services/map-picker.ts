export type MapPicker = object;
