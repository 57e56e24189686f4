import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, PALETTE, SOFT_SHADOW } from '../../config/theme';
import { createJigsawLabels } from '../../content/playZone/jigsawLabels';
import { NOTES } from '../../content/sounds';
import { cutPieces, getTrayIds } from '../../domain/jigsaw';
import { useAudio } from '../../hooks/useAudio';
import { useServices } from '../../hooks/useServices';
import { getFrameCenter } from '../../utils/frames';
import { shuffleItems } from '../../utils/random';
import { GuideHand } from '../stage/GuideHand';
import { useFadeStyle } from '../stage/motion';
import { SparkleBurst } from '../stage/SparkleBurst';
import { StageImage } from '../stage/StageImage';
import { StageView } from '../stage/StageView';
import { StageZone } from '../stage/StageZone';
import { useDragAndDrop } from '../stage/useDragAndDrop';
import { JigsawBoard } from './JigsawBoard';
import { BOARD, TRAY, TRAY_SLOTS } from './jigsawLayout';
import { JigsawPiece } from './JigsawPiece';

const MISS_COUNT_FOR_HINT = 2;
const COMPLETION_FADE_MS = 700;

function createPuzzle(pieceCount, random) {
  const pieces = cutPieces(BOARD, pieceCount, random);
  const ids = pieces.map(({ id }) => id);
  return { pieces, dealtIds: shuffleItems(ids, random) };
}

/**
 * A jigsaw of the square picture `illustration`, which fills a Stage.
 * `pieceCount` is 4, 6, 12 or 20; the tray offers four pieces at a time.
 * `isGuideVisible` demonstrates the first move. `onComplete` is called once,
 * with the last piece. Change `key` to start again.
 */
export function Jigsaw({
  illustration,
  pieceCount,
  isGuideVisible,
  onComplete,
}) {
  const { random } = useServices();
  const { playEffect } = useAudio();
  const [{ pieces, dealtIds }] = useState(() =>
    createPuzzle(pieceCount, random),
  );
  const [placedIds, setPlacedIds] = useState([]);
  const [missedIds, setMissedIds] = useState([]);
  const trayIds = getTrayIds(dealtIds, placedIds, TRAY_SLOTS.length);
  const isComplete = placedIds.length === pieceCount;
  const pictureStyle = useFadeStyle(isComplete ? 1 : 0, COMPLETION_FADE_MS);
  const trayStyle = useFadeStyle(isComplete ? 0 : 1, COMPLETION_FADE_MS);

  const spaces = pieces
    .filter(({ id }) => !placedIds.includes(id))
    .map(({ id, frame }) => ({
      id,
      frame,
      label: createJigsawLabels(id + 1).space,
    }));

  const placePiece = (pieceId, spaceId) => {
    if (spaceId !== pieceId) {
      setMissedIds([...missedIds, pieceId]);
      return;
    }
    playEffect(NOTES[placedIds.length % NOTES.length]);
    setPlacedIds([...placedIds, pieceId]);
    setMissedIds([]);
    if (spaces.length === 1) {
      onComplete();
    }
  };

  const { selectedId, getPieceProps, getZoneProps } = useDragAndDrop({
    zones: spaces,
    onPlace: placePiece,
  });

  const getSlot = id => TRAY_SLOTS[trayIds.indexOf(id)];
  const hasHand =
    missedIds.length >= MISS_COUNT_FOR_HINT ||
    (isGuideVisible && placedIds.length === 0);
  const guidedId = missedIds[missedIds.length - 1] ?? trayIds[0];

  return (
    <>
      <JigsawBoard illustration={illustration} pieces={pieces} />
      <StageView frame={TRAY} style={[styles.tray, trayStyle]} />
      {selectedId !== null && (
        <StageView frame={getSlot(selectedId)} style={styles.selection} />
      )}
      {spaces.map(space => (
        <StageZone key={space.id} {...getZoneProps(space)} />
      ))}
      {pieces
        .filter(({ id }) => placedIds.includes(id) || trayIds.includes(id))
        .map(piece => (
          <JigsawPiece
            key={piece.id}
            piece={piece}
            illustration={illustration}
            slot={getSlot(piece.id)}
            {...getPieceProps({
              id: piece.id,
              label: createJigsawLabels(piece.id + 1).piece,
            })}
          />
        ))}
      <StageImage
        id={illustration}
        frame={BOARD}
        style={[styles.picture, pictureStyle]}
      />
      {isComplete && (
        <SparkleBurst center={getFrameCenter(BOARD)} radius={150} />
      )}
      {hasHand && (
        <GuideHand
          points={[getSlot(guidedId), pieces[guidedId].frame].map(
            getFrameCenter,
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tray: { ...SOFT_SHADOW, borderRadius: 22, backgroundColor: COLORS.surface },
  selection: {
    borderRadius: 22,
    borderWidth: 3,
    borderColor: COLORS.colorAccentDark,
    backgroundColor: PALETTE.yellow200,
  },
  picture: { zIndex: 3 },
});
