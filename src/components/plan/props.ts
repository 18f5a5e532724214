import type { TimeFormat } from '@/helpers/format';
import type { Site } from '@/types/location';

export interface PlanCardProps {
  site: Site;
  instantMs: number;
  timeFormat: TimeFormat;
}
