import { useState } from 'react';
import { EFFECTS } from '../../../content/sounds';
import { useAudio } from '../../../hooks/useAudio';
import { useDragAndDrop } from '../../stage/useDragAndDrop';

/**
 * Tracks which zone holds each piece, as `placements` of `{ pieceId, zoneId }`
 * in the order made. `onAdd(zoneId, pieceCount)` runs when a zone gains a piece.
 *
 * A tap on a zone with no piece selected adds the first unplaced id of
 * `supplyIds`, also when the tap lands on a piece in that zone. If `supplyIds`
 * is empty, a tap on a placed piece removes it.
 */
export function usePlacements({
  zones,
  supplyIds,
  initialPlacements = [],
  onAdd,
}) {
  const [placements, setPlacements] = useState(initialPlacements);
  const { playEffect } = useAudio();

  const getZoneId = id =>
    placements.find(({ pieceId }) => pieceId === id)?.zoneId;
  const getPieceIds = id =>
    placements
      .filter(({ zoneId }) => zoneId === id)
      .map(({ pieceId }) => pieceId);
  const nextSupplyId = supplyIds.find(id => !getZoneId(id));

  const placePiece = (pieceId, zoneId) => {
    if (zoneId === getZoneId(pieceId)) {
      return;
    }
    const others = placements.filter(other => other.pieceId !== pieceId);
    setPlacements(zoneId ? [...others, { pieceId, zoneId }] : others);
    if (zoneId) {
      onAdd(zoneId, getPieceIds(zoneId).length + 1);
    }
  };

  const dragAndDrop = useDragAndDrop({ zones, onPlace: placePiece });

  const getZoneProps = zone => {
    const zoneProps = dragAndDrop.getZoneProps(zone);
    const addNextPiece = () => {
      playEffect(EFFECTS.drop);
      placePiece(nextSupplyId, zone.id);
    };
    return dragAndDrop.selectedId === null && nextSupplyId !== undefined
      ? { ...zoneProps, onPress: addNextPiece }
      : zoneProps;
  };

  const getPieceProps = piece => {
    const pieceProps = dragAndDrop.getPieceProps(piece);
    const zone = zones.find(({ id }) => id === getZoneId(piece.id));
    if (!zone) {
      return pieceProps;
    }
    const isRemovable =
      supplyIds.length === 0 && dragAndDrop.selectedId === null;
    return {
      ...pieceProps,
      onPress: isRemovable
        ? () => placePiece(piece.id, null)
        : getZoneProps(zone).onPress,
    };
  };

  return {
    placements,
    nextSupplyId,
    getZoneId,
    getPieceIds,
    getPieceProps,
    getZoneProps,
    undoPlacement: () => setPlacements(placements.slice(0, -1)),
  };
}
