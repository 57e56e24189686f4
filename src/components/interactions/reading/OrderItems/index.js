import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STAGE_HEIGHT } from '../../../../config/constants';
import { getNumberWord } from '../../../../content/vocabulary';
import { getFrameCenter } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { useDragAndDrop } from '../../../stage/useDragAndDrop';
import { useHopStyle } from '../../../stage/useHopStyle';
import { OrderCard } from './OrderCard';
import {
  TRAM_FRAME,
  TRAY_AREA,
  layOutSlots,
  layOutTray,
  getTramIllustration,
} from './orderLayout';
import { OrderSlot } from './OrderSlot';
import { moveToSlot } from './slots';
import { StoryPlayback } from './StoryPlayback';

const BOARD_FRAME = { ...TRAM_FRAME, height: STAGE_HEIGHT };
const TRAM_RIDE = { height: 4, angle: 0.8, repeatCount: 12 };

/**
 * Put up to six `choices` into numbered slots, then confirm. The response is
 * the list of choice ids, for an `equals` answer; `answer.value` sets the number
 * of slots, and further choices are distractors. A choice has any ChoiceFace,
 * and `isFullBleed` if its picture should fill the card.
 *
 * `scene.hasTram` optionally makes the slots the windows of a tram, and shows
 * each card large as `successAudio` speaks its clip. `scene` may be left out.
 */
export function OrderItems({ question, feedback, onAnswer }) {
  const { choices, answer, scene: { hasTram = false } = {} } = question;
  const { t } = useTranslation();
  const [slotIds, setSlotIds] = useState(() => answer.value.map(() => null));
  const rideStyle = useHopStyle(feedback.isCorrect ? 1 : 0, TRAM_RIDE);

  const slots = layOutSlots({ count: slotIds.length, hasTram }).map(
    (frame, index) => {
      const { label, chineseAudio } = getNumberWord(index + 1);
      return { id: index, frame, label, audio: chineseAudio };
    },
  );
  const trayFrames = layOutTray({ count: choices.length, hasTram });
  const emptyIndex = slotIds.indexOf(null);
  const isFull = emptyIndex === -1;

  const { selectedId, getPieceProps, getZoneProps } = useDragAndDrop({
    zones: slots,
    onPlace: (choiceId, slotIndex) =>
      setSlotIds(current => moveToSlot(current, choiceId, slotIndex)),
  });

  const getChoiceFrame = choiceId =>
    slots[slotIds.indexOf(choiceId)]?.frame ??
    trayFrames[choices.findIndex(({ id }) => id === choiceId)];

  // A placed card covers its slot, so it takes the second tap of tap-then-tap.
  const getCardProps = choice => {
    const slot = slots[slotIds.indexOf(choice.id)];
    const isTarget = slot && selectedId !== null && selectedId !== choice.id;
    return {
      ...getPieceProps(choice),
      ...(isTarget && { onPress: getZoneProps(slot).onPress }),
    };
  };

  const confirmOrder = () => {
    onAnswer(slotIds);
    setSlotIds(
      slotIds.map((id, index) => (id === answer.value[index] ? id : null)),
    );
  };

  // The tick takes the tray position of a placed card, clear of any distractor.
  const confirmCenter = getFrameCenter(
    choices.length > slotIds.length && isFull
      ? trayFrames[choices.findIndex(({ id }) => slotIds.includes(id))]
      : TRAY_AREA,
  );
  const isGuiding =
    feedback.isGuideVisible && (isFull || slotIds.every(id => id === null));
  const handPoints = isFull
    ? [confirmCenter]
    : [getChoiceFrame(answer.value[emptyIndex]), slots[emptyIndex].frame].map(
        getFrameCenter,
      );
  const visibleChoices = choices.filter(
    ({ id }) => !feedback.isCorrect || slotIds.includes(id),
  );

  return (
    <>
      <StageView frame={BOARD_FRAME} style={[styles.board, rideStyle]}>
        {hasTram && (
          <StageImage
            id={getTramIllustration(slots.length)}
            frame={TRAM_FRAME}
          />
        )}
        {slots.map(slot => (
          <OrderSlot
            key={slot.id}
            {...getZoneProps(slot)}
            number={slot.id + 1}
            label={t('readingGames.slot', { number: slot.id + 1 })}
          />
        ))}
        {visibleChoices.map(choice => {
          const frame = getChoiceFrame(choice.id);
          return (
            <DraggablePiece
              key={choice.id}
              frame={frame}
              {...getCardProps(choice)}
            >
              <OrderCard choice={choice} size={frame.width} />
            </DraggablePiece>
          );
        })}
      </StageView>
      {isFull && !feedback.isCorrect && (
        <ConfirmButton
          center={confirmCenter}
          size={74}
          feedback={{ ...feedback, missCount: 0 }}
          onPress={confirmOrder}
        />
      )}
      {(isGuiding || feedback.isHintVisible) && (
        <GuideHand points={handPoints} />
      )}
      {feedback.isCorrect && hasTram && (
        <StoryPlayback
          choices={slotIds.map(slotId =>
            choices.find(({ id }) => id === slotId),
          )}
        />
      )}
      {feedback.isCorrect && (
        <SparkleBurst center={getFrameCenter(TRAM_FRAME)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  board: { alignItems: 'flex-start', justifyContent: 'flex-start' },
});
