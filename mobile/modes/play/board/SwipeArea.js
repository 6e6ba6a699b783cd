import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getSwipeDelta } from '../rules.js';
import { useAdjustRate } from './useAdjustRate.js';

/** In points. Short, because the finest corrections are very slow swipes. */
const ACTIVATION_DISTANCE = 6;
const MAX_VERTICAL_DISTANCE = 24;

/** Applies each horizontal swipe that starts on `children` to the selected plane, on release. */
export function SwipeArea({ gestureTestId, style, children }) {
  const adjustRate = useAdjustRate();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(gestureTestId)
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
        .onEnd((event, isCompleted) => {
          if (isCompleted) adjustRate(getSwipeDelta(event));
        }),
    [gestureTestId, adjustRate],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
