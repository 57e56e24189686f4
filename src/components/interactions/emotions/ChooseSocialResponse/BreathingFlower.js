import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Easing,
  ReduceMotion,
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { COLORS, PALETTE, RADII } from '../../../../config/theme';
import { useAudio } from '../../../../hooks/useAudio';
import { createCenteredFrame } from '../../../../utils/frames';
import { getButtonAccessibilityProps } from '../../../shared/accessibilityProps';
import { GuideHand } from '../../../stage/GuideHand';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { StageView } from '../../../stage/StageView';

const CENTER = { x: 160, y: 300 };
const FRAME = createCenteredFrame(CENTER, 152);
const FLOWER_FRAME = { ...FRAME, x: 0, y: 0 };
const BREATH_DURATION_MS = 2200;
const CLOSED_SCALE = 0.5;
// The flower paces the breath, so it keeps its speed with reduced motion.
const PACING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/**
 * Holding the flower opens it for one breath in; it then closes for the breath
 * out and calls `onDone`. Letting go pauses it, so that short presses add up.
 */
export function BreathingFlower({ clips, onDone }) {
  const { t } = useTranslation();
  const { speakClips } = useAudio();
  const openness = useSharedValue(0);
  const isExhaling = useSharedValue(false);
  const pressProgress = useSharedValue(0);
  const handleDone = useLatestCallback(onDone);
  const speakInhale = useLatestCallback(() => speakClips(clips.inhale));
  const speakExhale = useLatestCallback(() => speakClips(clips.exhale));

  const startExhale = () => {
    'worklet';
    isExhaling.set(true);
    scheduleOnRN(speakExhale);
    openness.set(
      withTiming(0, { ...PACING, duration: BREATH_DURATION_MS }, isFinished => {
        if (isFinished) {
          scheduleOnRN(handleDone);
        }
      }),
    );
  };

  const startInhale = () => {
    'worklet';
    if (!isExhaling.get()) {
      const duration = BREATH_DURATION_MS * (1 - openness.get());
      scheduleOnRN(speakInhale);
      openness.set(
        withTiming(1, { ...PACING, duration }, isFinished => {
          if (isFinished) {
            startExhale();
          }
        }),
      );
    }
  };

  const pauseInhale = () => {
    'worklet';
    if (!isExhaling.get()) {
      cancelAnimation(openness);
    }
  };

  const flowerStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: CLOSED_SCALE + (1 - CLOSED_SCALE) * openness.get() },
      { scale: 1 + 0.12 * pressProgress.get() },
      { rotate: `${12 * openness.get()}deg` },
    ],
  }));

  return (
    <>
      <StageView frame={FRAME} style={styles.ring} />
      <StageTouchArea
        {...getButtonAccessibilityProps(
          t('emotionsGames.breathe'),
          startInhale,
        )}
        testID="breathing-flower"
        frame={FRAME}
        pressProgress={pressProgress}
        onTouchStart={startInhale}
        onTouchEnd={pauseInhale}
      >
        <StageImage
          id="breathing_flower"
          frame={FLOWER_FRAME}
          style={flowerStyle}
        />
      </StageTouchArea>
      <GuideHand points={[{ x: CENTER.x + 22, y: CENTER.y + 20 }]} />
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: PALETTE.pink700,
    backgroundColor: COLORS.surface,
  },
});
