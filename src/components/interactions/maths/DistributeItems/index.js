import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { getNumberWord } from '../../../../content/vocabulary';
import { useAudio } from '../../../../hooks/useAudio';
import { getFrameCenter } from '../../../../utils/frames';
import { Illustration } from '../../../shared/Illustration';
import { CheeringImage } from '../../../stage/CheeringImage';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { StageUndoButton } from '../../../stage/StageUndoButton';
import { StageZone } from '../../../stage/StageZone';
import { getTargetFrame } from '../getTargetFrame';
import { usePlacements } from '../usePlacements';
import { PlaceSetting } from './PlaceSetting';
import { layOutPlate, layOutTable } from './tableLayout';
import { TotalSign } from './TotalSign';

const UNDO_CENTER = { x: 110, y: 344 };
const CONFIRM_CENTER = { x: 206, y: 344 };

/** Returns the hand's path for the next step towards the solution nearest to `counts`. */
function getNextStepPoints({ counts, solutions, seats, treatFrame }) {
  const solution = minBy(solutions, candidate =>
    sumBy(range(counts.length), index =>
      Math.abs(candidate[index] - counts[index]),
    ),
  );
  if (counts.some((count, index) => count > solution[index])) {
    return [UNDO_CENTER];
  }
  const seat = seats.find((_, index) => counts[index] < solution[index]);
  return seat
    ? [treatFrame, seat.plateFrame].map(getFrameCenter)
    : [CONFIRM_CENTER];
}

/** Deal treats from the tin onto plates, then confirm. The response is the count for each guest. */
export function DistributeItems({ question, feedback, onAnswer }) {
  const { treat, treatCount, guests, shownTotal } = question.scene;
  const { speakClips } = useAudio();
  const layout = layOutTable({ guestCount: guests.length, treatCount });
  const seats = guests.map((guest, index) => ({
    ...guest,
    ...layout.seats[index],
  }));
  const openSeats = seats.filter(({ boxedCount }) => !boxedCount);
  const treatIds = range(treatCount);

  const {
    placements,
    nextSupplyId,
    getZoneId,
    getPieceIds,
    getPieceProps,
    getZoneProps,
    undoPlacement,
  } = usePlacements({
    zones: openSeats,
    supplyIds: treatIds,
    onAdd: (_, count) => speakClips(getNumberWord(count).chineseAudio),
  });
  const counts = seats.map(({ id }) => getPieceIds(id).length);
  const isEmpty = placements.length === 0;

  const findSeat = treatId => seats.find(({ id }) => id === getZoneId(treatId));
  const getTreatFrame = treatId => {
    const seat = findSeat(treatId);
    if (!seat) {
      return layout.treatFrames[treatId];
    }
    const plateIds = getPieceIds(seat.id);
    return layOutPlate(seat.plateFrame, plateIds.length)[
      plateIds.indexOf(treatId)
    ];
  };

  const handPoints = getNextStepPoints({
    counts,
    solutions: question.answer.value,
    seats,
    treatFrame: layout.treatFrames[nextSupplyId],
  });
  // The guide shows the first deal and the tick, but does not count for the child.
  const isGuiding =
    feedback.isGuideVisible && (isEmpty || handPoints[0] === CONFIRM_CENTER);

  return (
    <>
      {seats.map(seat => (
        <CheeringImage
          key={seat.id}
          id={seat.illustration}
          cheeringId={seat.happyIllustration}
          frame={seat.guestFrame}
          isCheering={feedback.isCorrect}
        />
      ))}
      <StageImage
        id="party_table"
        frame={layout.tableFrame}
        resizeMode="stretch"
      />
      <StageImage
        id="mooncake_tin"
        frame={layout.tinFrame}
        resizeMode="stretch"
      />
      {seats.map(seat => (
        <PlaceSetting key={seat.id} seat={seat} />
      ))}
      {shownTotal > 0 && <TotalSign total={shownTotal} />}
      {openSeats.map(seat => (
        <StageZone key={seat.id} {...getZoneProps(seat)} />
      ))}
      {treatIds.map(id => (
        <DraggablePiece
          key={id}
          frame={getTreatFrame(id)}
          targetFrame={getTargetFrame(getTreatFrame(id), findSeat(id)?.frame)}
          {...getPieceProps({ ...treat, id })}
        >
          <Illustration
            id={treat.illustration}
            size={getZoneId(id) === undefined ? '76%' : '100%'}
          />
        </DraggablePiece>
      ))}
      <StageUndoButton
        center={UNDO_CENTER}
        isDisabled={isEmpty}
        onPress={undoPlacement}
      />
      <ConfirmButton
        center={CONFIRM_CENTER}
        size={64}
        feedback={feedback}
        isDisabled={isEmpty}
        onPress={() => onAnswer(counts)}
      />
      {(isGuiding || feedback.isHintVisible) && (
        <GuideHand points={handPoints} />
      )}
      {feedback.isCorrect && (
        <SparkleBurst center={getFrameCenter(layout.tableFrame)} radius={140} />
      )}
    </>
  );
}
