import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { MotionProps, Pose } from './pose';

const KEYFRAMES = 20;
const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => reducedMotion.matches;

const toKeyframe = ({ opacity = 1, x = 0, y = 0, radians = 0, scale = 1 }: Pose): Keyframe => ({
  opacity,
  transform: `translate(${typeof x === 'number' ? `${x}px` : x}, ${y}px) rotate(${radians}rad) scale(${scale})`,
});

/** The browser plays the poses off the main thread, which Reanimated cannot do there. */
export function Motion({ pose, ms, from = 0, to = 1, loop, ...props }: MotionProps) {
  const view = useRef<View & HTMLElement>(null);
  const reached = useRef(from);
  const keyframesFrom = useEffectEvent((start: number) =>
    Array.from({ length: KEYFRAMES + 1 }, (_, step) =>
      toKeyframe(pose(start + ((to - start) * step) / KEYFRAMES)),
    ),
  );

  useLayoutEffect(() => {
    const animation = view.current?.animate(keyframesFrom(reached.current), {
      duration: reducedMotion.matches ? 0 : ms,
      iterations: loop ? Infinity : 1,
      fill: 'forwards',
    });
    reached.current = to;
    return () => animation?.cancel();
  }, [to, ms, loop]);

  return <View ref={view} {...props} />;
}
