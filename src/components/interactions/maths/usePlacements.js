import { useState } from 'react';
import { EFFECTS } from '../../../content/sounds';
import { useAudio } from '../../../hooks/useAudio';
import { useDragAndDrop } from '../../stage/useDragAndDrop';

/**
 * Tracks which zone holds each piece, as `placements` of `{ pieceId, zoneId }`
 * in the order made. `onAdd(zoneId, pieceCount)` runs when a zone gains a piece.
 *
 * A tap on a zone with no piece selected adds the first unplaced id of
 * `supplyIds`, if any. A placed piece may be too small to tap accurately, so a
 * tap on it counts as a tap on its zone.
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
    return zone
      ? { ...pieceProps, onPress: getZoneProps(zone).onPress }
      : pieceProps;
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
