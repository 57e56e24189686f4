import range from 'lodash/range';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';
import { Illustration } from '../../../shared/Illustration';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { useRevealStyle } from '../../../stage/motion';
import { StageImage } from '../../../stage/StageImage';

const PURSE_FRAME = { x: 0, y: 288, width: 320, height: 92 };
const STACK_AREA = { x: 8, y: 302, width: 296, height: 64 };
const COIN_SIZE = 64;
const MAXIMUM_DRAWN_COUNT = 4;

const getStackGap = choices => (choices.length > 3 ? 9 : 26);

/** Returns the stage point of the stack of `coin` among `choices`. */
export function getStackCenter(choices, coin) {
  const frames = layOutGrid({
    area: STACK_AREA,
    count: choices.length,
    maximumWidth: COIN_SIZE,
    gap: getStackGap(choices),
  });
  return getFrameCenter(frames[choices.findIndex(({ id }) => id === coin)]);
}

function CoinStack({ choice, center, count, stackStep, onPay }) {
  const { getText } = useLocalizedText();
  const revealStyle = useRevealStyle();
  const getCoinFrame = depth =>
    createCenteredFrame(
      { x: center.x + depth * stackStep, y: center.y + depth },
      COIN_SIZE,
    );
  return (
    <>
      {range(Math.min(count, MAXIMUM_DRAWN_COUNT) - 1, 0, -1).map(depth => (
        <StageImage
          key={depth}
          id={choice.illustration}
          frame={getCoinFrame(depth)}
          style={revealStyle}
        />
      ))}
      {/* Keyed by count, so that the next coin starts on the stack. */}
      <DraggablePiece
        key={count}
        testID={`coin-${choice.id}`}
        label={getText(choice.label)}
        frame={getCoinFrame(0)}
        onPress={() => onPay(choice.id)}
        onDrop={({ y }) => y < PURSE_FRAME.y && onPay(choice.id)}
      >
        <Illustration id={choice.illustration} size="100%" />
      </DraggablePiece>
    </>
  );
}

/** One stack a denomination. A tap, or a drag out of the purse, pays its top coin. */
export function CoinPurse({ choices, payment }) {
  return (
    <>
      <StageImage id="coin_purse" frame={PURSE_FRAME} />
      {choices.map(choice => {
        const count = payment.purseCoins.filter(
          coin => coin === choice.id,
        ).length;
        return (
          count > 0 && (
            <CoinStack
              key={choice.id}
              choice={choice}
              center={getStackCenter(choices, choice.id)}
              count={count}
              stackStep={getStackGap(choices) / MAXIMUM_DRAWN_COUNT + 1}
              onPay={payment.payCoin}
            />
          )
        );
      })}
    </>
  );
}
