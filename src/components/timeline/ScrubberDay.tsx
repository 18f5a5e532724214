import { memo } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { getDurationMs } from '@/astronomy';
import type { Timeline } from '@/helpers/timeline';
import type { ClockFormat } from '@/types/settings';

import { AltitudeChart } from './AltitudeChart';

interface ScrubberDayProps {
  timeline: Timeline;
  cursorMs: SharedValue<number>;
  msPerPoint: number;
  height: number;
  clockFormat: ClockFormat;
}

/** One day of the strip. Scrubbing translates it without redrawing it. */
export const ScrubberDay = memo(function ScrubberDay({
  timeline,
  cursorMs,
  msPerPoint,
  height,
  clockFormat,
}: ScrubberDayProps) {
  const { startMs } = timeline.interval;
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: (startMs - cursorMs.get()) / msPerPoint }],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', left: '50%' }, translation]}>
      <AltitudeChart
        timeline={timeline}
        clockFormat={clockFormat}
        width={getDurationMs(timeline.interval) / msPerPoint}
        height={height}
      />
    </Animated.View>
  );
});
