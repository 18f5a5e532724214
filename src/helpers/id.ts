/** Returns an id that is unique among the records of one device. */
export const createId = (nowMs: number): string =>
  `${nowMs.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
