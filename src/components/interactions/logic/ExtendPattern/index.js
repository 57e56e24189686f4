import minBy from 'lodash/minBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, PALETTE, RADII, SOFT_SHADOW } from '../../../../config/theme';
import { NOTE_INTERVAL_MS } from '../../../../content/courses/logic/extendPattern';
import { useAudio } from '../../../../hooks/useAudio';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import {
  getDistanceToFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';
import { Illustration } from '../../../shared/Illustration';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { StageImage } from '../../../stage/StageImage';
import { StageUndoButton } from '../../../stage/StageUndoButton';
import { StageView } from '../../../stage/StageView';
import { useStepSequence } from '../useStepSequence';
import { LanternHook } from './LanternHook';
import { ARCHWAY_FRAME, layOutLanterns } from './lanternLayout';

const CHOICE_AREA = { x: 8, y: 234, width: 304, height: 72 };
const UNDO_CENTER = { x: 110, y: 343 };
const CONFIRM_CENTER = { x: 206, y: 343 };

/**
 * Drag a lantern to a gap, or tap it to fill the next gap; then confirm. The
 * response lists the lantern ids in the gaps, in reading order.
 */
export function ExtendPattern({ question, feedback, onAnswer }) {
  const { scene, choices, answer } = question;
  const { playEffect, speakClips } = useAudio();
  const { getText } = useLocalizedText();
  // `{ gapIndex, lanternId }` in the order hung.
  const [hangings, setHangings] = useState([]);

  const { stringYs, hooks } = layOutLanterns(scene.rows);
  const gaps = hooks.filter(({ lanternId }) => lanternId === null);
  const hungIds = gaps.map(
    (_, index) =>
      hangings.find(({ gapIndex }) => gapIndex === index)?.lanternId,
  );
  const nextGapIndex = hungIds.indexOf(undefined);
  const isFull = nextGapIndex === -1;
  const choiceFrames = layOutGrid({
    area: CHOICE_AREA,
    count: choices.length,
    maximumWidth: 84,
  });
  const lanterns = hooks.map(hook =>
    choices.find(
      ({ id }) => id === (hook.lanternId ?? hungIds[gaps.indexOf(hook)]),
    ),
  );

  const soundingIndex = useStepSequence({
    isRunning: feedback.isCorrect,
    stepCount: hooks.length + 1,
    intervalMs: NOTE_INTERVAL_MS,
    onStep: index => index < hooks.length && playEffect(lanterns[index].note),
  });

  const hangLantern = (lantern, gapIndex) => {
    playEffect(lantern.note);
    speakClips(lantern.audio);
    setHangings([
      ...hangings.filter(hanging => hanging.gapIndex !== gapIndex),
      { gapIndex, lanternId: lantern.id },
    ]);
  };

  const handleDrop = (lantern, point) => {
    if (getDistanceToFrame(point, ARCHWAY_FRAME) === 0) {
      const gap = minBy(gaps, ({ frame }) => getDistanceToFrame(point, frame));
      hangLantern(lantern, gaps.indexOf(gap));
    }
  };

  const confirmPattern = () => {
    onAnswer(hungIds);
    setHangings(
      hangings.filter(
        ({ gapIndex, lanternId }) => lanternId === answer.value[gapIndex],
      ),
    );
  };

  const getHandPoints = () => {
    const gapIndex = hungIds.findIndex(
      (id, index) => id !== answer.value[index],
    );
    if (gapIndex === -1 || (isFull && !feedback.isHintVisible)) {
      return [CONFIRM_CENTER];
    }
    const choiceIndex = choices.findIndex(
      ({ id }) => id === answer.value[gapIndex],
    );
    return [choiceFrames[choiceIndex], gaps[gapIndex].frame].map(
      getFrameCenter,
    );
  };
  const isGuiding =
    feedback.isGuideVisible && (hangings.length === 0 || isFull);

  return (
    <>
      <StageImage id="lantern_archway" frame={ARCHWAY_FRAME} />
      {stringYs.map(y => (
        <StageView
          key={y}
          frame={{ x: 9, y: y - 1, width: 302, height: 2 }}
          style={styles.string}
        />
      ))}
      {hooks.map((hook, index) => (
        <LanternHook
          key={index}
          frame={hook.frame}
          lantern={lanterns[index]}
          isNext={hook === gaps[nextGapIndex]}
          isLit={index <= soundingIndex}
          isSounding={index === soundingIndex}
        />
      ))}
      {choices.map((lantern, index) => (
        <DraggablePiece
          key={lantern.id}
          testID={`piece-${lantern.id}`}
          label={getText(lantern.label)}
          frame={choiceFrames[index]}
          onPress={() =>
            hangLantern(
              lantern,
              isFull ? hangings.at(-1).gapIndex : nextGapIndex,
            )
          }
          onDrop={point => handleDrop(lantern, point)}
        >
          <View style={styles.card}>
            <Illustration id={lantern.illustration} size="96%" />
          </View>
        </DraggablePiece>
      ))}
      <StageUndoButton
        center={UNDO_CENTER}
        isDisabled={hangings.length === 0}
        onPress={() => setHangings(hangings.slice(0, -1))}
      />
      <ConfirmButton
        center={CONFIRM_CENTER}
        size={64}
        feedback={feedback}
        isDisabled={!isFull}
        onPress={confirmPattern}
      />
      {(isGuiding || feedback.isHintVisible) && (
        <GuideHand points={getHandPoints()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  string: { backgroundColor: PALETTE.yellow500 },
  card: {
    ...SOFT_SHADOW,
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.surface,
  },
});
