import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

type Props = { onSwipe: (direction: 1 | -1) => void; children: ReactNode };

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 50;
/** Swipes that start in this margin belong to the system's back gesture. */
const EDGE_WIDTH = 24;

/** A swipe to the left is 1 (next) in every language, like the playback controls. */
export function SwipeArea({ onSwipe, children }: Props) {
  const gesture = Gesture.Pan()
    .withTestId("clip-swipe")
    .runOnJS(true)
    .hitSlop({ horizontal: -EDGE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE)
        onSwipe(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="clip-stage">{children}</View>
    </GestureDetector>
  );
}
