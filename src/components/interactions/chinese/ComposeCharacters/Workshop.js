import { StyleSheet } from 'react-native';
import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { EFFECTS } from '../../../../content/sounds';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageButton } from '../../../stage/StageButton';
import { StageImage } from '../../../stage/StageImage';
import { JyutpingTag } from '../JyutpingTag';
import { CharacterTile } from '../slots/CharacterTile';
import { EmptySlot } from '../slots/EmptySlot';
import { useSuccessProgress } from '../useSuccessProgress';
import { BOARD_CENTER, BOARD_FRAME } from './workshopLayout';

const BENCH_FRAME = { x: 0, y: 264, width: 320, height: 51 };
const MALLET_FRAME = { x: 244, y: 76, width: 76, height: 76 };
const TAG_CENTER = { x: BOARD_CENTER.x, y: 176 };
const STRIKE_PHASES = [0, 0.45, 0.6, 0.72, 0.84, 1];
const STRIKE_ANGLES = [0, 35, -45, 20, -45, 0];

/** Returns the progress of the animation in which the character is made and the mallet strikes. */
export function useWorkshopProgress({ isCorrect }) {
  return useSuccessProgress({
    isCorrect,
    durationMs: 1400,
    effect: EFFECTS.drum,
    effectProgress: STRIKE_PHASES[2],
  });
}

/**
 * The board, which shows `children`, and the workbench with the slots of
 * `slotState`. The icon `sign` stands between the bench's `frames`.
 */
export function Workshop({
  target,
  isCorrect,
  slotState,
  frames,
  sign,
  progress,
  children,
}) {
  const malletStyle = useAnimatedStyle(() => {
    const angle = interpolate(progress.get(), STRIKE_PHASES, STRIKE_ANGLES);
    return { transform: [{ rotate: `${angle}deg` }] };
  });

  return (
    <>
      <StageImage id="workshop_board" frame={BOARD_FRAME} />
      <StageImage id="workshop_bench" frame={BENCH_FRAME} />
      {frames.slice(1).map(frame => (
        <StageImage
          key={frame.x}
          id={sign}
          frame={createCenteredFrame(
            { x: frame.x - 16, y: getFrameCenter(frame).y },
            26,
          )}
        />
      ))}
      {slotState.slots.map(slot => (
        <StageButton key={slot.id} {...slot.buttonProps}>
          {slot.choice ? (
            <CharacterTile
              chinese={slot.choice.chinese}
              jyutping={slot.choice.jyutping}
              size={50}
            />
          ) : (
            <EmptySlot isNext={slot === slotState.emptyGap} />
          )}
        </StageButton>
      ))}
      {children}
      <StageImage
        id="workshop_mallet"
        frame={MALLET_FRAME}
        style={[styles.mallet, malletStyle]}
      />
      {isCorrect && (
        <>
          <JyutpingTag jyutping={target.jyutping} center={TAG_CENTER} />
          <SparkleBurst center={BOARD_CENTER} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mallet: { transformOrigin: '65% 85%' },
});
