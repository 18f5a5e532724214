export const METRES_PER_KILOMETRE = 1000;

// Exact by the international yard agreement of 1959.
export const METRES_PER_INCH = 0.0254;
export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_YARD = 0.9144;
export const METRES_PER_MILE = 1609.344;
