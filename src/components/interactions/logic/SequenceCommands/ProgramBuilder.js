import { StyleSheet } from 'react-native';
import { COLORS, PALETTE, RADII } from '../../../../config/theme';
import {
  findNearestSolution,
  getValidPrefix,
} from '../../../../domain/robotProgram';
import { useAudio } from '../../../../hooks/useAudio';
import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';
import { Illustration } from '../../../shared/Illustration';
import { ChoiceCard } from '../../../stage/ChoiceCard';
import { GuideHand } from '../../../stage/GuideHand';
import { StageUndoButton } from '../../../stage/StageUndoButton';
import { StageView } from '../../../stage/StageView';

const UNDO_CENTER = { x: 34, y: 270 };
const STRIP_PADDING = 5;
const SLOT_AREA = { x: 74, y: 245, width: 172, height: 48 };
const ARROW_AREA = { x: 8, y: 309, width: 304, height: 70 };
export const BUILDER_RUN_CENTER = { x: 286, y: 270 };

/** Arrow keys that append to `program`. `activeIndex` is the command being run. */
export function ProgramBuilder({
  question,
  feedback,
  program,
  activeIndex,
  isRunning,
  onChange,
}) {
  const { choices, scene, answer } = question;
  const { speakClips } = useAudio();
  const isFull = program.length === scene.length;
  const slotFrames = layOutGrid({
    area: SLOT_AREA,
    count: scene.length,
    gap: 2,
    maximumWidth: 48,
  });
  const stripFrame = createCenteredFrame(
    getFrameCenter(SLOT_AREA),
    SLOT_AREA.width - 2 * (slotFrames[0].x - SLOT_AREA.x - STRIP_PADDING),
    SLOT_AREA.height + 2 * STRIP_PADDING,
  );
  const arrowFrames = layOutGrid({
    area: ARROW_AREA,
    count: choices.length,
    maximumWidth: 96,
  });

  // In a full program, an arrow replaces the last command.
  const appendCommand = ({ id, audio }) => {
    speakClips(audio);
    onChange([...program.slice(0, scene.length - 1), id]);
  };

  const getHandPoint = () => {
    if (
      feedback.isHintVisible &&
      getValidPrefix(program, answer.value).length < program.length
    ) {
      return UNDO_CENTER;
    }
    if (isFull) {
      return BUILDER_RUN_CENTER;
    }
    const direction = findNearestSolution(program, answer.value)[
      program.length
    ];
    return getFrameCenter(
      arrowFrames[choices.findIndex(({ id }) => id === direction)],
    );
  };
  const isGuiding = feedback.isGuideVisible && (program.length === 0 || isFull);

  return (
    <>
      <StageView frame={stripFrame} style={styles.strip} />
      {slotFrames.map((frame, index) => (
        <StageView
          key={index}
          frame={frame}
          style={[styles.slot, index === activeIndex && styles.activeSlot]}
        >
          {index < program.length && (
            <Illustration
              id={choices.find(({ id }) => id === program[index]).illustration}
              size="90%"
            />
          )}
        </StageView>
      ))}
      {choices.map((arrow, index) => (
        <ChoiceCard
          key={arrow.id}
          choice={arrow}
          frame={arrowFrames[index]}
          onPress={() => appendCommand(arrow)}
        />
      ))}
      <StageUndoButton
        center={UNDO_CENTER}
        isDisabled={program.length === 0}
        onPress={() => onChange(program.slice(0, -1))}
      />
      {!isRunning && (isGuiding || feedback.isHintVisible) && (
        <GuideHand points={[getHandPoint()]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    borderRadius: RADII.chip + STRIP_PADDING,
    backgroundColor: COLORS.colorPrimary,
  },
  slot: { borderRadius: RADII.chip, backgroundColor: COLORS.primarySurface },
  activeSlot: {
    backgroundColor: PALETTE.yellow500,
    transform: [{ scale: 1.15 }],
  },
});
