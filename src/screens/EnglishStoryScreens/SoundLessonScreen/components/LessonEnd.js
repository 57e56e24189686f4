import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WordDialog } from '../../../../components/phonics/WordDialog';
import { AppText } from '../../../../components/shared/AppText';
import { Confetti } from '../../../../components/shared/Confetti';
import { Dino } from '../../../../components/shared/Dino';
import { Illustration } from '../../../../components/shared/Illustration';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { FONTS } from '../../../../config/fonts';
import { RADII, TILE_COLORS } from '../../../../config/theme';
import { LESSON_SPEECH } from '../../../../content/stories/english/lessonSpeech';
import { getWord } from '../../../../content/vocabulary';
import { useFocusedCallback } from '../../../../hooks/useFocusedCallback';
import { useLayout } from '../../../../hooks/useLayout';
import { LessonCard, useLessonContentWidth } from './LessonCard';

const COLUMN_COUNT = 4;

/** Celebrates the end of Day 1, and shows the target words of `story` for another listen. */
export function LessonEnd({ story }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useFocusedCallback(() => navigation.goBack());
  const { uiScale, isCompact } = useLayout();
  const [openWord, setOpenWord] = useState(null);
  const cellWidth = Math.floor(useLessonContentWidth() / COLUMN_COUNT);

  return (
    <>
      <LessonCard
        testID="lesson-end"
        title={t('englishStories.lesson.finished')}
        clips={LESSON_SPEECH.finished}
        nextIcon="icon_tick"
        onNext={goBack}
      >
        <View style={styles.mascot}>
          <Dino pose="cheer" size={(isCompact ? 130 : 220) * uiScale} />
        </View>
        <View style={styles.words}>
          {story.targetWordIds.map(getWord).map((word, index) => (
            <TapTarget
              key={word.id}
              testID={`target-word-${word.id}`}
              label={word.english}
              style={[styles.cell, { width: cellWidth }]}
              onPress={() => setOpenWord(word)}
            >
              <View
                style={[
                  styles.word,
                  { backgroundColor: TILE_COLORS[index % TILE_COLORS.length] },
                ]}
              >
                <Illustration id={word.illustration} size={cellWidth * 0.74} />
                <AppText
                  fontFamily={FONTS.taughtLatinBold}
                  size={cellWidth * 0.24}
                >
                  {word.english}
                </AppText>
              </View>
            </TapTarget>
          ))}
        </View>
      </LessonCard>
      <Confetti />
      {openWord && (
        <WordDialog word={openWord} onClose={() => setOpenWord(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mascot: { flex: 1, justifyContent: 'center' },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { padding: 3 },
  word: {
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: RADII.chip + 4,
  },
});
