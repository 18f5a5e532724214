import { View } from 'react-native';

import { describeNextLight } from '@/helpers/plan/headlines';

import { SkyPreview } from '../sky/SkyPreview';
import { Headline } from './Headline';
import { MilkyWaySummary } from './MilkyWaySummary';
import type { PlanCardProps } from './props';

interface OverviewCardProps extends PlanCardProps {
  skyHeight: number;
}

/** The sky, the next thing worth shooting and the night's Milky Way. */
export const OverviewCard = ({
  skyHeight,
  ...cardProps
}: OverviewCardProps) => {
  const { site, instantMs, timeFormat } = cardProps;
  const nextLight = describeNextLight(site, instantMs, timeFormat);

  return (
    <View className="overflow-hidden rounded-xl border border-outline">
      <SkyPreview {...cardProps} height={skyHeight} />
      {nextLight && (
        <View className="border-b border-outline px-3.5 py-3">
          <Headline {...nextLight} />
        </View>
      )}
      <MilkyWaySummary {...cardProps} />
    </View>
  );
};
