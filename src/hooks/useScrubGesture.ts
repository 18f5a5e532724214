import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, interpolate, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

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
 * long React takes. During a drag, at most one `onScrub` call is queued.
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
  const queuedReportCount = useSharedValue(0);

  // Runs on the UI thread: a read from JavaScript blocks and races the gesture.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (queuedReportCount.get() > 0) return;
      reportedMs.set(instantMs);
      if (!isDragging.get()) cursorMs.set(instantMs);
    });
  }, [instantMs, cursorMs, reportedMs, isDragging, queuedReportCount]);

  const gesture = useMemo(() => {
    const deliverReport = (minuteMs: number) => {
      onScrub(minuteMs);
      scheduleOnUI(acknowledgeReport);
    };
    const reportCursor = () => {
      'worklet';
      const minuteMs = Math.round(cursorMs.get() / MINUTE_MS) * MINUTE_MS;
      if (minuteMs === reportedMs.get()) return;
      reportedMs.set(minuteMs);
      queuedReportCount.set(queuedReportCount.get() + 1);
      scheduleOnRN(deliverReport, minuteMs);
    };
    const acknowledgeReport = () => {
      'worklet';
      queuedReportCount.set(queuedReportCount.get() - 1);
      // A finger that has since stopped sends no further event.
      if (isDragging.get()) reportCursor();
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
        if (queuedReportCount.get() === 0) reportCursor();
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
    queuedReportCount,
  ]);

  return { gesture, cursorMs };
};
