export const SkySection = () => null;
