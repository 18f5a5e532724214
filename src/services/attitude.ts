export type AttitudeService = object;
