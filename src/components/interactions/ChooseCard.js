import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOW } from '../../config/theme';
import { ChoiceFace } from '../stage/ChoiceFace';
import { ChoiceGroup } from '../stage/ChoiceGroup';
import { GuideHand } from '../stage/GuideHand';
import { useReactionStyle } from '../stage/motion';
import { SparkleBurst } from '../stage/SparkleBurst';
import { useStage } from '../stage/StageContext';
import { StageView } from '../stage/StageView';

const FULL_AREA = { x: 16, y: 20, width: 288, height: 340 };
const STIMULUS_FRAME = { x: 16, y: 12, width: 288, height: 224 };
const ROW_AREA = { x: 8, y: 256, width: 304, height: 110 };

function Stimulus({ stimulus, isCorrect }) {
  const { scale } = useStage();
  const reactionStyle = useReactionStyle({ isCorrect });
  return (
    <StageView frame={STIMULUS_FRAME} style={[styles.stimulus, reactionStyle]}>
      <ChoiceFace
        choice={stimulus}
        width={(STIMULUS_FRAME.width - 32) * scale}
        height={(STIMULUS_FRAME.height - 32) * scale}
      />
    </StageView>
  );
}

/** Tap the right card. `scene.stimulus`, drawn like a choice, optionally stands above the cards. */
export function ChooseCard({ question, feedback, onAnswer }) {
  const stimulus = question.scene?.stimulus;
  const layout = stimulus
    ? { area: ROW_AREA }
    : { area: FULL_AREA, columnCount: 2, maximumWidth: 150, gap: 14 };
  const guideY = stimulus ? 320 : 190;
  return (
    <>
      {stimulus && (
        <Stimulus stimulus={stimulus} isCorrect={feedback.isCorrect} />
      )}
      <ChoiceGroup
        question={question}
        feedback={feedback}
        onAnswer={onAnswer}
        {...layout}
      />
      {feedback.isGuideVisible && (
        <GuideHand points={[80, 240].map(x => ({ x, y: guideY }))} />
      )}
      {feedback.isCorrect && <SparkleBurst center={{ x: 160, y: 160 }} />}
    </>
  );
}

const styles = StyleSheet.create({
  stimulus: {
    ...SHADOW,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.background,
  },
});
