import { FONTS } from '../../../../config/fonts';
import { AppText } from '../../../shared/AppText';
import { Illustration } from '../../../shared/Illustration';
import { useStage } from '../../../stage/StageContext';
import { ClockFace } from '../ClockFace';
import { SignBoard } from '../SignBoard';

const TEXT_FRAME = { x: 6, y: 312, width: 112, height: 60 };
const PICTURE_FRAME = { x: 4, y: 284, width: 92, height: 92 };

/** What to set the clock to: `sign.text`, `sign.illustration`, or a model clock at `sign.time`. */
export function ClockSign({ sign }) {
  const { scale } = useStage();
  const pictureSize = (PICTURE_FRAME.width - 10) * scale;
  if (sign.text) {
    return (
      <SignBoard frame={TEXT_FRAME}>
        <AppText fontFamily={FONTS.latinBold} size={38 * scale}>
          {sign.text}
        </AppText>
      </SignBoard>
    );
  }
  return (
    <SignBoard frame={PICTURE_FRAME}>
      {sign.illustration ? (
        <Illustration id={sign.illustration} size={pictureSize} />
      ) : (
        <ClockFace time={sign.time} size={pictureSize} />
      )}
    </SignBoard>
  );
}
