import type { SharingService } from '../sharing';

export const createSharingService = (): SharingService => ({});
