import { memo, useCallback } from 'react';
import { View } from 'react-native';

import { selectPlanDate } from '@/actions/plan-time';
import { ClockButton } from '@/components/timeline/ClockButton';
import { DayStepper } from '@/components/timeline/DayStepper';
import { NowButton } from '@/components/timeline/NowButton';
import { ScrubberStrip } from '@/components/timeline/ScrubberStrip';
import { getLocalDate } from '@/helpers/timezone';
import { useNowMs } from '@/hooks/useNowMs';
import { usePageInsets } from '@/hooks/usePageInsets';
import { usePlanInstant } from '@/hooks/usePlanInstant';
import { usePreferences, useTimeFormat } from '@/hooks/usePreferences';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useServices } from '@/services';
import { followClock, selectPlanInstant } from '@/stores/plan.store';
import type { Site } from '@/types/location';

interface TimeScrubberProps {
  site: Site;
}

/** The date and time controls that Plan and Sky pin above the tabs. */
export const TimeScrubber = memo(function TimeScrubber({
  site,
}: TimeScrubberProps) {
  const { clock, haptics } = useServices();
  const { isWide, isLandscape, isShort } = useWindowLayout();
  const { firstWeekdayIndex } = usePreferences();
  const timeFormat = useTimeFormat(site.timezone);
  const { right, bottom } = usePageInsets();
  const nowMs = useNowMs();
  const { instantMs, isFollowingClock } = usePlanInstant();
  const isSingleRow = isWide || isLandscape;

  const handleScrub = useCallback(
    (scrubbedMs: number) => {
      haptics.playTick();
      selectPlanInstant(scrubbedMs);
    },
    [haptics],
  );
  const handleDateChange = useCallback(
    (date: string) => selectPlanDate(date, site.timezone, clock.getValue()),
    [clock, site.timezone],
  );

  return (
    <View
      className={`bg-panel pl-4 ${isSingleRow ? 'flex-row items-center gap-4 pt-2' : 'rounded-t-[20px] pt-0.5'}`}
      // The panel's background extends beyond the page's safe-area padding.
      style={{
        marginRight: -right,
        marginBottom: -bottom,
        paddingRight: right + 16,
        paddingBottom: bottom + 4,
      }}
    >
      <View
        className={`-ml-3 flex-row items-center ${isSingleRow ? 'w-[330px]' : ''}`}
      >
        <DayStepper
          date={getLocalDate(instantMs, site.timezone)}
          todayDate={getLocalDate(nowMs, site.timezone)}
          firstWeekdayIndex={firstWeekdayIndex}
          onChange={handleDateChange}
        />
        <View className="grow" />
        <ClockButton
          site={site}
          instantMs={instantMs}
          timeFormat={timeFormat}
          onChange={selectPlanInstant}
        />
        <NowButton isFollowingClock={isFollowingClock} onPress={followClock} />
      </View>
      <View className={isSingleRow ? 'flex-1' : ''}>
        <ScrubberStrip
          site={site}
          instantMs={instantMs}
          timeFormat={timeFormat}
          height={isShort ? 54 : 76}
          onScrub={handleScrub}
        />
      </View>
    </View>
  );
});
