import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useDragAndDrop } from '../../stage/useDragAndDrop';

/**
 * Tracks which piece lies in which of `zones`. `submitArrangement` passes that
 * map to `onSubmit` and returns to the tray each piece that fails
 * `isInRightZone(pieceId, zoneId)`. With a `requiredCount` of 1, a drop submits
 * by itself. A piece replaces the one in its zone unless `areZonesShared`.
 */
export function useArrangement({
  zones,
  requiredCount,
  areZonesShared = false,
  isInRightZone,
  onSubmit,
}) {
  const [zoneIdsByPiece, setZoneIdsByPiece] = useState({});

  const submitPlacements = arrangement => {
    onSubmit(arrangement);
    setZoneIdsByPiece(
      pickBy(arrangement, (zoneId, pieceId) => isInRightZone(pieceId, zoneId)),
    );
  };

  const placePiece = (pieceId, zoneId) => {
    const remaining = pickBy(
      zoneIdsByPiece,
      id => areZonesShared || id !== zoneId,
    );
    const arrangement = pickBy({ ...remaining, [pieceId]: zoneId });
    if (zoneId && requiredCount === 1) {
      submitPlacements(arrangement);
    } else {
      setZoneIdsByPiece(arrangement);
    }
  };

  const dragAndDrop = useDragAndDrop({ zones, onPlace: placePiece });
  const findZoneOfPiece = pieceId =>
    zones.find(({ id }) => id === zoneIdsByPiece[pieceId]);

  // A placed piece covers its zone, so a tap on it receives the selected piece, or else takes it back.
  const getPieceProps = piece => {
    const props = dragAndDrop.getPieceProps(piece);
    const zone = findZoneOfPiece(piece.id);
    if (!zone) {
      return props;
    }
    const onPress =
      dragAndDrop.selectedId === null
        ? () => placePiece(piece.id, null)
        : dragAndDrop.getZoneProps(zone).onPress;
    return { ...props, onPress };
  };

  const placedCount = Object.keys(zoneIdsByPiece).length;
  return {
    zoneIdsByPiece,
    isEmpty: placedCount === 0,
    isFull: placedCount >= requiredCount,
    findZoneOfPiece,
    getPieceProps,
    getZoneProps: dragAndDrop.getZoneProps,
    submitArrangement: () => submitPlacements(zoneIdsByPiece),
  };
}
