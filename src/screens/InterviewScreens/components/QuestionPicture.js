import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/shared/Illustration';
import { KaiText } from '../../../components/shared/KaiText';
import { COLORS, RADII, SHADOW } from '../../../config/theme';

const FRAME_WIDTH = 6;
const PICTURE_HEIGHT_RATIO = 3 / 4;
const MAXIMUM_SENTENCE_SIZE_RATIO = 1 / 8;

/** The question's picture on a card `width` points wide, over the sentence of a reading question. */
export function QuestionPicture({ question, width }) {
  const { illustration, sentence } = question;
  const innerWidth = width - 2 * FRAME_WIDTH;
  return (
    <View style={styles.card}>
      <Illustration
        id={illustration}
        width={innerWidth}
        height={innerWidth * PICTURE_HEIGHT_RATIO}
        style={styles.picture}
      />
      {sentence && (
        <View style={styles.sentence}>
          <KaiText
            testID="interview-sentence"
            align="center"
            size={
              innerWidth *
              Math.min(MAXIMUM_SENTENCE_SIZE_RATIO, 1 / (sentence.length + 0.5))
            }
          >
            {sentence}
          </KaiText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOW,
    alignSelf: 'center',
    gap: 4,
    padding: FRAME_WIDTH,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  picture: { borderRadius: RADII.childCard - FRAME_WIDTH },
  sentence: {
    paddingVertical: 6,
    borderRadius: RADII.childCard - FRAME_WIDTH,
    backgroundColor: COLORS.background,
  },
});
