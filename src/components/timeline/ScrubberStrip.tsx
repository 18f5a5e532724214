import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getDurationMs } from '@/astronomy';
import { addDays } from '@/helpers/date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/helpers/duration';
import { formatTime, type TimeFormat } from '@/helpers/format';
import { clamp } from '@/helpers/math';
import { getDayTimeline } from '@/helpers/timeline';
import { getLocalDate, getSupportedRange } from '@/helpers/timezone';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useScrubGesture } from '@/hooks/useScrubGesture';
import type { Site } from '@/types/location';

import { ScrubberDay } from './ScrubberDay';
import { ScrubberOverlay } from './ScrubberOverlay';

const ACTION_STEPS_MS: Record<string, number> = {
  increment: MINUTE_MS,
  decrement: -MINUTE_MS,
  hourLater: HOUR_MS,
  hourEarlier: -HOUR_MS,
};

interface ScrubberStripProps {
  site: Site;
  instantMs: number;
  timeFormat: TimeFormat;
  height: number;
  onScrub: (instantMs: number) => void;
}

/** 24 hours of the altitude chart, moving under a fixed centre cursor. */
export const ScrubberStrip = ({
  site,
  instantMs,
  timeFormat,
  height,
  onScrub,
}: ScrubberStripProps) => {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const date = getLocalDate(instantMs, site.timezone);
  const msPerPoint = size ? DAY_MS / size.width : MINUTE_MS;
  const { minMs, maxMs } = useMemo(
    () => getSupportedRange(site.timezone),
    [site.timezone],
  );
  const { gesture, cursorMs } = useScrubGesture({
    instantMs,
    minMs,
    maxMs,
    msPerPoint,
    onScrub,
  });

  const timelines = useMemo(
    () =>
      [-1, 0, 1]
        .map((dayOffset) => getDayTimeline(site, addDays(date, dayOffset)))
        // A zone that moved across the date line has a date of zero length.
        .filter(({ interval }) => getDurationMs(interval) > 0),
    [site, date],
  );
  const accessibilityProps = useMemo(
    () => ({
      accessibilityLabel: t('scrubber.label'),
      accessibilityHint: t('scrubber.hint'),
      accessibilityActions: [
        { name: 'increment' },
        { name: 'decrement' },
        { name: 'hourLater', label: t('scrubber.hourLater') },
        { name: 'hourEarlier', label: t('scrubber.hourEarlier') },
      ],
    }),
    [t],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...accessibilityProps}
        accessible
        accessibilityRole="adjustable"
        aria-valuetext={formatTime(instantMs, timeFormat)}
        onAccessibilityAction={({ nativeEvent }) => {
          const stepMs = ACTION_STEPS_MS[nativeEvent.actionName] ?? 0;
          onScrub(clamp(instantMs + stepMs, minMs, maxMs));
        }}
        collapsable={false}
        onLayout={onLayout}
        style={{ height, overflow: 'hidden' }}
      >
        {size &&
          timelines.map((timeline) => (
            <ScrubberDay
              key={timeline.interval.startMs}
              timeline={timeline}
              cursorMs={cursorMs}
              msPerPoint={msPerPoint}
              height={height}
              clockFormat={timeFormat.clockFormat}
            />
          ))}
        <ScrubberOverlay height={height} />
      </View>
    </GestureDetector>
  );
};
