import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { colors, memberColors, radii, shadows, space } from '@/shared/tokens';
import { announce, haptic, IconDisc, present, Text } from '@/shared/ui';

const SHOWN_MS = 2800;
const BURST_MS = 1600;
const PIECES = 32;
/** Spreads any number of pieces evenly round a circle. */
const GOLDEN_ANGLE = 2.4;

function Confetto({ index, burst }: { index: number; burst: SharedValue<number> }) {
  const angle = index * GOLDEN_ANGLE;
  const reach = 130 + (index % 5) * 22;
  const flight = useAnimatedStyle(() => {
    const flown = burst.get();
    return {
      opacity: Math.min(1, (1 - flown) * 8),
      transform: [
        { translateX: Math.cos(angle) * reach * flown },
        { translateY: Math.sin(angle) * reach * flown + 50 * flown ** 3 },
        { rotate: `${angle + flown * 6}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.confetto, { backgroundColor: memberColors[index % memberColors.length]?.[1] }, flight]}
    />
  );
}

function Celebration({ points, onEnd }: { points: number; onEnd: () => void }) {
  const { t } = useTranslation('profile');
  const still = useReducedMotion();
  const burst = useSharedValue(0);
  const scale = useSharedValue(still ? 1 : 0.6);
  const popping = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const title = t('reward.title');
  const earned = t('reward.points', { points });

  useEffect(() => {
    haptic('success');
    announce(`${title}. ${earned}`);
    burst.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.quad) }));
    scale.set(withSpring(1, { damping: 60 }));
    const timer = setTimeout(onEnd, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [burst, scale, title, earned, onEnd]);

  return (
    <View aria-hidden testID="celebration" style={[StyleSheet.absoluteFill, styles.stage]}>
      {!still &&
        Array.from({ length: PIECES }, (_, index) => <Confetto key={index} index={index} burst={burst} />)}
      <Animated.View style={[styles.medal, popping]}>
        <IconDisc icon="trophy" tone="gold" size="md" />
        <Text variant="title" heading={false} tone="onFill" align="center">
          {earned}
        </Text>
        <Text variant="bodyStrong" tone="onFill" align="center">
          {title}
        </Text>
      </Animated.View>
    </View>
  );
}

/** Floats over whichever screen comes next, takes no taps and goes by itself. */
export function celebrate(points: number): void {
  void present<void>((end) => <Celebration points={points} onEnd={end} />);
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  confetto: { position: 'absolute', width: space.sm, height: space.lg, borderRadius: space.xxs },
  medal: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xl,
    paddingHorizontal: space.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.navy,
    ...shadows.raised,
  },
});
