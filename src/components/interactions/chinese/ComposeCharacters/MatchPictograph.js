import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Illustration } from '../../../shared/Illustration';
import { KaiText } from '../../../shared/KaiText';
import { useTimedValue } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { TileTray } from '../slots/TileTray';
import { useSlots } from '../slots/useSlots';
import { Workshop, useWorkshopProgress } from './Workshop';
import { GLYPH_FRAME, SIDE_FRAME, layOutBench } from './workshopLayout';

const MORPH_DURATION_MS = 1600;
const GLYPH_SIZE = 128;

/** One of the three forms on the board. It shows while `morph` is within 1 of `step`. */
function MorphLayer({ step, morph, progress, children }) {
  const layerStyle = useAnimatedStyle(() => {
    const time = morph.get() + Math.min(1, progress.get() / 0.6);
    const phases = [step - 1, step, step + 1];
    return {
      opacity: interpolate(time, phases, [0, 1, 0], 'clamp'),
      transform: [{ scale: interpolate(time, phases, [0.8, 1, 1.1], 'clamp') }],
    };
  });
  return (
    <StageView frame={GLYPH_FRAME} style={layerStyle}>
      {children}
    </StageView>
  );
}

/**
 * A picture turns into its ancient form; pick the character that it became.
 * The response is a choice id.
 */
export function MatchPictograph({ question, feedback, onAnswer }) {
  const { target, illustration, ancientIllustration } = question.scene;
  const { scale, isRevealed } = useStage();
  const frames = layOutBench(3);
  const slotState = useSlots({
    question,
    feedback,
    frames: frames.slice(-1),
    onAnswer,
  });
  const morph = useTimedValue(isRevealed ? 1 : 0, MORPH_DURATION_MS);
  const progress = useWorkshopProgress(feedback);
  const pictureSize = GLYPH_FRAME.width * scale;

  return (
    <>
      <Workshop
        target={target}
        isCorrect={feedback.isCorrect}
        slotState={slotState}
        frames={frames}
        sign="workshop_arrow"
        progress={progress}
      >
        <StageImage id="workshop_ink_pot" frame={SIDE_FRAME} />
        <StageImage id={illustration} frame={frames[0]} />
        <StageImage id={ancientIllustration} frame={frames[1]} />
        <MorphLayer step={0} morph={morph} progress={progress}>
          <Illustration id={illustration} size={pictureSize} />
        </MorphLayer>
        <MorphLayer step={1} morph={morph} progress={progress}>
          <Illustration id={ancientIllustration} size={pictureSize} />
        </MorphLayer>
        <MorphLayer step={2} morph={morph} progress={progress}>
          {feedback.isCorrect && (
            <KaiText size={GLYPH_SIZE * scale}>{target.chinese}</KaiText>
          )}
        </MorphLayer>
      </Workshop>
      <TileTray
        choices={question.choices}
        feedback={feedback}
        slotState={slotState}
      />
    </>
  );
}
