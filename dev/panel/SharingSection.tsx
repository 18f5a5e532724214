export const SharingSection = () => null;
