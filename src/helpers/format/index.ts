export * from './angle';
export * from './date';
export * from './distance';
export * from './names';
export * from './night';
export * from './number';
export * from './time';
