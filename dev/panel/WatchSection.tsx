export const WatchSection = () => null;
