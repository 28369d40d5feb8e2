import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SIDEWAYS_FROM = 20;
const SWIPE_DISTANCE = 50;

type SwipeAreaProps = Readonly<{ onSwipe: (by: 1 | -1) => void; children: ReactNode }>;

/** Reports a sideways swipe, and leaves upright drags to the list and the sheet. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS_FROM, SIDEWAYS_FROM])
    .failOffsetY([-SIDEWAYS_FROM, SIDEWAYS_FROM])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="gap-2.5">
        {children}
      </View>
    </GestureDetector>
  );
}
