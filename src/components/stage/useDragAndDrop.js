import minBy from 'lodash/minBy';
import { useState } from 'react';
import { EFFECTS } from '../../content/sounds';
import { useAudio } from '../../hooks/useAudio';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { getDistanceToFrame } from '../../utils/frames';

const SNAP_DISTANCE = 24;

function findZoneAt(point, zones) {
  const getDistance = zone => getDistanceToFrame(point, zone.frame);
  const nearestZone = minBy(zones, getDistance);
  return getDistance(nearestZone) <= SNAP_DISTANCE ? nearestZone : null;
}

/**
 * Moves pieces to zones by dragging, or by tapping a piece and then a zone.
 * Pieces and `zones` have an `id`, a `label` and optionally an `audio` clip;
 * a zone also has a `frame`. `onPlace(pieceId, zoneId)` gets a null `zoneId`
 * for a drop outside every zone. Spread `getPieceProps(piece)` on a
 * DraggablePiece and `getZoneProps(zone)` on a StageZone or StageButton.
 */
export function useDragAndDrop({ zones, onPlace }) {
  const [selectedId, setSelectedId] = useState(null);
  const { playEffect, speakClips } = useAudio();
  const { getText } = useLocalizedText();

  const placePiece = (pieceId, zone) => {
    setSelectedId(null);
    if (zone) {
      playEffect(EFFECTS.drop);
    }
    onPlace(pieceId, zone?.id ?? null);
  };

  const announcePart = ({ audio }) =>
    audio ? speakClips(audio) : playEffect(EFFECTS.tap);

  const getPieceProps = piece => ({
    testID: `piece-${piece.id}`,
    label: getText(piece.label),
    isSelected: piece.id === selectedId,
    onPress: () => {
      setSelectedId(piece.id);
      announcePart(piece);
    },
    onDrop: point => placePiece(piece.id, findZoneAt(point, zones)),
  });

  const getZoneProps = zone => ({
    testID: `zone-${zone.id}`,
    label: getText(zone.label),
    frame: zone.frame,
    onPress: () =>
      selectedId === null ? announcePart(zone) : placePiece(selectedId, zone),
  });

  return { selectedId, getPieceProps, getZoneProps };
}
