import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useIsSpeaking } from '../../hooks/useAudio';
import { Illustration } from './Illustration';

const SYLLABLE_DURATION_MS = 150;
const HOP_DURATION_MS = 180;

function TalkingMouth({ size }) {
  const openness = useSharedValue(0);
  useEffect(() => {
    openness.set(
      withRepeat(withTiming(1, { duration: SYLLABLE_DURATION_MS }), -1, true),
    );
  }, [openness]);
  const frameStyle = useAnimatedStyle(() => ({
    opacity: Math.round(openness.get()),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, frameStyle]}>
      <Illustration id="dino_talk" size={size} />
    </Animated.View>
  );
}

function SpeechMouth({ size }) {
  return useIsSpeaking() && <TalkingMouth size={size} />;
}

/** The mascot in the pose `dino_<pose>`. When idle he mouths any speech; he hops when he cheers. */
export function Dino({ pose = 'idle', size, style }) {
  const hopProgress = useSharedValue(0);

  useEffect(() => {
    if (pose === 'cheer') {
      const hop = withSequence(
        withTiming(1, { duration: HOP_DURATION_MS }),
        withTiming(0, { duration: HOP_DURATION_MS }),
      );
      hopProgress.set(withRepeat(hop, 2));
    }
  }, [pose, hopProgress]);

  const hopStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -0.1 * size * hopProgress.get() }],
  }));

  return (
    <Animated.View testID={`dino-${pose}`} style={[style, hopStyle]}>
      <Illustration id={`dino_${pose}`} size={size} />
      {pose === 'idle' && <SpeechMouth size={size} />}
    </Animated.View>
  );
}
