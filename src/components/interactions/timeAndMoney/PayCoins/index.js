import { getFrameCenter } from '../../../../utils/frames';
import { CheeringImage } from '../../../stage/CheeringImage';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { getStackCenter } from '../coins/CoinPurse';
import { PaidCoins } from '../coins/PaidCoins';
import { PaymentControls } from '../coins/PaymentControls';
import { useCoinPayment } from '../coins/useCoinPayment';
import { ShopProducts } from './ShopProducts';

const STALL_FRAME = { x: 0, y: 0, width: 320, height: 190 };
const SHOPKEEPER_FRAME = { x: 0, y: 56, width: 128, height: 128 };
const COUNTER_FRAME = { x: 0, y: 168, width: 320, height: 126 };
const TRAY_AREA = { x: 80, y: 185, width: 160, height: 72 };
const UNDO_POINT = { x: 37, y: 222 };
const CONFIRM_POINT = { x: 284, y: 222 };

/** Put coins on the shop's tray, then confirm. The response is the list of coin values. */
export function PayCoins({ question, feedback, onAnswer }) {
  const { choices, scene } = question;
  const { isCorrect } = feedback;
  const payment = useCoinPayment({ question, onAnswer });
  return (
    <>
      <StageImage id="shop_stall" frame={STALL_FRAME} />
      <CheeringImage
        id="shopkeeper_waiting"
        cheeringId="shopkeeper_thanking"
        frame={SHOPKEEPER_FRAME}
        isCheering={isCorrect}
        hopHeight={5}
      />
      <StageImage id="shop_counter" frame={COUNTER_FRAME} />
      <ShopProducts products={scene.products} isSold={isCorrect} />
      <PaidCoins
        coins={payment.paidCoins}
        area={TRAY_AREA}
        getOrigin={coin => getStackCenter(choices, coin)}
        outlineCount={scene.outlineCount}
        isCollected={isCorrect}
      />
      <ConfirmButton
        center={CONFIRM_POINT}
        size={64}
        feedback={feedback}
        isDisabled={payment.paidCoins.length === 0}
        onPress={payment.submitPayment}
      />
      <PaymentControls
        choices={choices}
        payment={payment}
        feedback={feedback}
        dropPoint={getFrameCenter(TRAY_AREA)}
        undoPoint={UNDO_POINT}
        submitPoints={[CONFIRM_POINT]}
      />
      {isCorrect && <SparkleBurst center={{ x: 210, y: 130 }} />}
    </>
  );
}
