import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, radii, sizes, space } from '../tokens';
import { Picture } from '../ui';
import { coverSize, reframe, type Framing } from './cropGeometry';
import type { DecodedPhoto } from './localPhoto';

const MARGIN = space.lg;
const MAX_SHARE_OF_WINDOW = 0.36;

interface CropStageProps {
  photo: DecodedPhoto;
  aspect: number;
  round: boolean;
  framing: SharedValue<Framing>;
}

/** The picture behind its frame, dragged and pinched on the UI thread. */
export function CropStage({ photo, aspect, round, framing }: CropStageProps) {
  const { t } = useTranslation();
  const [stageWidth, setStageWidth] = useState(0);
  const tallest = useWindowDimensions().height * MAX_SHARE_OF_WINDOW;
  const width = Math.max(1, Math.min(stageWidth - 2 * MARGIN, tallest * aspect));
  const height = width / aspect;
  const size = photo.decoded;
  const cover = coverSize(size, aspect);

  const drag = Gesture.Pan()
    .minDistance(0)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      framing.set(reframe(framing.get(), { x: changeX / width, y: changeY / width }, size, aspect));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    framing.set(reframe(framing.get(), { zoom: scaleChange }, size, aspect));
  });
  const placed = useAnimatedStyle(() => {
    const { x, y, zoom } = framing.get();
    return { transform: [{ translateX: x * width }, { translateY: y * width }, { scale: zoom }] };
  });

  // A border as thick as the stage is wide dims everything around the frame.
  const veil = {
    width: width + 2 * stageWidth,
    height: height + 2 * stageWidth,
    borderWidth: stageWidth,
    borderRadius: round ? width / 2 + stageWidth : 0,
  };

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View
        accessible
        role="img"
        aria-label={t('photo.crop.preview')}
        collapsable={false}
        onLayout={({ nativeEvent }) => setStageWidth(nativeEvent.layout.width)}
        style={[styles.stage, { height: height + 2 * MARGIN }]}
      >
        <Animated.View
          style={[styles.centred, { width: cover.width * width, height: cover.height * width }, placed]}
        >
          <Picture uri={photo.uri} style={[StyleSheet.absoluteFill, styles.ground]} />
        </Animated.View>
        <View style={[styles.centred, styles.veil, veil]} />
        <View style={[styles.centred, styles.frame, { width, height }, round && styles.round]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.tabBar,
  },
  centred: { position: 'absolute', pointerEvents: 'none' },
  // Shows through a transparent picture, on which both a dark and a white logo must be seen.
  ground: { backgroundColor: colors.borderStrong },
  veil: { borderColor: colors.scrim },
  frame: { borderWidth: 2 * sizes.border, borderColor: colors.onFill },
  round: { borderRadius: radii.pill },
});
