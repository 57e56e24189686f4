import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {
  COLORS,
  PALETTE,
  RADII,
  SHADOW,
  TOUCH_TARGETS,
} from '../../config/theme';
import { GRAPHEME_CLIPS } from '../../content/phonics';
import { useAudio } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { getButtonAccessibilityProps } from '../shared/accessibilityProps';
import { Illustration } from '../shared/Illustration';
import { PRESS_TIMING } from '../shared/pressTiming';
import { GraphemeTile } from './GraphemeTile';

const GUIDE_DURATION_MS = 1800;
const HELD_KNOB_SCALE = 1.1;

function SlideGuide({ distance, size }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: GUIDE_DURATION_MS }), -1),
    );
  }, [progress]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * distance }],
  }));
  return (
    <Animated.View testID="guide-hand" style={[styles.guide, slideStyle]}>
      <Illustration id="icon_hand" size={size} />
    </Animated.View>
  );
}

/**
 * The graphemes of `word` over a slide, `width` points wide. Dragging Dino along
 * it, or tapping the graphemes from left to right, plays each sound and then the
 * whole word, and calls `onBlend`.
 */
export function BlendSlider({ word, width, onBlend }) {
  const { t } = useTranslation();
  const { uiScale, isCompact } = useLayout();
  const { speakClips } = useAudio();
  const [activeIndex, setActiveIndex] = useState(null);
  const [playedCount, setPlayedCount] = useState(0);
  const knobOffset = useSharedValue(0);
  const knobScale = useSharedValue(1);
  const dragStartOffset = useSharedValue(0);
  const draggedIndex = useSharedValue(-1);
  const knobSize = TOUCH_TARGETS.child * uiScale;
  const travel = width - knobSize;
  const graphemeCount = word.graphemes.length;

  const playGrapheme = useLatestCallback((index, isInOrder) => {
    const isBlended = isInOrder && index === graphemeCount - 1;
    setActiveIndex(index);
    speakClips([
      GRAPHEME_CLIPS[word.graphemes[index].sound],
      isBlended && word.englishAudio,
    ]);
    if (isInOrder) {
      setPlayedCount(Math.max(playedCount, index + 1));
    }
    if (isBlended) {
      onBlend();
    }
  });

  const tapGrapheme = index => {
    const isInOrder = index <= playedCount;
    if (isInOrder) {
      knobOffset.set(withTiming((travel * index) / (graphemeCount - 1)));
    }
    playGrapheme(index, isInOrder);
  };

  // A screen reader cannot drag, so each activation of the knob plays one grapheme.
  const advanceKnob = () => {
    const nextIndex =
      activeIndex === null ? 0 : (activeIndex + 1) % graphemeCount;
    tapGrapheme(Math.min(nextIndex, playedCount));
  };

  const moveKnob = offset => {
    'worklet';
    knobOffset.set(clamp(offset, 0, travel));
    const index = Math.floor(
      ((knobOffset.get() + knobSize / 2) / width) * graphemeCount,
    );
    if (index !== draggedIndex.get()) {
      draggedIndex.set(index);
      scheduleOnRN(playGrapheme, index, true);
    }
  };

  const drag = usePanGesture({
    minDistance: 0,
    onBegin: () => {
      'worklet';
      knobScale.set(withTiming(HELD_KNOB_SCALE, PRESS_TIMING));
      dragStartOffset.set(knobOffset.get());
      draggedIndex.set(-1);
      moveKnob(knobOffset.get());
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      moveKnob(dragStartOffset.get() + translationX);
    },
    onFinalize: () => {
      'worklet';
      knobScale.set(withTiming(1, PRESS_TIMING));
      // After a whole word, Dino returns to the start for another slide.
      if (draggedIndex.get() === graphemeCount - 1) {
        knobOffset.set(withTiming(0));
      }
    },
  });
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: knobOffset.get() }, { scale: knobScale.get() }],
  }));

  return (
    <View style={[styles.slider, { width }]}>
      <View style={styles.graphemes}>
        {word.graphemes.map((grapheme, index) => (
          <GraphemeTile
            key={index}
            testID={`blend-grapheme-${index}`}
            grapheme={grapheme}
            height={(isCompact ? 72 : 96) * uiScale}
            isActive={index === activeIndex}
            style={styles.grapheme}
            onPress={() => tapGrapheme(index)}
          />
        ))}
      </View>
      <View style={[styles.slide, { height: knobSize }]}>
        <View style={[styles.track, { height: knobSize * 0.6 }]}>
          <Illustration
            testID="blend-end"
            id="icon_next"
            size={knobSize * 0.5}
          />
        </View>
        <GestureDetector gesture={drag}>
          <Animated.View
            {...getButtonAccessibilityProps(
              t('englishStories.lesson.slide'),
              advanceKnob,
            )}
            testID="blend-knob"
            style={[
              styles.knob,
              { width: knobSize, height: knobSize },
              knobStyle,
            ]}
          >
            <Illustration id="dino_wave" size={knobSize * 0.84} />
          </Animated.View>
        </GestureDetector>
        {playedCount === 0 && (
          <SlideGuide distance={travel} size={knobSize * 0.75} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { gap: 10 },
  graphemes: { flexDirection: 'row', gap: 8 },
  grapheme: { flex: 1 },
  slide: { justifyContent: 'center' },
  track: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 10,
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.yellow200,
  },
  knob: {
    ...SHADOW,
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.colorAccent,
  },
  guide: {
    position: 'absolute',
    left: '6%',
    top: '50%',
    pointerEvents: 'none',
  },
});
