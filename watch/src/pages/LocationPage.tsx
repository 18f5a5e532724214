import { Icon } from '@/components/Icon';
import type { PlanCardProps } from '@/components/plan/props';
import { formatCoordinates, formatUtcOffset } from '@/helpers/format';

import { FittedText } from '../components/FittedText';
import { RoundPage } from '../components/RoundPage';

/** A longer name needs more than two lines at heading size. */
const MAX_HEADING_LENGTH = 26;

interface LocationPageProps extends PlanCardProps {
  locationName: string;
}

export const LocationPage = ({
  site,
  instantMs,
  locationName,
}: LocationPageProps) => (
  <RoundPage testID="location-page">
    <Icon name="map-marker" size={24} color="accent" />
    <FittedText
      variant={
        locationName.length > MAX_HEADING_LENGTH ? 'captionStrong' : 'heading'
      }
      numberOfLines={4}
      className="my-1"
    >
      {locationName}
    </FittedText>
    <FittedText variant="caption" color="muted" className="max-w-[148px]">
      {formatCoordinates(site)}
    </FittedText>
    <FittedText variant="caption" color="muted" className="mb-2">
      {formatUtcOffset(instantMs, site.timezone)}
    </FittedText>
  </RoundPage>
);
