import { StyleSheet } from 'react-native';
import { COLORS, PALETTE, RADII } from '../../../../config/theme';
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

/** A key for each of `choices`, which appends to the program's `arrows`. `activeIndex` is the one being run. */
export function ProgramBuilder({
  choices,
  arrows,
  solution,
  activeIndex,
  isGuideVisible,
  isHintVisible,
  onSetCommand,
  onUndo,
}) {
  const isFull = arrows.length === solution.length;
  const slotFrames = layOutGrid({
    area: SLOT_AREA,
    count: solution.length,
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
  const nextIndex = Math.min(arrows.length, solution.length - 1);

  const getHandPoint = () => {
    if (
      isHintVisible &&
      arrows.some(({ id }, index) => id !== solution[index])
    ) {
      return UNDO_CENTER;
    }
    if (isFull) {
      return BUILDER_RUN_CENTER;
    }
    return getFrameCenter(
      arrowFrames[choices.findIndex(({ id }) => id === solution[nextIndex])],
    );
  };
  const isGuiding = isGuideVisible && (arrows.length === 0 || isFull);

  return (
    <>
      <StageView frame={stripFrame} style={styles.strip} />
      {slotFrames.map((frame, index) => (
        <StageView
          key={index}
          frame={frame}
          style={[styles.slot, index === activeIndex && styles.activeSlot]}
        >
          {index < arrows.length && (
            <Illustration id={arrows[index].illustration} size="90%" />
          )}
        </StageView>
      ))}
      {choices.map((arrow, index) => (
        <ChoiceCard
          key={arrow.id}
          choice={arrow}
          frame={arrowFrames[index]}
          onPress={() => onSetCommand(nextIndex, arrow.id)}
        />
      ))}
      <StageUndoButton
        center={UNDO_CENTER}
        isDisabled={arrows.length === 0}
        onPress={onUndo}
      />
      {(isGuiding || isHintVisible) && <GuideHand points={[getHandPoint()]} />}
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
