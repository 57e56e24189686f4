import { COLORS } from '../../../../config/theme';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { AppText } from '../../../shared/AppText';
import { Illustration } from '../../../shared/Illustration';
import { KaiText } from '../../../shared/KaiText';
import { useReactionStyle } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { SignBoard } from '../SignBoard';

const CLUE_FRAME = { x: 14, y: 14, width: 100, height: 100 };
const PAGE_FRAME = { ...CLUE_FRAME, x: 0, y: 0 };
const HEADER_FRAME = { x: 0, y: 10, width: 98, height: 26 };
const DAY_FRAME = { x: 0, y: 36, width: 98, height: 58 };

/** The question's picture, or a calendar page headed `clue.heading` for the weekday `clue.chinese`. */
export function WheelClue({ clue, isCorrect }) {
  const { scale } = useStage();
  const { getText } = useLocalizedText();
  const reactionStyle = useReactionStyle({ isCorrect });
  if (clue.illustration) {
    return (
      <SignBoard frame={CLUE_FRAME} style={reactionStyle}>
        <Illustration id={clue.illustration} size="90%" />
      </SignBoard>
    );
  }
  return (
    <StageView frame={CLUE_FRAME} style={reactionStyle}>
      <StageImage id="wheel_calendar_page" frame={PAGE_FRAME} />
      <StageView frame={HEADER_FRAME}>
        <AppText isBold color={COLORS.textInverse} size={15 * scale}>
          {getText(clue.heading)}
        </AppText>
      </StageView>
      <StageView frame={DAY_FRAME}>
        <KaiText size={46 * scale}>{clue.chinese}</KaiText>
      </StageView>
    </StageView>
  );
}
