import { EFFECTS } from '../../../../content/sounds';
import { useAudio } from '../../../../hooks/useAudio';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { useReactionStyle } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { PaidCoins } from '../coins/PaidCoins';
import { PaymentControls } from '../coins/PaymentControls';
import { useCoinPayment } from '../coins/useCoinPayment';
import { FlyingImage } from '../FlyingImage';
import { LEVER_POINTS, Lever } from './Lever';
import { MachineDisplay } from './MachineDisplay';

const MACHINE_FRAME = { x: 0, y: 0, width: 320, height: 292 };
const WINDOW_AREA = { x: 38, y: 147, width: 174, height: 76 };
const PRIZE_AREA = { x: 8, y: 130, width: 234, height: 124 };
const SLOT_POINT = { x: 125, y: 131 };
const CHUTE_POINT = { x: 125, y: 270 };
const UNDO_POINT = { x: 283, y: 256 };

function Prizes({ illustrations }) {
  return layOutGrid({
    area: PRIZE_AREA,
    count: illustrations.length,
    gap: 0,
    maximumWidth: PRIZE_AREA.height,
  }).map((frame, index) => (
    <FlyingImage
      key={index}
      id={illustrations[index]}
      origin={CHUTE_POINT}
      frame={frame}
      duration={800}
    />
  ));
}

/** Feed coins into the machine, then pull its lever. The response is the list of coin values. */
export function ExchangeCoins({ question, feedback, onAnswer }) {
  const { choices, scene } = question;
  const { isCorrect, missCount } = feedback;
  const { playEffect } = useAudio();
  const payment = useCoinPayment({ question, onAnswer });
  const machineStyle = useReactionStyle({ isCorrect, retryCount: missCount });

  // Pulling the lever of an empty machine is play, not an answer.
  const pullLever = () =>
    payment.paidCoins.length > 0
      ? payment.submitPayment()
      : playEffect(EFFECTS.flip);

  return (
    <>
      <StageView frame={MACHINE_FRAME} style={machineStyle}>
        <StageImage id="coin_machine" frame={MACHINE_FRAME} />
        <MachineDisplay display={scene.display} />
        <Lever onPull={pullLever} />
      </StageView>
      <PaidCoins
        coins={isCorrect ? [] : payment.paidCoins}
        area={WINDOW_AREA}
        getOrigin={() => SLOT_POINT}
      />
      <PaymentControls
        choices={choices}
        payment={payment}
        feedback={feedback}
        dropPoint={SLOT_POINT}
        undoPoint={UNDO_POINT}
        submitPoints={LEVER_POINTS}
      />
      {isCorrect && <Prizes illustrations={scene.prizeIllustrations} />}
      {isCorrect && <SparkleBurst center={getFrameCenter(PRIZE_AREA)} />}
    </>
  );
}
