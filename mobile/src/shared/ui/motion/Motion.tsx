import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { MotionProps } from './pose';

export { useReducedMotion } from 'react-native-reanimated';

/** A view that moves through its poses. With reduced motion on, it jumps to the last. */
export function Motion({ pose, ms, from = 0, to = 1, loop, style, ...props }: MotionProps) {
  const progress = useSharedValue(from);
  useEffect(() => {
    const once = withTiming(to, { duration: ms, easing: Easing.linear });
    progress.set(loop ? withRepeat(once, -1) : once);
  }, [progress, to, ms, loop]);

  const posed = useAnimatedStyle(() => {
    const { opacity = 1, x = 0, y = 0, radians = 0, scale = 1 } = pose(progress.get());
    return {
      opacity,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${radians}rad` }, { scale }],
    };
  });
  return <Animated.View {...props} style={[style, posed]} />;
}
