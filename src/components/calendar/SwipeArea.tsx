import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PeriodSteps } from './PeriodHeader';

/** In points. A drag that first moves this far vertically scrolls instead. */
const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;
/** The content moves by this share of the drag. */
const DRAG_GAIN = 0.3;

interface SwipeAreaProps {
  steps: PeriodSteps;
  children: ReactNode;
}

/** Steps to the adjacent period after a horizontal swipe. */
export const SwipeArea = ({ steps, children }: SwipeAreaProps) => {
  const offsetX = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  const finishSwipe = (translationX: number) => {
    const step = translationX > 0 ? steps.previous : steps.next;
    if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE && !step.isDisabled)
      step.onPress();
  };
  const gesture = Gesture.Pan()
    .withTestId('period-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_GAIN))
    .onEnd(({ translationX }, isSuccessful) => {
      offsetX.set(withTiming(0));
      if (isSuccessful) scheduleOnRN(finishSwipe, translationX);
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
};
