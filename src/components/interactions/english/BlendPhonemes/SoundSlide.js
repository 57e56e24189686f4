import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { GRAPHEME_CLIPS } from '../../../../content/phonics';
import { useAudio } from '../../../../hooks/useAudio';
import { createCenteredFrame } from '../../../../utils/frames';
import { GraphemeTile } from '../../../phonics/GraphemeTile';
import { GuideHand } from '../../../stage/GuideHand';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { StageView } from '../../../stage/StageView';

const CHUTE_FRAME = { x: 0, y: 28, width: 320, height: 236 };
const TOUCH_FRAME = { x: 0, y: 0, width: 260, height: 264 };
// The chute of slide_chute is close to a straight line between these points.
const CHUTE_TOP = { x: 36, y: 132 };
const CHUTE_BOTTOM = { x: 222, y: 218 };
const SLOPE = (CHUTE_BOTTOM.y - CHUTE_TOP.y) / (CHUTE_BOTTOM.x - CHUTE_TOP.x);
const RIDER_FRAME = { x: 12, y: 84, width: 54, height: 54 };
const TILE_ROW = { centerX: 130, width: 250, elevation: 88, height: 68 };
const MAXIMUM_TILE_PITCH = 78;

function layOutTiles(count) {
  const pitch = Math.min(MAXIMUM_TILE_PITCH, TILE_ROW.width / count);
  const startX = TILE_ROW.centerX - (pitch * count) / 2;
  const centers = Array.from({ length: count }, (_, index) => {
    const x = startX + pitch * (index + 0.5);
    return {
      x,
      y: CHUTE_TOP.y + (x - CHUTE_TOP.x) * SLOPE - TILE_ROW.elevation,
    };
  });
  return { pitch, startX, centers };
}

/**
 * `graphemes` over a slide. A finger that crosses or taps one plays its sound
 * and moves the penguin. The last one is followed by `finalAudio`, if given,
 * and calls `onEnd`.
 */
export function SoundSlide({ graphemes, finalAudio, isGuideVisible, onEnd }) {
  const { t } = useTranslation();
  const { scale } = useStage();
  const { speakClips } = useAudio();
  const [activeIndex, setActiveIndex] = useState(null);
  const riderOffset = useSharedValue(0);
  const touchedIndex = useSharedValue(-1);
  const lastIndex = graphemes.length - 1;
  const { pitch, startX, centers } = layOutTiles(graphemes.length);

  const playGrapheme = useLatestCallback(index => {
    const isLast = index === lastIndex;
    setActiveIndex(index);
    speakClips([GRAPHEME_CLIPS[graphemes[index].sound], isLast && finalAudio]);
    if (isLast) {
      onEnd();
    }
  });

  const moveRider = ({ x }) => {
    'worklet';
    riderOffset.set(clamp(x, CHUTE_TOP.x, CHUTE_BOTTOM.x) - CHUTE_TOP.x);
    const index = clamp(Math.floor((x - startX) / pitch), 0, lastIndex);
    if (index !== touchedIndex.get()) {
      touchedIndex.set(index);
      scheduleOnRN(playGrapheme, index);
    }
  };
  const releaseRider = () => {
    'worklet';
    if (touchedIndex.get() === lastIndex) {
      riderOffset.set(withTiming(CHUTE_BOTTOM.x - CHUTE_TOP.x));
    }
    touchedIndex.set(-1);
  };
  const riderStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: riderOffset.get() * scale },
      { translateY: riderOffset.get() * SLOPE * scale },
      { rotate: `${-Math.min(riderOffset.get(), 20)}deg` },
    ],
  }));

  return (
    <>
      <StageImage id="slide_chute" frame={CHUTE_FRAME} />
      <StageImage id="penguin" frame={RIDER_FRAME} style={riderStyle} />
      {graphemes.map((grapheme, index) => (
        <StageView
          key={index}
          frame={createCenteredFrame(
            centers[index],
            pitch - 4,
            TILE_ROW.height,
          )}
        >
          <GraphemeTile
            testID={`slide-grapheme-${index}`}
            grapheme={grapheme}
            height={(TILE_ROW.height - 4) * scale}
            isActive={index === activeIndex}
            style={styles.tile}
            onPress={() => playGrapheme(index)}
          />
        </StageView>
      ))}
      <StageTouchArea
        testID="sound-slide"
        label={t('englishGames.slide')}
        frame={TOUCH_FRAME}
        onTouchMove={moveRider}
        onTouchEnd={releaseRider}
      />
      {isGuideVisible && (
        <GuideHand
          points={[CHUTE_TOP, CHUTE_BOTTOM].map(({ x, y }) => ({
            x,
            y: y - 24,
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%' },
});
