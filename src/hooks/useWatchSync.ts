export const useWatchSync = (): void => {};
