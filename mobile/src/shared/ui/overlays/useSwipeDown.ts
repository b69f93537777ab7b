import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';

const FAR_ENOUGH = 96;
/** A quick flick needs less distance. Its speed is in points a millisecond. */
const FLICK = { distance: 24, speed: 0.6 };

/**
 * Follows a finger downwards, and calls `onSwiped` if it lets go far or fast enough. It uses React Native's own
 * responders, since sheets are in the web's first load and the gesture library is not.
 */
export function useSwipeDown(onSwiped: () => void) {
  const swiped = useRef(onSwiped);
  useLayoutEffect(() => void (swiped.current = onSwiped));

  const [swipe] = useState(() => {
    const translateY = new Animated.Value(0);
    const settle = () =>
      Animated.spring(translateY, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_, { dy, vy }) => {
        // Also after a swipe, since a sheet with typed text asks first and may stay.
        settle();
        if (dy > (vy > FLICK.speed ? FLICK.distance : FAR_ENOUGH)) swiped.current();
      },
      onPanResponderTerminate: settle,
    });
    return { panHandlers, following: { transform: [{ translateY }] } };
  });
  return swipe;
}
