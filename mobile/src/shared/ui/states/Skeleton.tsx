import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, space } from '../../tokens';
import { Card } from '../layout/Card';
import { Motion, useReducedMotion } from '../motion/Motion';
import type { Pose } from '../motion/pose';

const SWEEP_MS = 1200;
const SHEEN = [colors.shimmerEdge, colors.shimmer, colors.shimmerEdge] as const;

function sweeping(progress: number): Pose {
  'worklet';
  return { x: `${200 * progress - 100}%` };
}

function Shimmer() {
  return (
    <Motion loop pose={sweeping} ms={SWEEP_MS} style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={SHEEN}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </Motion>
  );
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: keyof typeof radii;
  style?: StyleProp<ViewStyle>;
}

/** A block in the shape of what is loading. */
export function Skeleton({ width, height = 14, radius = 'sm', style }: SkeletonProps) {
  const still = useReducedMotion();
  return (
    <View style={[styles.block, { width, height, borderRadius: radii[radius] }, style]}>
      {!still && <Shimmer />}
    </View>
  );
}

/** Cards with a disc and two lines, which suit most lists. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  return (
    <View style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={sizes.avatar.sm} height={sizes.avatar.sm} radius="pill" />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="85%" height={space.md} />
          </View>
        </Card>
      ))}
    </View>
  );
}

/** Names a group of skeletons for screen readers. */
export function Loading({ children = <SkeletonRows /> }: { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', backgroundColor: colors.border },
  rows: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: space.sm },
});
