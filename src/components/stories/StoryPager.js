import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {
  COLORS,
  GRADIENTS,
  SCREEN_MARGIN,
  TOUCH_TARGETS,
} from '../../config/theme';
import { EFFECTS } from '../../content/sounds';
import { useAudio } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { BackButton } from '../shared/BackButton';
import { Gradient } from '../shared/Gradient';
import { PageControls } from '../shared/PageControls';
import { SpeakerButton } from '../shared/SpeakerButton';
import { FootprintTrail } from './FootprintTrail';
import { StoryPicture } from './StoryPicture';

// Above the distance that TapTarget allows, so that a sliding tap on a word stays a tap.
const SWIPE_START_DISTANCE = 26;
const PAGE_TURN_DISTANCE = 36;
const PAGE_DRAG_RATIO = 0.4;
const PAGE_COLORS = [...GRADIENTS.warm].reverse();
// A pale scrim keeps the status bar's dark text legible over night pictures.
const STATUS_BAR_SCRIM_COLORS = ['E6', 'B3', '00'].map(
  alpha => `${COLORS.background}${alpha}`,
);
const STATUS_BAR_SCRIM_RATIO = 1.6;

/**
 * A whole picture-book screen: the page's picture, its text, Back, a read-to-me
 * speaker, footprints, and page turning by swipe or button.
 *
 * - Each of `pages` has an `illustration` and an `audio` clip, which is spoken
 *   when the page opens and when the speaker is tapped. `titleAudio` precedes
 *   the first page's clip.
 * - `renderPage(page)` returns what goes under the picture, which takes the
 *   remaining height. It is remounted on each turn.
 * - `onFinish` is called on a turn past the last page, where the Next button
 *   shows `finishIcon` and is named `finishLabel`.
 */
export function StoryPager({
  pages,
  titleAudio,
  renderPage,
  finishIcon,
  finishLabel,
  onFinish,
  testID,
}) {
  const { insets, uiScale } = useLayout();
  const { speakClips, playEffect } = useAudio();
  const [pageIndex, setPageIndex] = useState(0);
  const dragOffset = useSharedValue(0);
  const page = pages[pageIndex];
  const clips = useMemo(
    () => [pageIndex === 0 && titleAudio, page.audio],
    [page.audio, pageIndex, titleAudio],
  );

  useFocusEffect(
    useCallback(() => {
      speakClips(clips);
    }, [clips, speakClips]),
  );

  const turnPage = useLatestCallback(step => {
    const nextIndex = pageIndex + step;
    if (nextIndex === pages.length) {
      onFinish();
    } else if (nextIndex >= 0) {
      playEffect(EFFECTS.flip);
      setPageIndex(nextIndex);
    }
  });

  const swipe = usePanGesture({
    activeOffsetX: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      dragOffset.set(translationX * PAGE_DRAG_RATIO);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      dragOffset.set(withSpring(0, { duration: 250 }));
      if (!canceled && Math.abs(translationX) > PAGE_TURN_DISTANCE) {
        scheduleOnRN(turnPage, translationX < 0 ? 1 : -1);
      }
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragOffset.get() }],
  }));

  const buttonSize = TOUCH_TARGETS.child * uiScale;
  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingBottom: insets.bottom }]}
    >
      <Gradient colors={PAGE_COLORS} style={StyleSheet.absoluteFill} />
      <GestureDetector gesture={swipe}>
        <Animated.View testID="story-page" style={[styles.page, dragStyle]}>
          <StoryPicture illustration={page.illustration} />
          <View key={pageIndex}>{renderPage(page)}</View>
        </Animated.View>
      </GestureDetector>
      <PageControls
        pageIndex={pageIndex}
        pageCount={pages.length}
        finishIcon={finishIcon}
        finishLabel={finishLabel}
        onTurn={turnPage}
      >
        <FootprintTrail pageIndex={pageIndex} pageCount={pages.length} />
      </PageControls>
      <Gradient
        colors={STATUS_BAR_SCRIM_COLORS}
        style={[
          styles.statusBarScrim,
          { height: insets.top * STATUS_BAR_SCRIM_RATIO },
        ]}
      />
      <View
        style={[
          styles.header,
          {
            top: insets.top + 8 * uiScale,
            paddingHorizontal: SCREEN_MARGIN * uiScale,
          },
        ]}
      >
        <BackButton size={buttonSize} />
        <SpeakerButton testID="read-page" clips={clips} size={buttonSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.background },
  page: { flex: 1 },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    width: '100%',
    pointerEvents: 'none',
  },
  header: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
