import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, interpolate, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MINUTE_MS } from '@/helpers/duration';

/** In points per second. Between the two, the gain rises linearly. */
const SLOW_SPEED = 40;
const FAST_SPEED = 500;
const SLOW_MS_PER_POINT = MINUTE_MS / 4;

interface ScrubGestureOptions {
  instantMs: number;
  minMs: number;
  maxMs: number;
  /** The strip's scale, at which a fast drag keeps it under the finger. */
  msPerPoint: number;
  /** Receives whole minutes. Its identity must be stable during a drag. */
  onScrub: (instantMs: number) => void;
}

/**
 * Moves `cursorMs` on the UI thread, so the strip follows the finger however
 * long React takes. At most one `onScrub` call is queued at any time.
 */
export const useScrubGesture = ({
  instantMs,
  minMs,
  maxMs,
  msPerPoint,
  onScrub,
}: ScrubGestureOptions) => {
  const cursorMs = useSharedValue(instantMs);
  const reportedMs = useSharedValue(instantMs);
  const isDragging = useSharedValue(false);
  const isReportQueued = useSharedValue(false);

  useEffect(() => {
    if (isDragging.get() || isReportQueued.get()) return;
    cursorMs.set(instantMs);
    reportedMs.set(instantMs);
  }, [instantMs, cursorMs, reportedMs, isDragging, isReportQueued]);

  const gesture = useMemo(() => {
    const deliverReport = (minuteMs: number) => {
      isReportQueued.set(false);
      onScrub(minuteMs);
    };
    const reportCursor = () => {
      'worklet';
      const minuteMs = Math.round(cursorMs.get() / MINUTE_MS) * MINUTE_MS;
      if (minuteMs === reportedMs.get()) return;
      reportedMs.set(minuteMs);
      isReportQueued.set(true);
      scheduleOnRN(deliverReport, minuteMs);
    };

    return Gesture.Pan()
      .withTestId('scrub')
      .minDistance(2)
      .onStart(() => isDragging.set(true))
      .onChange(({ changeX, velocityX }) => {
        const gainMsPerPoint = interpolate(
          Math.abs(velocityX),
          [SLOW_SPEED, FAST_SPEED],
          [SLOW_MS_PER_POINT, msPerPoint],
          'clamp',
        );
        cursorMs.set(
          clamp(cursorMs.get() - changeX * gainMsPerPoint, minMs, maxMs),
        );
        if (!isReportQueued.get()) reportCursor();
      })
      .onEnd(() => {
        reportCursor();
        isDragging.set(false);
      });
  }, [
    minMs,
    maxMs,
    msPerPoint,
    onScrub,
    cursorMs,
    reportedMs,
    isDragging,
    isReportQueued,
  ]);

  return { gesture, cursorMs };
};
