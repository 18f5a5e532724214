import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getNight, getTonightDate } from '@/helpers/almanac';
import { describeCoreWindow } from '@/helpers/plan/headlines';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { ScoreBadge } from '../ScoreBadge';
import { CoreStats } from './CoreStats';
import { Headline } from './Headline';
import type { PlanCardProps } from './props';

/** Fits the score beside a 24-hour title, and four stats in a row, at a font scale of 1. */
const MIN_REGULAR_WIDTH = 352;

export const MilkyWaySummary = (cardProps: PlanCardProps) => {
  const { site, instantMs, timeFormat } = cardProps;
  const nightDate = getTonightDate(site, instantMs);
  const { fontScale } = useWindowDimensions();
  const { size, onLayout } = useLayoutSize();
  const isCompact =
    timeFormat.clockFormat === '12' ||
    (size !== null && size.width < MIN_REGULAR_WIDTH * fontScale);
  const headline = useMemo(() => {
    const night = getNight(site, nightDate);
    return (
      <Headline
        {...describeCoreWindow(night, nightDate, timeFormat)}
        isCompact={isCompact}
        accessory={<ScoreBadge night={night} />}
      />
    );
  }, [site, nightDate, timeFormat, isCompact]);

  return (
    <View
      testID="core-card"
      className="gap-2.5 px-3.5 py-3"
      onLayout={onLayout}
    >
      {headline}
      <CoreStats {...cardProps} nightDate={nightDate} isCompact={isCompact} />
    </View>
  );
};
