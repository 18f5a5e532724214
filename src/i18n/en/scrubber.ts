export const scrubber = {} as const;
