import { StyleSheet } from 'react-native';
import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { PALETTE } from '../../../../config/theme';
import { getStrokeData } from '../../../../content/characters';
import { getFrameCenter } from '../../../../utils/frames';
import { CheeringImage } from '../../../stage/CheeringImage';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';
import { GlyphSvg, Strokes } from '../../../tracing/GlyphSvg';
import { TileTray } from '../slots/TileTray';
import { useSlots } from '../slots/useSlots';
import { Workshop, useWorkshopProgress } from './Workshop';
import {
  BOARD_CENTER,
  GLYPH_FRAME,
  SIDE_FRAME,
  layOutBench,
} from './workshopLayout';

const PART_COLORS = [PALETTE.coral700, PALETTE.blue700, PALETTE.teal700];
const FLIGHT_PHASES = [0, 0.6];

function GlyphPart({ strokeData, strokeRange, color, style }) {
  const { scale } = useStage();
  return (
    <StageView frame={GLYPH_FRAME} style={[styles.part, style]}>
      <GlyphSvg size={GLYPH_FRAME.width * scale}>
        <Strokes strokeData={strokeData} color={color} {...strokeRange} />
      </GlyphSvg>
    </StageView>
  );
}

/** The strokes of the component in `slot`, which fly from the bench to the board as `progress` runs. */
function JoiningPart({ slot, progress, ...partProps }) {
  const { scale } = useStage();
  const origin = getFrameCenter(slot.frame);
  const flightStyle = useAnimatedStyle(() => {
    const remaining = interpolate(
      progress.get(),
      FLIGHT_PHASES,
      [1, 0],
      'clamp',
    );
    const distance = remaining * remaining * scale;
    return {
      transform: [
        { translateX: (origin.x - BOARD_CENTER.x) * distance },
        { translateY: (origin.y - BOARD_CENTER.y) * distance },
        { scale: 1 - 0.55 * remaining },
      ],
    };
  });
  return (
    <GlyphPart
      {...partProps}
      strokeRange={slot.part.strokeRange}
      style={flightStyle}
    />
  );
}

/** Pick the components of the character on the board. The response is their choice ids. */
export function ComposeCharacters({ question, feedback, onAnswer }) {
  const { target, illustration, slots } = question.scene;
  const { isCorrect } = feedback;
  const frames = layOutBench(slots.length);
  const slotState = useSlots({ question, feedback, frames, onAnswer });
  const progress = useWorkshopProgress(feedback);
  const strokeData = getStrokeData(target.chinese);

  // The hint colours each component, which shows where one ends and the next begins.
  const getModelColor = ({ isGap }, index) =>
    isGap && !feedback.isHintVisible ? PALETTE.gray700 : PART_COLORS[index];

  return (
    <>
      <Workshop
        target={target}
        isCorrect={isCorrect}
        slotState={slotState}
        frames={frames}
        sign="workshop_plus"
        progress={progress}
      >
        <CheeringImage
          id={illustration ?? 'workshop_ink_pot'}
          frame={SIDE_FRAME}
          isCheering={isCorrect}
        />
        {slots.map((part, index) => (
          <GlyphPart
            key={index}
            strokeData={strokeData}
            strokeRange={part.strokeRange}
            color={getModelColor(part, index)}
          />
        ))}
        {isCorrect &&
          slotState.slots.map((slot, index) => (
            <JoiningPart
              key={slot.id}
              slot={slot}
              strokeData={strokeData}
              color={PART_COLORS[index]}
              progress={progress}
            />
          ))}
      </Workshop>
      <TileTray
        hasJyutping
        choices={question.choices}
        feedback={feedback}
        slotState={slotState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  part: { pointerEvents: 'none' },
});
