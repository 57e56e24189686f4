import partition from 'lodash/partition';
import without from 'lodash/without';
import { useState } from 'react';
import { EFFECTS } from '../../../../content/sounds';
import { useAudio } from '../../../../hooks/useAudio';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { useFadeStyle } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { CountPips } from '../CountPips';
import { PieceCard } from '../PieceCard';
import { DressedDino } from './DressedDino';
import { OutingBag } from './OutingBag';

const SCENE_FRAME = { x: 0, y: 0, width: 320, height: 296 };
const SIGNAL_FRAME = { x: 12, y: 12, width: 76, height: 76 };
const REWARD_FRAME = { x: 8, y: 84, width: 92, height: 92 };
const ITEM_AREA = { x: 7, y: 302, width: 306, height: 73 };
const DINO_POINT = { x: 166, y: 210 };
const CONFIRM_POINT = { x: 277, y: 251 };
const PIPS_POINT = { x: 277, y: 196 };

/**
 * Tap items, or drag them into the scene, and Dino wears or packs them; a
 * second tap puts one back. The response is the list of their ids.
 */
export function SelectWeatherItems({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { isCorrect } = feedback;
  const { playEffect, speakClips } = useAudio();
  const { getText } = useLocalizedText();
  const [chosenItems, setChosenItems] = useState([]);
  const rewardStyle = useFadeStyle(isCorrect ? 1 : 0, 600);
  const frames = layOutGrid({
    area: ITEM_AREA,
    count: choices.length,
    gap: 10,
    maximumWidth: 92,
  });
  const [wornItems, packedItems] = partition(chosenItems, 'slot');
  const isSuitable = ({ id }) => answer.value.includes(id);

  // An item replaces whatever Dino has in the same slot.
  const addItem = item => {
    const isKept = other =>
      other !== item && (!item.slot || other.slot !== item.slot);
    setChosenItems(items => [...items.filter(isKept), item]);
    playEffect(EFFECTS.pop);
    speakClips(item.audio);
  };

  const removeItem = item => {
    setChosenItems(items => without(items, item));
    playEffect(EFFECTS.drop);
  };

  const confirmItems = () => {
    onAnswer(chosenItems.map(({ id }) => id));
    // Dino takes off what does not suit, and keeps the rest.
    setChosenItems(chosenItems.filter(isSuitable));
  };

  const misplacedIndex = choices.findIndex(
    item => isSuitable(item) !== chosenItems.includes(item),
  );
  const getGuidePoints = () => {
    if (misplacedIndex === -1) {
      return [CONFIRM_POINT];
    }
    const itemPoint = getFrameCenter(frames[misplacedIndex]);
    return isSuitable(choices[misplacedIndex])
      ? [itemPoint, DINO_POINT]
      : [itemPoint];
  };
  const isDemonstrating =
    feedback.isGuideVisible &&
    (chosenItems.length === 0 || misplacedIndex === -1);

  return (
    <>
      <StageImage id={scene.illustration} frame={SCENE_FRAME} />
      {scene.signalIllustration && (
        <StageImage id={scene.signalIllustration} frame={SIGNAL_FRAME} />
      )}
      <StageImage
        id={scene.rewardIllustration}
        frame={REWARD_FRAME}
        style={rewardStyle}
      />
      <DressedDino items={wornItems} isCheering={isCorrect} />
      {choices.some(({ slot }) => !slot) && <OutingBag items={packedItems} />}
      <CountPips
        center={PIPS_POINT}
        count={scene.itemCount}
        filledCount={chosenItems.length}
      />
      <ConfirmButton
        center={CONFIRM_POINT}
        feedback={feedback}
        isDisabled={chosenItems.length === 0}
        onPress={confirmItems}
      />
      {choices.map((item, index) => {
        const isChosen = chosenItems.includes(item);
        return (
          <DraggablePiece
            key={item.id}
            testID={`piece-${item.id}`}
            label={getText(item.label)}
            frame={frames[index]}
            isSelected={isChosen}
            onPress={() => (isChosen ? removeItem(item) : addItem(item))}
            onDrop={({ y }) => y < ITEM_AREA.y && addItem(item)}
          >
            <PieceCard illustration={item.illustration} isFaded={isChosen} />
          </DraggablePiece>
        );
      })}
      {(isDemonstrating || feedback.isHintVisible) && (
        <GuideHand points={getGuidePoints()} />
      )}
      {isCorrect && <SparkleBurst center={DINO_POINT} radius={140} />}
    </>
  );
}
