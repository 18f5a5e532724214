// Pure formulas. Arguments are used as typed: f/2.8 is 2.8, not 2√2.
export * from './depth-of-field';
export * from './exposure';
export * from './sensor';
export * from './shutter-settings';
export * from './stars';
export * from './time-lapse';
