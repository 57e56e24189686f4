import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FONTS } from '../../config/fonts';
import { COLORS, RADII, SHADOW, TOUCH_TARGETS } from '../../config/theme';
import { useAudio, useSpeechOnFocus } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { AppText } from '../shared/AppText';
import { Dino } from '../shared/Dino';
import { Illustration } from '../shared/Illustration';
import { KaiText } from '../shared/KaiText';
import { TapTarget } from '../shared/TapTarget';
import { useTimedValue } from '../stage/motion';

function WordCaption({ word, scale }) {
  return (
    <>
      <View style={styles.chinese}>
        <KaiText size={24 * scale}>{word.chinese}</KaiText>
        <AppText
          fontFamily={FONTS.taughtLatin}
          size={14 * scale}
          color={COLORS.colorPrimary}
          style={styles.jyutping}
        >
          {word.jyutping}
        </AppText>
      </View>
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={17 * scale}
        numberOfLines={1}
      >
        {word.english}
      </AppText>
    </>
  );
}

/**
 * The header of a round. It speaks `introductionClips` and shows `instruction`
 * until there is a `word`; a tap repeats what it shows. `progress` is from 0 to 1.
 */
export function ToyBanner({ instruction, introductionClips, word, progress }) {
  const { uiScale, width } = useLayout();
  const { getText } = useLocalizedText();
  const { speakClips } = useAudio();
  const scale = width < 360 ? 0.9 : uiScale;
  const shownProgress = useTimedValue(progress);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: shownProgress.get() }],
  }));
  useSpeechOnFocus(introductionClips);

  return (
    <TapTarget
      testID="toy-banner"
      label={word ? getText(word.label) : instruction}
      style={[styles.banner, { height: (TOUCH_TARGETS.child + 6) * uiScale }]}
      onPress={() =>
        speakClips(
          word ? [word.chineseAudio, word.englishAudio] : introductionClips,
        )
      }
    >
      <View style={styles.message}>
        {word ? (
          <Illustration id={word.illustration} size={48 * scale} />
        ) : (
          <Dino size={48 * scale} />
        )}
        <View style={styles.text}>
          {word ? (
            <WordCaption word={word} scale={scale} />
          ) : (
            <AppText isBold size={18 * scale}>
              {instruction}
            </AppText>
          )}
        </View>
      </View>
      <View style={[styles.track, { height: 7 * uiScale }]}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...SHADOW,
    paddingHorizontal: 10,
    paddingBottom: 6,
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.surface,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  chinese: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  jyutping: { flexShrink: 1 },
  track: {
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primarySurface,
  },
  fill: {
    flex: 1,
    transformOrigin: 'left',
    backgroundColor: COLORS.colorAction,
  },
});
