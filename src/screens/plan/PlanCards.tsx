import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BodyCards } from '@/components/plan/BodyCards';
import { LightCard } from '@/components/plan/LightCard';
import { OverviewCard } from '@/components/plan/OverviewCard';
import { clamp } from '@/helpers/math';
import { usePlanInstant } from '@/hooks/usePlanInstant';
import { useTimeFormat } from '@/hooks/usePreferences';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Site } from '@/types/location';

const MIN_SKY_HEIGHT = 130;
const MAX_SKY_HEIGHT = 460;

/** The header, the scrubber and the text below the sky, in two columns. */
const WIDE_LAYOUT_RESERVED_HEIGHT = 400;

interface PlanCardsProps {
  site: Site;
  /** Shown after the last card. */
  children: ReactNode;
}

export const PlanCards = ({ site, children }: PlanCardsProps) => {
  const { height } = useWindowDimensions();
  const { isWide } = useWindowLayout();
  const { instantMs } = usePlanInstant();
  const timeFormat = useTimeFormat(site.timezone);
  const cardProps = { site, instantMs, timeFormat };
  const skyHeight = isWide
    ? height - WIDE_LAYOUT_RESERVED_HEIGHT
    : Math.round(height * 0.22);
  const columnClass = isWide ? 'flex-1 gap-2.5' : 'gap-2.5';

  return (
    <View className={`gap-2.5 ${isWide ? 'flex-row' : ''}`}>
      <View className={columnClass}>
        <OverviewCard
          {...cardProps}
          skyHeight={clamp(skyHeight, MIN_SKY_HEIGHT, MAX_SKY_HEIGHT)}
        />
      </View>
      <View className={columnClass}>
        <BodyCards {...cardProps} />
        <LightCard {...cardProps} />
        {children}
      </View>
    </View>
  );
};
