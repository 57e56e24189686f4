import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../../../components/shared/AppText';
import { IconButton } from '../../../../components/shared/IconButton';
import { SpeakerButton } from '../../../../components/shared/SpeakerButton';
import { FONTS } from '../../../../config/fonts';
import {
  COLORS,
  RADII,
  SCREEN_MARGIN,
  SHADOW,
  TONES,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { useSpeechOnFocus } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';

const MAXIMUM_CARD_WIDTH = 380;
const MAXIMUM_CARD_HEIGHT = 540;
const CARD_PADDING = 14;
const TAUGHT_TITLE_RATIO = 1.8;

/** Returns the width, in points, that a LessonCard gives its children. */
export function useLessonContentWidth() {
  const { width, uiScale } = useLayout();
  return (
    Math.min(width - 2 * SCREEN_MARGIN, MAXIMUM_CARD_WIDTH * uiScale) -
    2 * CARD_PADDING
  );
}

/**
 * One step of a lesson. It speaks `clips` when it opens, and its speaker repeats
 * them. With `isTitleTaught`, `title` is a word to read and is set large in Andika.
 */
export function LessonCard({
  title,
  isTitleTaught = false,
  clips,
  nextIcon = 'icon_next',
  isNextDisabled,
  onNext,
  testID,
  children,
}) {
  const { t } = useTranslation();
  const { uiScale, isCompact } = useLayout();
  const cardSize = {
    width: useLessonContentWidth() + 2 * CARD_PADDING,
    maxHeight: MAXIMUM_CARD_HEIGHT * uiScale,
  };
  const titleSize = (isCompact ? 18 : 22) * uiScale;
  const buttonSize = (isCompact ? TOUCH_TARGETS.child : 80) * uiScale;
  useSpeechOnFocus(clips);
  return (
    <View
      testID={testID}
      style={[styles.area, isCompact && styles.compactArea]}
    >
      <Animated.View entering={FadeIn} style={[styles.card, cardSize]}>
        <AppText
          role="heading"
          isBold
          fontFamily={isTitleTaught ? FONTS.taughtLatinBold : undefined}
          size={isTitleTaught ? titleSize * TAUGHT_TITLE_RATIO : titleSize}
          align="center"
        >
          {title}
        </AppText>
        {children}
      </Animated.View>
      <View style={styles.buttons}>
        <SpeakerButton clips={clips} size={buttonSize} />
        <IconButton
          testID="next-step"
          icon={nextIcon}
          label={t('common.next')}
          size={buttonSize}
          tone={isNextDisabled ? TONES.muted : TONES.action}
          isDisabled={isNextDisabled}
          onPress={onNext}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingVertical: 10,
  },
  compactArea: { gap: 10 },
  card: {
    ...SHADOW,
    flex: 1,
    alignItems: 'center',
    gap: 10,
    padding: CARD_PADDING,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  buttons: { flexDirection: 'row', gap: 32 },
});
