export const skyScene = {} as const;
