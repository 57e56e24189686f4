import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../../../config/theme';
import { useAudio } from '../../../../hooks/useAudio';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { Illustration } from '../../../shared/Illustration';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { useDragAndDrop } from '../../../stage/useDragAndDrop';
import { CueCard } from './CueCard';
import { Mirror } from './Mirror';

const TABLE_FRAME = { x: 0, y: 212, width: 320, height: 168 };
const TRAY_AREA = { x: 14, y: 226, width: 292, height: 140 };

const LAYOUTS_BY_FACE_COUNT = {
  1: {
    mirrorFrames: [{ x: 122, y: 4, width: 194, height: 194 }],
    cueFrame: { x: 6, y: 6, width: 110, height: 116 },
    confirmCenter: { x: 61, y: 168 },
  },
  2: {
    mirrorFrames: [0, 194].map(x => ({ x, y: 74, width: 126, height: 126 })),
    cueFrame: { x: 118, y: 0, width: 84, height: 88 },
    confirmCenter: { x: 160, y: 166 },
  },
};

/** Gives each choice a frame: eyes in the upper row, mouths in the lower. */
function layOutPieces(choices) {
  const rowCount = Object.keys(groupBy(choices, 'part')).length;
  const frames = layOutGrid({
    area: TRAY_AREA,
    count: choices.length,
    columnCount: choices.length / rowCount,
    gap: 6,
    maximumWidth: 124,
  });
  return sortBy(choices, 'part').map((choice, index) => ({
    ...choice,
    frame: frames[index],
  }));
}

/** Give each face eyes and a mouth, then confirm. The response maps face ids to `{ eyes, mouth }` feelings. */
export function BuildFace({ question, feedback, onAnswer }) {
  const { scene, answer } = question;
  const { speakClips } = useAudio();
  const [partsByFace, setPartsByFace] = useState(() =>
    Object.fromEntries(
      scene.faces.map(({ id, givenParts }) => [id, givenParts]),
    ),
  );
  const { mirrorFrames, cueFrame, confirmCenter } =
    LAYOUTS_BY_FACE_COUNT[scene.faces.length];
  const faces = scene.faces.map((face, index) => ({
    ...face,
    frame: mirrorFrames[index],
  }));
  const pieces = layOutPieces(question.choices);

  const attachPiece = (pieceId, faceId) => {
    const { part, feeling } = pieces.find(({ id }) => id === pieceId);
    if (faceId) {
      setPartsByFace(current => ({
        ...current,
        [faceId]: { ...current[faceId], [part]: feeling },
      }));
    }
  };
  const { getPieceProps, getZoneProps } = useDragAndDrop({
    zones: faces,
    onPlace: attachPiece,
  });

  const confirmFaces = () => {
    onAnswer(partsByFace);
    setPartsByFace(
      mapValues(partsByFace, (parts, faceId) =>
        pickBy(
          parts,
          (feeling, part) => feeling === answer.value[faceId][part],
        ),
      ),
    );
  };

  const [nextMove] = faces.flatMap(face =>
    pieces
      .filter(
        ({ part, feeling }) =>
          !partsByFace[face.id][part] &&
          feeling === answer.value[face.id][part],
      )
      .map(piece => [piece.frame, face.frame].map(getFrameCenter)),
  );
  const isUntouched = faces.every(
    ({ id, givenParts }) => partsByFace[id] === givenParts,
  );
  const isGuiding = feedback.isGuideVisible && (isUntouched || !nextMove);

  return (
    <>
      <StageImage id="studio_table" frame={TABLE_FRAME} />
      {faces.map(face => (
        <Mirror
          key={face.id}
          face={face}
          parts={partsByFace[face.id]}
          isCorrect={feedback.isCorrect}
          {...getZoneProps(face)}
        />
      ))}
      <CueCard
        question={question}
        frame={cueFrame}
        onPress={() => speakClips(question.promptAudio)}
      />
      {pieces.map(piece => (
        <DraggablePiece
          key={piece.id}
          frame={piece.frame}
          {...getPieceProps(piece)}
        >
          <View style={styles.piece}>
            <Illustration id={piece.illustration} size="94%" />
          </View>
        </DraggablePiece>
      ))}
      <ConfirmButton
        center={confirmCenter}
        size={64}
        feedback={feedback}
        isDisabled={Boolean(nextMove)}
        onPress={confirmFaces}
      />
      {(isGuiding || feedback.isHintVisible) && (
        <GuideHand points={nextMove ?? [confirmCenter]} />
      )}
      {feedback.isCorrect &&
        faces.map(({ id, frame }) => (
          <SparkleBurst key={id} center={getFrameCenter(frame)} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  piece: {
    width: '96%',
    height: '94%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: PALETTE.brown200,
    backgroundColor: PALETTE.peach200,
  },
});
