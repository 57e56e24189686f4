import clamp from 'lodash/clamp';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { Gradient } from '../../components/shared/Gradient';
import { Illustration } from '../../components/shared/Illustration';
import { LADDER_LEVEL_COUNT } from '../../config/constants';
import { GRADIENTS, SCREEN_MARGIN, TOUCH_TARGETS } from '../../config/theme';
import { PRACTICE_SPEECH, PRACTICE_SUBJECTS } from '../../content/practice';
import { SPEECH } from '../../content/sounds';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useContentStatus } from '../../hooks/useContentStatus';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useLayout } from '../../hooks/useLayout';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { LadderLevel } from './components/LadderLevel';
import {
  LadderScenery,
  LadderSummit,
  SUMMIT_HEIGHT,
  getGroundHeight,
} from './components/LadderScenery';
import { RUNG_HEIGHT } from './components/Rung';
import { useLadderProgress } from './useLadderProgress';

const LADDER_WIDTH = 294;
const FIRST_FRAME_REACH = 3;
const MAXIMUM_SCALE = 1.7;

/** Returns ScrollView props that keep the rung of `level` in the middle. */
function useRungScrolling(level, scale) {
  const ref = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  useEffect(() => {
    const rungCenter =
      (SUMMIT_HEIGHT + (LADDER_LEVEL_COUNT - level + 0.5) * RUNG_HEIGHT) *
      scale;
    ref.current.scrollTo({
      y: Math.max(0, rungCenter - viewportHeight / 2),
      animated: false,
    });
  }, [level, scale, viewportHeight]);
  return {
    ref,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
  };
}

/** The ladder of the route's `subjectId`, with level 1 at the bottom. */
export function LadderScreen({ route }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { width, insets, uiScale } = useLayout();
  const isFirstFrame = useIsFirstFrame();
  const getStatus = useContentStatus();
  const subject = PRACTICE_SUBJECTS.find(
    ({ id }) => id === route.params.subjectId,
  );
  const progress = useLadderProgress(subject.id);
  const { unlockedLevel, isComplete } = progress;
  const scale = clamp(
    (width - 2 * SCREEN_MARGIN) / LADDER_WIDTH,
    1,
    MAXIMUM_SCALE,
  );
  const scrollProps = useRungScrolling(unlockedLevel, scale);

  useSpeechOnFocus(
    isComplete
      ? [subject.titleAudio, SPEECH.ladderComplete]
      : [
          subject.titleAudio,
          subject.items[unlockedLevel - 1].titleAudio,
          PRACTICE_SPEECH.climb,
        ],
  );

  return (
    <ChildScreenLayout
      testID="practice-ladder"
      background={
        <Gradient colors={GRADIENTS.sky} style={StyleSheet.absoluteFill} />
      }
      title={getText(subject.title)}
      subtitle={
        isComplete
          ? t('practice.complete')
          : t('practice.position', {
              level: unlockedLevel,
              total: LADDER_LEVEL_COUNT,
            })
      }
      headerRight={
        <Illustration
          id={subject.illustration}
          size={TOUCH_TARGETS.child * uiScale}
        />
      }
      isScrollable
    >
      <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
        <LadderScenery scale={scale} bottomInset={insets.bottom} />
        <View
          style={{
            width: LADDER_WIDTH * scale,
            paddingBottom: getGroundHeight(scale, insets.bottom),
          }}
        >
          <LadderSummit scale={scale} />
          {[...subject.items]
            .reverse()
            .map(item =>
              isFirstFrame &&
              Math.abs(item.ladderLevel - unlockedLevel) > FIRST_FRAME_REACH ? (
                <View key={item.id} style={{ height: RUNG_HEIGHT * scale }} />
              ) : (
                <LadderLevel
                  key={item.id}
                  status={getStatus(item)}
                  progress={progress}
                  scale={scale}
                />
              ),
            )}
        </View>
      </ScrollView>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
});
