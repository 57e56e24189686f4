import { StyleSheet } from 'react-native';
import { FONTS } from '../../../config/fonts';
import { COLORS, SOFT_SHADOW } from '../../../config/theme';
import { Jigsaw } from '../../jigsaw/Jigsaw';
import { TRAY } from '../../jigsaw/jigsawLayout';
import { AppText } from '../../shared/AppText';
import { useStage } from '../../stage/StageContext';
import { StageView } from '../../stage/StageView';

/** A jigsaw of a story page, whose text replaces the tray at the end. The only response is `true`. */
export function StoryJigsaw({ question, feedback, onAnswer }) {
  const { scale } = useStage();
  const { illustration, pieceCount, text } = question.scene;
  return (
    <>
      <Jigsaw
        illustration={illustration}
        pieceCount={pieceCount}
        isGuideVisible={feedback.isGuideVisible}
        onComplete={() => onAnswer(true)}
      />
      {feedback.isCorrect && (
        <StageView frame={TRAY} style={styles.caption}>
          <AppText
            fontFamily={FONTS.taughtLatinBold}
            size={20 * scale}
            align="center"
          >
            {text}
          </AppText>
        </StageView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    ...SOFT_SHADOW,
    paddingHorizontal: 12,
    borderRadius: 22,
    backgroundColor: COLORS.surface,
  },
});
