import pickBy from 'lodash/pickBy';
import { Fragment, useState } from 'react';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageButton } from '../../../stage/StageButton';
import { useDragAndDrop } from '../../../stage/useDragAndDrop';
import { ConnectorDot } from './Connector';
import { MagicProps } from './MagicProps';
import { PairCard } from './PairCard';
import { SourceCard } from './SourceCard';

const SOURCE_AREA = { x: 20, y: 8, width: 104, height: 280 };
const TARGET_AREA = { ...SOURCE_AREA, x: 196 };
const CONFIRM_CENTER = { x: 160, y: 343 };

function layOutColumn(items, area) {
  const frames = layOutGrid({
    area,
    count: items.length,
    columnCount: 1,
    gap: 5,
    maximumHeight: 120,
  });
  return items.map((item, index) => ({ ...item, frame: frames[index] }));
}

function getLeftAnchor({ frame }) {
  return { x: frame.x, y: frame.y + frame.height / 2 };
}

/**
 * Join each of two to four `choices` to its own target, then confirm. The
 * response maps choice ids to target ids, for an `equals` answer.
 *
 * `scene.targets` is the right-hand column, top first. A target has the fields
 * of a choice, and optionally `morphFaces`: faces (see ChoiceFace) that it
 * turns into, in order, after the right answer.
 * `scene.hasMagicProps` optionally draws the spell book, hat and wand.
 */
export function ConnectPairs({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const [targetIdsByChoice, setTargetIdsByChoice] = useState({});
  const sources = layOutColumn(choices, SOURCE_AREA);
  const targets = layOutColumn(scene.targets, TARGET_AREA);
  const findTarget = targetId => targets.find(({ id }) => id === targetId);

  const { getPieceProps, getZoneProps } = useDragAndDrop({
    zones: targets,
    // A target takes one line, so a new line replaces the one that it had.
    onPlace: (choiceId, targetId) =>
      setTargetIdsByChoice(current =>
        pickBy({
          ...pickBy(current, id => id !== targetId),
          [choiceId]: targetId,
        }),
      ),
  });

  const confirmPairs = () => {
    onAnswer(targetIdsByChoice);
    setTargetIdsByChoice(
      pickBy(
        targetIdsByChoice,
        (targetId, id) => targetId === answer.value[id],
      ),
    );
  };

  const unjoinedSource = sources.find(({ id }) => !targetIdsByChoice[id]);
  const isGuiding =
    feedback.isGuideVisible &&
    (!unjoinedSource || Object.keys(targetIdsByChoice).length === 0);
  const handPoints = unjoinedSource
    ? [unjoinedSource, findTarget(answer.value[unjoinedSource.id])].map(
        ({ frame }) => getFrameCenter(frame),
      )
    : [CONFIRM_CENTER];

  return (
    <>
      {scene.hasMagicProps && <MagicProps isCorrect={feedback.isCorrect} />}
      {targets.map(target => (
        <Fragment key={target.id}>
          <StageButton {...getZoneProps(target)}>
            <PairCard
              testID={`target-card-${target.id}`}
              item={target}
              frame={{ ...target.frame, x: 0, y: 0 }}
              isMorphed={feedback.isCorrect}
            />
          </StageButton>
          <ConnectorDot center={getLeftAnchor(target)} />
        </Fragment>
      ))}
      {sources.map(source => {
        const target = findTarget(targetIdsByChoice[source.id]);
        return (
          <SourceCard
            key={source.id}
            choice={source}
            frame={source.frame}
            lineEnd={target && getLeftAnchor(target)}
            {...getPieceProps(source)}
          />
        );
      })}
      <ConfirmButton
        center={CONFIRM_CENTER}
        size={66}
        feedback={feedback}
        isDisabled={Boolean(unjoinedSource)}
        onPress={confirmPairs}
      />
      {(isGuiding || feedback.isHintVisible) && (
        <GuideHand points={handPoints} />
      )}
      {feedback.isCorrect && (
        <SparkleBurst center={getFrameCenter(TARGET_AREA)} />
      )}
    </>
  );
}
