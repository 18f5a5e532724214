export const night = {} as const;
