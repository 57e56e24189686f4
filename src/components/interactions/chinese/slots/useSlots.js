import last from 'lodash/last';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudio } from '../../../../hooks/useAudio';
import { useDragAndDrop } from '../../../stage/useDragAndDrop';

/**
 * Fills the gaps of `question.scene.slots`, which lie on `frames`, with choices.
 * A single gap is answered as soon as a choice is placed; several gaps are
 * answered by `confirmSlots`. Each returned slot has its `frame`, the `choice`
 * that it shows, if any, and the `buttonProps` of a StageButton.
 */
export function useSlots({ question, feedback, frames, onAnswer }) {
  const { t } = useTranslation();
  const { speakClips } = useAudio();
  const { scene, choices } = question;
  const [placedIds, setPlacedIds] = useState([]);
  const hasOneGap = scene.slots.filter(({ isGap }) => isGap).length === 1;

  const setPlacedId = (index, id) =>
    setPlacedIds(ids =>
      scene.slots.map((_, other) => (other === index ? id : ids[other])),
    );

  const slots = scene.slots.map((part, index) => {
    const placedChoice = choices.find(({ id }) => id === placedIds[index]);
    const choice = part.isGap && !feedback.isCorrect ? placedChoice : part;
    const buttonProps = {
      testID: `slot-${index}`,
      label: choice?.chinese ?? t('chineseGames.emptySlot'),
      frame: frames[index],
      onPress: () =>
        placedChoice
          ? setPlacedId(index, undefined)
          : speakClips(choice?.audio ?? question.targetAudio),
    };
    return { id: index, part, choice, frame: frames[index], buttonProps };
  });
  const gaps = slots.filter(({ part }) => part.isGap);
  const emptyGap = gaps.find(({ choice }) => !choice);

  const placeChoice = (choiceId, slotIndex) => {
    if (hasOneGap) {
      onAnswer(choiceId);
    } else {
      setPlacedId(slotIndex, choiceId);
      speakClips(choices.find(({ id }) => id === choiceId).audio);
    }
  };

  const { getPieceProps } = useDragAndDrop({
    zones: gaps,
    onPlace: (choiceId, slotIndex) => {
      if (slotIndex !== null) {
        placeChoice(choiceId, slotIndex);
      }
    },
  });

  /** A tap sends the choice to the first empty gap, or replaces the last one. */
  const getTileProps = choice => ({
    ...getPieceProps(choice),
    onPress: () => placeChoice(choice.id, (emptyGap ?? last(gaps)).id),
  });

  /** A tile stays in the tray until it has been placed as often as it can be used. */
  const isInTray = ({ id }) => {
    const requiredCount = gaps.filter(({ part }) => part.id === id).length;
    const placedCount = gaps.filter(({ choice }) => choice?.id === id).length;
    return placedCount < Math.max(1, requiredCount);
  };

  const confirmSlots = () => {
    onAnswer(gaps.map(({ choice }) => choice.id));
    // Misplaced tiles return to the tray, and the others stay.
    setPlacedIds(
      slots.map(({ part, choice }) =>
        choice.id === part.id ? part.id : undefined,
      ),
    );
  };

  return { slots, emptyGap, getTileProps, isInTray, confirmSlots };
}
