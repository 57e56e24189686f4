import mapValues from 'lodash/mapValues';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useTimedValue } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { useHopStyle } from '../../../stage/useHopStyle';

export const SCENE_SIZE = { width: 280, height: 164 };

const ACTOR_FRAME = { x: -14, y: 0, width: 164, height: 164 };
const PARTNER_FRAME = { ...ACTOR_FRAME, x: 134 };
const PROP_FRAME = { x: -31, y: -31, width: 62, height: 62 };
const PROP_CENTERS = {
  middle: { x: 143, y: 130 },
  actor: { x: 116, y: 116 },
  friend: { x: 170, y: 118 },
  chest: { x: 70, y: 124 },
  air: { x: 146, y: 40 },
};
const PROP_MOVE_MS = 500;

/** Ming, his partner and the prop, at `ratio` times SCENE_SIZE. Ming hops when `moveCount` changes. */
export function PuppetScene({
  actorIllustration,
  partnerIllustration,
  propIllustration,
  propPosition,
  ratio = 1,
  moveCount = 0,
  isDancing = false,
}) {
  const { scale } = useStage();
  const repeatCount = isDancing ? 6 : 1;
  const actorStyle = useHopStyle(moveCount, {
    height: 10,
    angle: 5,
    repeatCount,
  });
  const partnerStyle = useHopStyle(isDancing ? 1 : 0, {
    height: 10,
    repeatCount,
  });
  const propX = useTimedValue(
    PROP_CENTERS[propPosition].x * ratio,
    PROP_MOVE_MS,
  );
  const propY = useTimedValue(
    PROP_CENTERS[propPosition].y * ratio,
    PROP_MOVE_MS,
  );
  const propStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: propX.get() * scale },
      { translateY: propY.get() * scale },
    ],
  }));
  const scaleFrame = frame => mapValues(frame, value => value * ratio);
  return (
    <>
      <StageImage
        id={partnerIllustration}
        frame={scaleFrame(PARTNER_FRAME)}
        style={partnerStyle}
      />
      <StageImage
        id={actorIllustration}
        frame={scaleFrame(ACTOR_FRAME)}
        style={actorStyle}
      />
      <StageImage
        id={propIllustration}
        frame={scaleFrame(PROP_FRAME)}
        style={propStyle}
      />
    </>
  );
}
