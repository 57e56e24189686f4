import { KaiText } from '../../../shared/KaiText';
import { StageButton } from '../../../stage/StageButton';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { EmptySlot } from '../slots/EmptySlot';
import { getPanelFrame } from './trainLayout';

const WAGON_COLORS = ['blue', 'pink', 'orange'];

/** The wagon of a `slot` from useSlots. With `hasGapGuide`, an empty one shows its character faintly. */
export function Wagon({ slot, isNext, hasGapGuide }) {
  const { scale } = useStage();
  const panelFrame = getPanelFrame(slot.frame);
  return (
    <StageButton {...slot.buttonProps}>
      <StageImage
        id={`train_wagon_${WAGON_COLORS[slot.id]}`}
        frame={{ ...slot.frame, x: 0, y: 0 }}
      />
      <StageView frame={panelFrame}>
        {slot.choice ? (
          <KaiText size={panelFrame.width * 0.84 * scale}>
            {slot.choice.chinese}
          </KaiText>
        ) : (
          <EmptySlot
            isNext={isNext}
            guideCharacter={hasGapGuide ? slot.part.chinese : undefined}
          />
        )}
      </StageView>
    </StageButton>
  );
}
