import { formatUtcOffset } from '@/helpers/format';
import { usePlanInstant } from '@/hooks/usePlanInstant';
import type { ActiveLocation } from '@/types/location';

import { LocationHeader } from '../shared/LocationHeader';

interface PlanHeaderProps {
  location: ActiveLocation;
}

export const PlanHeader = ({ location }: PlanHeaderProps) => {
  const { instantMs } = usePlanInstant();
  return (
    <LocationHeader
      location={location}
      utcOffset={formatUtcOffset(instantMs, location.timezone)}
    />
  );
};
