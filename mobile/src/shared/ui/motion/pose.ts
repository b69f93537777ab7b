import type { ViewProps } from 'react-native';

export interface Pose {
  opacity?: number;
  /** Points, or a share of the view's own width. */
  x?: number | `${number}%`;
  y?: number;
  radians?: number;
  scale?: number;
}

export interface MotionProps extends ViewProps {
  /** A worklet, since phones run it on the UI thread. Progress is linear, so easing belongs in here. */
  pose: (progress: number) => Pose;
  ms: number;
  /** The progress at first, 0 by default. */
  from?: number;
  /** The progress to move to, 1 by default. A change moves the view again. */
  to?: number;
  loop?: boolean;
}

export function easeOut(progress: number): number {
  'worklet';
  return 1 - (1 - progress) ** 3;
}
