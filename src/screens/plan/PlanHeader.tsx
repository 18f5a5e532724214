import { formatUtcOffset } from '@/helpers/format';
import { usePlanInstant } from '@/hooks/usePlanInstant';
import { LocationHeader } from '@/screens/shared/LocationHeader';
import type { ActiveLocation } from '@/types/location';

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
