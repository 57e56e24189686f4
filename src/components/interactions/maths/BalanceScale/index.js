import { PAN_LABELS } from '../../../../content/courses/maths/balanceScale';
import { getNumberWord } from '../../../../content/vocabulary';
import {
  findLoadSubset,
  getTilt,
  sumWeights,
} from '../../../../domain/balance';
import { useAudio } from '../../../../hooks/useAudio';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { StageImage } from '../../../stage/StageImage';
import { StageUndoButton } from '../../../stage/StageUndoButton';
import { StageZone } from '../../../stage/StageZone';
import { getTargetFrame } from '../getTargetFrame';
import { usePlacements } from '../usePlacements';
import { Goods, LoadFace } from './LoadFaces';
import { Scale } from './Scale';
import { CRATE_FRAME, RIGHT, getPanZoneFrame, layOutPile } from './scaleLayout';

const UNDO_CENTER = { x: 44, y: 258 };
const CONFIRM_CENTER = { x: 276, y: 258 };
const SUPPLY_AREA = { x: 16, y: 300, width: 288, height: 68 };
const SUPPLY_SLOT_COUNT = 4;
const SUPPLY_FRAMES = layOutGrid({
  area: SUPPLY_AREA,
  count: SUPPLY_SLOT_COUNT,
  gap: 4,
  maximumWidth: 66,
});

function getPileSize({ oranges }, count) {
  if (oranges.length > 0) {
    return oranges.length > 6 ? 34 : 44;
  }
  return count > 2 ? 46 : 66;
}

/** Load the right pan until it balances the goods, then confirm. The response lists the weights. */
export function BalanceScale({ question, feedback, onAnswer }) {
  const { scene, choices, answer } = question;
  const { goods, oranges, startCount } = scene;
  const { speakClips } = useAudio();
  const loads = [...oranges, ...choices];
  const pan = {
    id: 'pan',
    label: PAN_LABELS.right,
    frame: getPanZoneFrame(RIGHT),
  };

  const { getZoneId, getPieceIds, getPieceProps, getZoneProps, undoPlacement } =
    usePlacements({
      zones: [pan],
      supplyIds: oranges.map(({ id }) => id),
      initialPlacements: oranges
        .slice(0, startCount)
        .map(({ id }) => ({ pieceId: id, zoneId: pan.id })),
      onAdd: (_, count) =>
        oranges.length > 0 && speakClips(getNumberWord(count).chineseAudio),
    });
  const placedLoads = getPieceIds(pan.id).map(id =>
    loads.find(load => load.id === id),
  );
  const spareLoads = loads.filter(({ id }) => !getZoneId(id));
  const placedWeight = sumWeights(placedLoads);
  const tilt = getTilt(answer.value, placedWeight);
  const pileFrames = layOutPile({
    side: RIGHT,
    tilt,
    count: placedLoads.length,
    size: getPileSize(scene, placedLoads.length),
  });

  // Oranges that share a slot of the crate lie on top of each other.
  const getLoadFrame = load =>
    pileFrames[placedLoads.indexOf(load)] ??
    SUPPLY_FRAMES[loads.indexOf(load) % SUPPLY_SLOT_COUNT];

  const getHandPoints = () => {
    const missingLoads = findLoadSubset(
      spareLoads,
      answer.value - placedWeight,
    );
    if (!missingLoads) {
      return [UNDO_CENTER];
    }
    return missingLoads.length > 0
      ? [getLoadFrame(missingLoads[0]), pan.frame].map(getFrameCenter)
      : [CONFIRM_CENTER];
  };
  const isGuiding =
    feedback.isGuideVisible &&
    (placedLoads.length === startCount || tilt === 0);

  return (
    <>
      <Scale tilt={tilt} isCorrect={feedback.isCorrect}>
        <Goods goods={goods} isCorrect={feedback.isCorrect} />
      </Scale>
      <StageImage id="market_crate" frame={CRATE_FRAME} />
      <StageZone {...getZoneProps(pan)} />
      {loads.map(load => (
        <DraggablePiece
          key={load.id}
          frame={getLoadFrame(load)}
          targetFrame={getTargetFrame(getLoadFrame(load))}
          {...getPieceProps(load)}
        >
          <LoadFace load={load} size={getLoadFrame(load).width} />
        </DraggablePiece>
      ))}
      <StageUndoButton
        center={UNDO_CENTER}
        isDisabled={placedLoads.length === 0}
        onPress={undoPlacement}
      />
      <ConfirmButton
        center={CONFIRM_CENTER}
        feedback={feedback}
        isDisabled={placedLoads.length === 0}
        onPress={() => onAnswer(placedLoads.map(({ weight }) => weight))}
      />
      {(isGuiding || feedback.isHintVisible) && (
        <GuideHand points={getHandPoints()} />
      )}
    </>
  );
}
