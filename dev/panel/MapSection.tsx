export const MapSection = () => null;
