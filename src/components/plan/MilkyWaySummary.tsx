import { useMemo } from 'react';
import { View } from 'react-native';

import { getNight, getTonightDate } from '@/helpers/almanac';
import { describeCoreWindow } from '@/helpers/plan/headlines';

import { ScoreBadge } from '../ScoreBadge';
import { CoreStats } from './CoreStats';
import { Headline } from './Headline';
import type { PlanCardProps } from './props';

export const MilkyWaySummary = (cardProps: PlanCardProps) => {
  const { site, instantMs, timeFormat } = cardProps;
  const nightDate = getTonightDate(site, instantMs);
  const night = getNight(site, nightDate);
  const headline = useMemo(
    () => describeCoreWindow(night, nightDate, timeFormat),
    [night, nightDate, timeFormat],
  );

  return (
    <View testID="core-card" className="gap-2.5 px-3.5 py-3">
      <Headline {...headline} accessory={<ScoreBadge night={night} />} />
      <CoreStats {...cardProps} nightDate={nightDate} />
    </View>
  );
};
