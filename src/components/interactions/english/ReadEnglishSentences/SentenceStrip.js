import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../../../config/fonts';
import { COLORS, PALETTE, RADII, SHADOW } from '../../../../config/theme';
import { findEnglishWord } from '../../../../content/phonics';
import { splitTokens } from '../../../../content/stories/english/defineStory';
import { WordDialog } from '../../../phonics/WordDialog';
import { AppText } from '../../../shared/AppText';
import { TapTarget } from '../../../shared/TapTarget';
import { useReactionStyle } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';

const FRAME = { x: 4, y: 2, width: 312, height: 94 };
const MINIMUM_WORD_SIZE = 44;

/** Returns two lines of tokens: a sentence on each, or one sentence broken before its preposition. */
function splitLines(sentences) {
  const lines = sentences.map(splitTokens);
  return lines.length > 1 ? lines : [lines[0].slice(0, -3), lines[0].slice(-3)];
}

/** One or two `sentences`. Tapping a word opens its IPA and breakdown. */
export function SentenceStrip({ sentences, feedback }) {
  const { scale } = useStage();
  const [openWord, setOpenWord] = useState(null);
  const reactionStyle = useReactionStyle({
    isCorrect: false,
    retryCount: feedback.missCount,
  });
  const lines = splitLines(sentences);
  const isCrowded = lines.some(tokens => tokens.length > 4);
  const wordStyle = {
    minWidth: MINIMUM_WORD_SIZE * scale,
    height: MINIMUM_WORD_SIZE * scale,
    borderWidth: 1.5 * scale,
    borderRadius: RADII.chip * scale,
    paddingHorizontal: (isCrowded ? 2 : 8) * scale,
  };
  return (
    <StageView frame={FRAME} style={[styles.strip, reactionStyle]}>
      {lines.map((tokens, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {tokens.map((token, index) => (
            <TapTarget
              key={index}
              testID={`sentence-word-${lineIndex}-${index}`}
              label={token}
              style={[
                styles.word,
                wordStyle,
                feedback.isCorrect && styles.correct,
              ]}
              onPress={() => setOpenWord(findEnglishWord(token))}
            >
              <AppText
                fontFamily={FONTS.taughtLatinBold}
                size={(isCrowded ? 20 : 26) * scale}
              >
                {token}
              </AppText>
            </TapTarget>
          ))}
        </View>
      ))}
      {openWord && (
        <WordDialog word={openWord} onClose={() => setOpenWord(null)} />
      )}
    </StageView>
  );
}

const styles = StyleSheet.create({
  strip: { ...SHADOW, borderRadius: 22, backgroundColor: COLORS.surface },
  correct: { backgroundColor: PALETTE.green200 },
  line: { flexDirection: 'row' },
  word: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: COLORS.surface,
    backgroundColor: COLORS.primarySurface,
  },
});
