import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, memberColors, radii, shadows, space } from '@/shared/tokens';
import { announce, easeOut, haptic, IconDisc, Motion, present, Text, useReducedMotion } from '@/shared/ui';

const SHOWN_MS = 2800;
const BURST_MS = 1600;
const POP_MS = 400;
const PIECES = 32;
/** Spreads any number of pieces evenly round a circle. */
const GOLDEN_ANGLE = 2.4;

function Confetto({ index }: { index: number }) {
  const angle = index * GOLDEN_ANGLE;
  const reach = 130 + (index % 5) * 22;
  const flying = (progress: number) => {
    'worklet';
    const flown = 1 - (1 - progress) ** 2;
    return {
      opacity: Math.min(1, (1 - flown) * 8),
      x: Math.cos(angle) * reach * flown,
      y: Math.sin(angle) * reach * flown + 50 * flown ** 3,
      radians: angle + flown * 6,
    };
  };
  const backgroundColor = memberColors[index % memberColors.length]?.[1];
  return <Motion pose={flying} ms={BURST_MS} style={[styles.confetto, { backgroundColor }]} />;
}

/** Grows a little past its size, and settles. */
function popping(progress: number) {
  'worklet';
  return { scale: 0.6 + 0.4 * easeOut(progress) + 0.12 * Math.sin(Math.PI * progress) };
}

function Celebration({ points, onEnd }: { points: number; onEnd: () => void }) {
  const { t } = useTranslation('profile');
  const still = useReducedMotion();
  const title = t('reward.title');
  const earned = t('reward.points', { points });

  useEffect(() => {
    haptic('success');
    announce(`${title}. ${earned}`);
    const timer = setTimeout(onEnd, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [title, earned, onEnd]);

  return (
    <View aria-hidden testID="celebration" style={[StyleSheet.absoluteFill, styles.stage]}>
      {!still && Array.from({ length: PIECES }, (_, index) => <Confetto key={index} index={index} />)}
      <Motion pose={popping} ms={POP_MS} style={styles.medal}>
        <IconDisc icon="trophy" tone="gold" size="md" />
        <Text variant="title" heading={false} tone="onFill" align="center">
          {earned}
        </Text>
        <Text variant="bodyStrong" tone="onFill" align="center">
          {title}
        </Text>
      </Motion>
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
