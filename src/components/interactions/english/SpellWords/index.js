import invert from 'lodash/invert';
import { getWord } from '../../../../content/vocabulary';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageButton } from '../../../stage/StageButton';
import { StageView } from '../../../stage/StageView';
import { LetterFace } from '../LetterFace';
import { useArrangement } from '../useArrangement';
import { WordButton } from '../WordButton';
import { WordPicture } from '../WordPicture';
import { BridgeScene } from './BridgeScene';

const PICTURE_FRAME = { x: 102, y: 2, width: 116, height: 106 };
const DETAILS_FRAME = { x: 20, y: 22, width: 64, height: 66 };
const CONFIRM_CENTER = { x: 268, y: 55 };
const BRIDGE_AREA = { x: 46, y: 166, width: 228, height: 66 };
const TRAY_AREA = { x: 12, y: 262, width: 296, height: 116 };
const TRAY_ROW_LENGTH = 4;
const LETTER_SIZE = 36;

function layOutTray(count) {
  return layOutGrid({
    area: TRAY_AREA,
    count,
    columnCount: Math.ceil(count / Math.ceil(count / TRAY_ROW_LENGTH)),
    gap: 6,
    maximumWidth: 68,
  });
}

/** Lay letter tiles in the gaps of the bridge. The response lists the gaps' letters from left to right. */
export function SpellWords({ question, feedback, onAnswer }) {
  const { choices, scene } = question;
  const { isCorrect, isGuideVisible, isHintVisible } = feedback;
  const word = getWord(scene.wordId);
  const letters = [...word.english];
  const plankFrames = layOutGrid({
    area: BRIDGE_AREA,
    count: letters.length,
    gap: 2,
  });
  const trayFrames = layOutTray(choices.length);
  const zones = scene.gapIndexes.map(index => ({
    id: `gap-${index}`,
    label: { zhHant: `第 ${index + 1} 個字母`, en: `Letter ${index + 1}` },
    frame: plankFrames[index],
    letter: letters[index],
  }));
  const getLetter = tileId => choices.find(({ id }) => id === tileId)?.english;

  const arrangement = useArrangement({
    zones,
    requiredCount: zones.length,
    isInRightZone: (tileId, zoneId) =>
      zones.find(({ id }) => id === zoneId).letter === getLetter(tileId),
    onSubmit: zoneIdsByTile =>
      onAnswer(zones.map(({ id }) => getLetter(invert(zoneIdsByTile)[id]))),
  });
  const { zoneIdsByPiece, isEmpty, isFull, findZoneOfPiece } = arrangement;

  const getHandPoints = () => {
    if (isFull) {
      return [CONFIRM_CENTER];
    }
    const tileIdsByZone = invert(zoneIdsByPiece);
    const zone = zones.find(
      ({ id, letter }) => getLetter(tileIdsByZone[id]) !== letter,
    );
    const tileIndex = choices.findIndex(
      ({ id, english }) =>
        english === zone.letter && findZoneOfPiece(id)?.letter !== english,
    );
    const tileFrame =
      findZoneOfPiece(choices[tileIndex].id)?.frame ?? trayFrames[tileIndex];
    return [tileFrame, zone.frame].map(getFrameCenter);
  };

  return (
    <>
      <BridgeScene plankCount={letters.length} isCrossing={isCorrect} />
      <WordPicture word={word} frame={PICTURE_FRAME} isCorrect={isCorrect} />
      <WordButton word={word} frame={DETAILS_FRAME} />
      {letters.map(
        (letter, index) =>
          !scene.gapIndexes.includes(index) && (
            <StageView key={index} frame={plankFrames[index]}>
              <LetterFace
                letter={letter}
                size={LETTER_SIZE}
                variant={isCorrect ? 'correct' : 'fixed'}
              />
            </StageView>
          ),
      )}
      {zones.map(zone => (
        <StageButton key={zone.id} {...arrangement.getZoneProps(zone)}>
          <LetterFace
            letter={scene.hasModel || isHintVisible ? zone.letter : ''}
            size={LETTER_SIZE}
            variant="empty"
          />
        </StageButton>
      ))}
      {choices.map((tile, index) => {
        const zone = findZoneOfPiece(tile.id);
        return (
          <DraggablePiece
            key={tile.id}
            frame={zone?.frame ?? trayFrames[index]}
            {...arrangement.getPieceProps(tile)}
          >
            <LetterFace
              letter={tile.english}
              size={LETTER_SIZE}
              variant={zone && isCorrect ? 'correct' : 'movable'}
            />
          </DraggablePiece>
        );
      })}
      {(zones.length > 1 || (isFull && !isCorrect)) && (
        <ConfirmButton
          center={CONFIRM_CENTER}
          feedback={feedback}
          isDisabled={!isFull}
          onPress={arrangement.submitArrangement}
        />
      )}
      {(isHintVisible || (isGuideVisible && (isEmpty || isFull))) && (
        <GuideHand points={getHandPoints()} />
      )}
      {isCorrect && <SparkleBurst center={getFrameCenter(BRIDGE_AREA)} />}
    </>
  );
}
