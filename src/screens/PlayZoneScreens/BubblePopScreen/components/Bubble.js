import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { useTimeout } from '../../../../components/actionToys/useTimeout';
import { getButtonAccessibilityProps } from '../../../../components/shared/accessibilityProps';
import { GuideHand } from '../../../../components/stage/GuideHand';
import { SparkleBurst } from '../../../../components/stage/SparkleBurst';
import { StageImage } from '../../../../components/stage/StageImage';
import { getBubblePosition, getBubbleSize } from '../../../../domain/bubblePop';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { createCenteredFrame } from '../../../../utils/frames';

const SHELL_ILLUSTRATIONS = [
  'bubble_blue',
  'bubble_pink',
  'bubble_violet',
  'bubble_green',
];
const INFLATE_SPRING = { duration: 600, dampingRatio: 0.55 };
const BURST_TIMING = { duration: 450, easing: Easing.out(Easing.quad) };
const POP_DURATION_MS = 1400;
const WOBBLE_CYCLE_COUNT = 8;

/** A drifting bubble that pops at touch-down, on the UI thread. Each has its own gesture, so fingers do not compete. */
export function Bubble({
  bubble,
  slotIndex,
  cycle,
  field,
  hasGuide,
  onPress,
  onPopEnd,
}) {
  const { getText } = useLocalizedText();
  const { id, word, isPopped } = bubble;
  const size = getBubbleSize(field);
  const center = { x: size / 2, y: size / 2 };
  const inflation = useSharedValue(0);
  const burst = useSharedValue(0);
  const hasBurst = useSharedValue(false);

  useEffect(() => {
    inflation.set(withSpring(isPopped ? 1.1 : 1, INFLATE_SPRING));
  }, [inflation, isPopped]);
  useTimeout(isPopped, POP_DURATION_MS, onPopEnd);

  const handlePress = useLatestCallback(onPress);
  const startBurst = () => {
    'worklet';
    if (!hasBurst.get()) {
      hasBurst.set(true);
      burst.set(withTiming(1, BURST_TIMING));
      scheduleOnRN(handlePress);
    }
  };
  const tap = useTapGesture({ onBegin: startBurst });

  const driftStyle = useAnimatedStyle(() => {
    const { x, y, scale } = getBubblePosition(slotIndex, cycle.get(), field);
    const wobble =
      0.03 * Math.sin(2 * Math.PI * WOBBLE_CYCLE_COUNT * cycle.get() + id);
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scaleX: scale * inflation.get() * (1 + wobble) },
        { scaleY: scale * inflation.get() * (1 - wobble) },
      ],
    };
  });
  const shellStyle = useAnimatedStyle(() => ({
    opacity: hasBurst.get() ? 0 : 1,
  }));
  const splashStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
    transform: [{ scale: 0.9 + 0.8 * burst.get() }],
  }));
  const pictureStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -0.25 * size * Math.sin(Math.PI * burst.get()) },
      { scale: 1 + 0.35 * burst.get() },
    ],
  }));

  return (
    <GestureDetector gesture={tap}>
      <Animated.View
        {...getButtonAccessibilityProps(getText(word.label), startBurst)}
        testID={`${isPopped ? 'popped' : 'bubble'}-${id}`}
        style={[styles.bubble, { width: size, height: size }, driftStyle]}
      >
        <StageImage
          id={SHELL_ILLUSTRATIONS[id % SHELL_ILLUSTRATIONS.length]}
          frame={createCenteredFrame(center, size)}
          style={shellStyle}
        />
        <StageImage
          id="bubble_splash"
          frame={createCenteredFrame(center, size)}
          style={splashStyle}
        />
        <StageImage
          id={word.illustration}
          frame={createCenteredFrame(center, size * 0.68)}
          style={pictureStyle}
        />
        {isPopped && <SparkleBurst center={center} radius={size * 0.8} />}
        {hasGuide && (
          <GuideHand points={[{ x: size * 0.65, y: size * 0.65 }]} />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bubble: { position: 'absolute', top: 0, left: 0 },
});
