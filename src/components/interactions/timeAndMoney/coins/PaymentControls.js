import { GuideHand } from '../../../stage/GuideHand';
import { StageUndoButton } from '../../../stage/StageUndoButton';
import { CoinPurse, getStackCenter } from './CoinPurse';

/**
 * The purse, the take-back button and the guide hand of a coin game. The hand
 * carries a coin to `dropPoint`, and at last follows `submitPoints`.
 */
export function PaymentControls({
  choices,
  payment,
  feedback,
  dropPoint,
  undoPoint,
  submitPoints,
}) {
  const { paidCoins, missingCoins } = payment;

  const getGuidePoints = () => {
    if (missingCoins === null) {
      return [undoPoint];
    }
    return missingCoins.length === 0
      ? submitPoints
      : [getStackCenter(choices, missingCoins[0]), dropPoint];
  };
  const isDemonstrating =
    feedback.isGuideVisible &&
    (paidCoins.length === 0 || missingCoins?.length === 0);

  return (
    <>
      <CoinPurse choices={choices} payment={payment} />
      {paidCoins.length > 0 && !feedback.isCorrect && (
        <StageUndoButton center={undoPoint} onPress={payment.takeBackCoin} />
      )}
      {(isDemonstrating || feedback.isHintVisible) && (
        <GuideHand points={getGuidePoints()} />
      )}
    </>
  );
}
