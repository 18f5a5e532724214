import type { AttitudeService } from '../attitude';

export const createAttitudeService = (): AttitudeService => ({});
