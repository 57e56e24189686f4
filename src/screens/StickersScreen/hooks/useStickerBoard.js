import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { EFFECTS } from '../../../content/sounds';
import { STICKER_SPEECH, getSticker } from '../../../content/stickers';
import { isSceneFull } from '../../../domain/stickers';
import { useAudio } from '../../../hooks/useAudio';
import { selectActiveProfileId } from '../../../state/selectors/profileSelectors';
import {
  placeSticker,
  removeSticker,
  selectAlbum,
} from '../../../state/stickersSlice';
import { clampToScene, isOverSheet } from '../layout';

/**
 * Moves stickers between the scene `sceneId` and its sheet, by drag or by tap
 * then tap. A piece is `{ stickerId }`, plus the placement's `id` once it is on
 * the scene. `namedStickerId` is the sticker that was spoken last.
 */
export function useStickerBoard(sceneId) {
  const dispatch = useDispatch();
  const profileId = useSelector(selectActiveProfileId);
  const album = useSelector(selectAlbum);
  const { playEffect, speakClips } = useAudio();
  const [selectedPiece, setSelectedPiece] = useState(null);
  const [namedStickerId, setNamedStickerId] = useState(null);

  const isSelected = ({ id, stickerId }) =>
    selectedPiece?.stickerId === stickerId && selectedPiece.id === id;

  const speakName = stickerId => {
    setNamedStickerId(stickerId);
    speakClips(getSticker(stickerId).audio);
  };

  const returnPiece = ({ id }) => {
    setSelectedPiece(null);
    if (id) {
      playEffect(EFFECTS.whoosh);
      dispatch(removeSticker({ profileId, id }));
    }
  };

  const placePiece = ({ id, stickerId }, point) => {
    setSelectedPiece(null);
    if (!id && isSceneFull(album, sceneId)) {
      speakClips(STICKER_SPEECH.sceneFull);
      return;
    }
    const center = clampToScene(point);
    playEffect(EFFECTS.pop);
    speakName(stickerId);
    dispatch(placeSticker({ profileId, id, stickerId, sceneId, ...center }));
  };

  const pressPiece = piece => {
    setSelectedPiece(isSelected(piece) ? null : piece);
    speakName(piece.stickerId);
  };

  /** While a placed sticker is selected, a tap anywhere on the sheet takes it back. */
  const pressSlot = (stickerId, { earnedCount, spareCount }) => {
    if (selectedPiece?.id) {
      returnPiece(selectedPiece);
    } else if (spareCount > 0) {
      pressPiece({ stickerId });
    } else if (earnedCount > 0) {
      speakName(stickerId);
    } else {
      speakClips(STICKER_SPEECH.howToEarn);
    }
  };

  return {
    namedStickerId,
    isSelected,
    isPlacementSelected: Boolean(selectedPiece?.id),
    pressPiece,
    pressSlot,
    pressScene: point => selectedPiece && placePiece(selectedPiece, point),
    dropPiece: (piece, point) =>
      isOverSheet(point) ? returnPiece(piece) : placePiece(piece, point),
  };
}
