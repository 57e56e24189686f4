import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { KaiText } from '../../../../components/shared/KaiText';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { FONTS } from '../../../../config/fonts';
import { COLORS, RADII, SHADOW, TOUCH_TARGETS } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';
import { CardFace } from './CardFace';
import { ListenRow } from './ListenRow';

const LONG_ENGLISH_LENGTH = 12;
const EXAMPLE_WIDTH = { compact: 204, regular: 236 };

/** One flashcard: the face that flips, over the English word and the example. */
export function WordCard({ card, onShowSounds, ...faceProps }) {
  const { word, example } = card;
  const { t } = useTranslation();
  const { uiScale, isCompact } = useLayout();
  const scale = (isCompact ? 0.8 : 1) * uiScale;
  const gap = 8 * scale;
  const buttonWidth = TOUCH_TARGETS.child * uiScale;
  const englishSize = word.english.length > LONG_ENGLISH_LENGTH ? 20 : 26;
  const exampleWidth =
    (isCompact ? EXAMPLE_WIDTH.compact : EXAMPLE_WIDTH.regular) * uiScale;
  return (
    <View style={[styles.card, { gap, padding: 10 * scale }]}>
      <CardFace word={word} {...faceProps} />
      <View style={[styles.english, { gap }]}>
        <ListenRow
          testID="card-english"
          label={word.english}
          clip={word.englishAudio}
          style={styles.englishWord}
        >
          <AppText
            fontFamily={FONTS.taughtLatinBold}
            size={englishSize * scale}
          >
            {word.english}
          </AppText>
        </ListenRow>
        <TapTarget
          testID="card-sounds"
          label={t('flashcards.sounds', { word: word.english })}
          style={[styles.sounds, { width: buttonWidth }]}
          onPress={onShowSounds}
        >
          <Illustration id="icon_word_sounds" size={buttonWidth * 0.72} />
        </TapTarget>
      </View>
      {example && (
        <ListenRow
          testID="card-example"
          label={example.text}
          clip={example.audio}
        >
          <KaiText
            size={Math.min(23 * scale, exampleWidth / example.text.length)}
          >
            {example.text}
          </KaiText>
          <AppText size={15 * scale} color={COLORS.textSecondary}>
            {example.translation}
          </AppText>
        </ListenRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOW,
    flex: 1,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  english: { flexDirection: 'row' },
  englishWord: { flex: 1 },
  sounds: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.primarySurface,
  },
});
