import { useState } from 'react';
import { PAN_LABELS } from '../../../../content/courses/maths/balanceScale';
import { getTilt } from '../../../../domain/balance';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { Illustration } from '../../../shared/Illustration';
import { ChoiceGroup } from '../../../stage/ChoiceGroup';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { StageImage } from '../../../stage/StageImage';
import { StageZone } from '../../../stage/StageZone';
import { useDragAndDrop } from '../../../stage/useDragAndDrop';
import { getTargetFrame } from '../getTargetFrame';
import { Scale } from './Scale';
import {
  CRATE_FRAME,
  LEFT,
  RIGHT,
  getPanZoneFrame,
  layOutPile,
} from './scaleLayout';

const CHOICE_AREA = { x: 8, y: 284, width: 304, height: 92 };
const CHOICE_GAP = 104;
const CRATE_FRAMES = layOutGrid({
  area: CHOICE_AREA,
  count: 2,
  gap: CHOICE_GAP,
  maximumWidth: 92,
});
const PAN_LOAD_SIZE = 100;
const PANS = [
  { id: 'left', side: LEFT },
  { id: 'right', side: RIGHT },
].map(pan => ({
  ...pan,
  label: PAN_LABELS[pan.id],
  frame: getPanZoneFrame(pan.side),
}));

/**
 * Put both things on the scale, then tap the heavier or lighter one. Each
 * lands on the pan above it, so that its card appears on the same side.
 */
export function CompareWeights({ question, feedback, onAnswer }) {
  const { choices } = question;
  const [weighedIds, setWeighedIds] = useState([]);
  const { getPieceProps, getZoneProps } = useDragAndDrop({
    zones: PANS,
    onPlace: (choiceId, panId) =>
      panId && setWeighedIds([...weighedIds, choiceId]),
  });
  const isWeighed = ({ id }) => weighedIds.includes(id);
  const tilt = getTilt(
    ...choices.map(choice => (isWeighed(choice) ? choice.weight : 0)),
  );
  const nextIndex = choices.findIndex(choice => !isWeighed(choice));
  const isComplete = nextIndex === -1;

  const getChoiceFrame = (choice, index) =>
    isWeighed(choice)
      ? layOutPile({
          side: PANS[index].side,
          tilt,
          count: 1,
          size: PAN_LOAD_SIZE * choice.scale,
        })[0]
      : CRATE_FRAMES[index];

  return (
    <>
      <Scale tilt={tilt} isCorrect={feedback.isCorrect} />
      {!isComplete && <StageImage id="market_crate" frame={CRATE_FRAME} />}
      {PANS.map(pan => (
        <StageZone key={pan.id} {...getZoneProps(pan)} />
      ))}
      {choices.map((choice, index) => (
        <DraggablePiece
          key={choice.id}
          frame={getChoiceFrame(choice, index)}
          targetFrame={getTargetFrame(getChoiceFrame(choice, index))}
          {...getPieceProps(choice)}
          {...(isComplete && { onPress: () => onAnswer(choice.id) })}
        >
          <Illustration
            id={choice.illustration}
            size={isWeighed(choice) ? '100%' : `${100 * choice.scale}%`}
          />
        </DraggablePiece>
      ))}
      {isComplete && (
        <ChoiceGroup
          question={question}
          feedback={feedback}
          onAnswer={onAnswer}
          area={CHOICE_AREA}
          gap={CHOICE_GAP}
          maximumWidth={92}
        />
      )}
      {feedback.isGuideVisible && (
        <GuideHand
          points={(isComplete
            ? CRATE_FRAMES
            : [CRATE_FRAMES[nextIndex], PANS[nextIndex].frame]
          ).map(getFrameCenter)}
        />
      )}
    </>
  );
}
