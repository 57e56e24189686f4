import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { useDragAndDrop } from '../../../stage/useDragAndDrop';
import { BIN_AREA, getPlacedFrame, layOutBins } from './binLayout';
import { SortingBin } from './SortingBin';

const RUG_FRAME = { x: 0, y: -10, width: 320, height: 160 };
const PIECE_AREA = { x: 10, y: 16, width: 300, height: 108 };

/** Put every object into a bin, then confirm. The response maps choice ids to bin ids. */
export function ClassifyObjects({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { scale } = useStage();
  const [binIdsByChoice, setBinIdsByChoice] = useState({});

  const zones = layOutBins(scene.bins);
  const rugFrames = layOutGrid({
    area: PIECE_AREA,
    count: choices.length,
    gap: 2,
    maximumWidth: 104,
  });
  const findZone = binId => zones.find(({ id }) => id === binId);

  const { getPieceProps, getZoneProps } = useDragAndDrop({
    zones,
    onPlace: (choiceId, binId) =>
      setBinIdsByChoice(current => pickBy({ ...current, [choiceId]: binId })),
  });

  const getPieceFrame = (choice, index) => {
    const binId = binIdsByChoice[choice.id];
    if (!binId) {
      return rugFrames[index];
    }
    const stackIds = Object.keys(pickBy(binIdsByChoice, id => id === binId));
    return getPlacedFrame(
      findZone(binId),
      stackIds.indexOf(choice.id),
      stackIds.length,
    );
  };

  const confirmSorting = () => {
    onAnswer(binIdsByChoice);
    // Misplaced objects hop back to the rug, and the others stay.
    setBinIdsByChoice(
      pickBy(binIdsByChoice, (binId, id) => binId === answer.value[id]),
    );
  };

  const unsortedIndex = choices.findIndex(({ id }) => !binIdsByChoice[id]);
  const isGuiding =
    feedback.isGuideVisible && Object.keys(binIdsByChoice).length === 0;

  return (
    <>
      <StageImage id="tidy_rug" frame={RUG_FRAME} resizeMode="stretch" />
      {zones.map(zone => (
        <SortingBin
          key={zone.id}
          zone={zone}
          isCorrect={feedback.isCorrect}
          {...getZoneProps(zone)}
        />
      ))}
      {choices.map((choice, index) => {
        const frame = getPieceFrame(choice, index);
        const size = Math.min(frame.width, frame.height) * scale;
        return (
          <DraggablePiece
            key={choice.id}
            frame={frame}
            {...getPieceProps(choice)}
          >
            <ChoiceFace choice={choice} width={size} height={size} />
          </DraggablePiece>
        );
      })}
      {unsortedIndex === -1 && (
        <ConfirmButton
          center={getFrameCenter(PIECE_AREA)}
          size={80}
          feedback={{ ...feedback, missCount: 0 }}
          onPress={confirmSorting}
        />
      )}
      {unsortedIndex === -1 && feedback.isGuideVisible && (
        <GuideHand points={[getFrameCenter(PIECE_AREA)]} />
      )}
      {unsortedIndex !== -1 && (isGuiding || feedback.isHintVisible) && (
        <GuideHand
          points={[
            rugFrames[unsortedIndex],
            findZone(answer.value[choices[unsortedIndex].id]).frame,
          ].map(getFrameCenter)}
        />
      )}
      {feedback.isCorrect && <SparkleBurst center={getFrameCenter(BIN_AREA)} />}
    </>
  );
}
