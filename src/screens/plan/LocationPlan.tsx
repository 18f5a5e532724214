import { Page } from '@/components/Page';
import { PageScroll } from '@/components/PageScroll';
import { StaleFixBanner } from '@/screens/shared/StaleFixBanner';
import { TimeScrubber } from '@/screens/shared/TimeScrubber';
import { usePlanStore } from '@/stores/plan.store';
import type { ActiveLocation } from '@/types/location';

import { AdBanner } from '../ads/AdBanner';
import { PlanShotsCard } from '../shots/PlanShotsCard';
import { PlanCards } from './PlanCards';
import { PlanHeader } from './PlanHeader';

interface LocationPlanProps {
  location: ActiveLocation;
}

/** Does not read the plan time, so a scrubber step renders only the parts that do. */
export const LocationPlan = ({ location }: LocationPlanProps) => {
  const scrollResetCount = usePlanStore((plan) => plan.scrollResetCount);
  return (
    <Page>
      <PlanHeader location={location} />
      <PageScroll key={scrollResetCount} isFullWidth>
        {location.gpsFix && <StaleFixBanner gpsFix={location.gpsFix} />}
        <PlanCards site={location}>
          <PlanShotsCard location={location} />
          <AdBanner />
        </PlanCards>
      </PageScroll>
      <TimeScrubber site={location} />
    </Page>
  );
};
