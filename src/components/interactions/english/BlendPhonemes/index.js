import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getWord } from '../../../../content/vocabulary';
import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';
import { CheeringImage } from '../../../stage/CheeringImage';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageZone } from '../../../stage/StageZone';
import { StageView } from '../../../stage/StageView';
import { useDragAndDrop } from '../../../stage/useDragAndDrop';
import { WordButton } from '../WordButton';
import { PictureBiscuit } from './PictureBiscuit';
import { SoundSlide } from './SoundSlide';

const DETAILS_FRAME = { x: 250, y: 4, width: 64, height: 66 };
const DINO_ZONE = {
  id: 'dino',
  label: { zhHant: '小恐龍', en: 'Dino' },
  frame: { x: 218, y: 176, width: 102, height: 110 },
};
const MOUTH = { x: 246, y: 222 };
const TRAY_AREA = { x: 2, y: 286, width: 316, height: 92 };

/** Slide over the sounds, then feed Dino a picture. The response is the picture's word id. */
export function BlendPhonemes({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { isCorrect, isGuideVisible, isHintVisible } = feedback;
  const [hasSlid, setHasSlid] = useState(false);
  const word = getWord(scene.wordId);
  const trayFrames = layOutGrid({
    area: TRAY_AREA,
    count: choices.length,
    gap: 4,
    maximumWidth: Math.min(TRAY_AREA.height, TRAY_AREA.width / choices.length),
  });
  const answerIndex = choices.findIndex(({ id }) => id === answer.value);
  const { getPieceProps, getZoneProps } = useDragAndDrop({
    zones: [DINO_ZONE],
    onPlace: (wordId, zoneId) => zoneId && onAnswer(wordId),
  });

  return (
    <>
      <SoundSlide
        graphemes={scene.graphemes}
        finalAudio={scene.isWordSpoken && word.englishAudio}
        isGuideVisible={isGuideVisible && !hasSlid}
        onEnd={() => setHasSlid(true)}
      />
      <WordButton word={word} frame={DETAILS_FRAME} />
      <StageView frame={DINO_ZONE.frame} style={styles.mirrored}>
        <CheeringImage
          id="dino_talk"
          cheeringId="dino_cheer"
          frame={{ ...DINO_ZONE.frame, x: 0, y: 0 }}
          isCheering={isCorrect}
        />
      </StageView>
      <StageZone {...getZoneProps(DINO_ZONE)} />
      {choices.map((choice, index) => {
        const isEaten = isCorrect && index === answerIndex;
        const frame = trayFrames[index];
        return (
          <DraggablePiece
            key={choice.id}
            frame={
              isEaten
                ? createCenteredFrame(MOUTH, frame.width, frame.height)
                : frame
            }
            {...getPieceProps(choice)}
          >
            <PictureBiscuit
              illustration={choice.illustration}
              isEaten={isEaten}
            />
          </DraggablePiece>
        );
      })}
      {(isHintVisible || (isGuideVisible && hasSlid)) && (
        <GuideHand points={[getFrameCenter(trayFrames[answerIndex]), MOUTH]} />
      )}
      {isCorrect && <SparkleBurst center={MOUTH} radius={80} />}
    </>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
