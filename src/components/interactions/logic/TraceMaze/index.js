import { Fragment, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { EFFECTS } from '../../../../content/sounds';
import { findRoute } from '../../../../domain/maze';
import { useAudio } from '../../../../hooks/useAudio';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import { getCellAt, getCellFrame } from '../../../../utils/gridCells';
import { CheeringImage } from '../../../stage/CheeringImage';
import { GuideHand } from '../../../stage/GuideHand';
import { useFadeStyle } from '../../../stage/motion';
import { NumberTag } from '../../../stage/NumberTag';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { DriveButtons } from './DriveButtons';
import { PassengerQueue } from './PassengerQueue';
import { RoadMap } from './RoadMap';
import { useMinibus } from './useMinibus';

const CENTERED_AREA = { x: 0, y: 30, width: 320, height: 320 };
const AREA_BELOW_QUEUE = { ...CENTERED_AREA, y: 60 };
const GUIDE_CELL_COUNT = 4;

/**
 * Lead the minibus by finger, or tap along its road. Reaching home, roadworks
 * or a passenger out of turn answers with the ids of the stops visited.
 */
export function TraceMaze({ question, feedback, onAnswer }) {
  const { scene, answer } = question;
  const { maze, stops, start } = scene;
  const { playEffect, speakClips } = useAudio();
  const [collectedIds, setCollectedIds] = useState([]);
  const orderedStops = answer.value.map(id =>
    stops.find(stop => stop.id === id),
  );
  const hasPassengers = orderedStops.length > 1;
  const area = hasPassengers ? AREA_BELOW_QUEUE : CENTERED_AREA;
  const minibus = useMinibus(scene, area);
  const fingerCell = useSharedValue(null);
  const parkedStyle = useFadeStyle(feedback.isCorrect ? 0 : 1, 500);

  const nextStop = orderedStops[collectedIds.length];
  const waitingStops = stops.filter(({ id }) => !collectedIds.includes(id));
  const getCenter = cell => getFrameCenter(getCellFrame(maze, area, cell));
  const cellSize = area.width / maze.columnCount;

  const handleTargetCell = useLatestCallback(targetCell => {
    if (feedback.isCorrect) {
      return;
    }
    const arrivalCell = minibus.driveTo(targetCell).at(-1);
    const stop = waitingStops.find(({ cell }) => cell === arrivalCell);
    if (stop === nextStop && stop.number) {
      setCollectedIds([...collectedIds, stop.id]);
      playEffect(EFFECTS.horn);
      speakClips(stop.audio);
    } else if (stop) {
      onAnswer([...collectedIds, stop.id]);
    } else if (arrivalCell !== undefined) {
      playEffect(EFFECTS.tap);
    }
  });

  const handleTouchStart = () => {
    'worklet';
    fingerCell.set(null);
  };
  const handleTouchMove = point => {
    'worklet';
    const cell = getCellAt(maze, area, point);
    if (cell !== fingerCell.get()) {
      fingerCell.set(cell);
      scheduleOnRN(handleTargetCell, cell);
    }
  };

  const route = findRoute(maze, minibus.cell, nextStop.cell);
  const isGuiding = feedback.isGuideVisible && minibus.cell === start;

  return (
    <>
      {hasPassengers && (
        <PassengerQueue
          stops={orderedStops}
          visitedCount={collectedIds.length + (feedback.isCorrect ? 1 : 0)}
        />
      )}
      <RoadMap
        scene={scene}
        area={area}
        hintRoute={feedback.isHintVisible ? route : null}
      />
      {waitingStops.map(
        ({ id, cell, illustration, happyIllustration, number }) => {
          const frame = createCenteredFrame(
            getCenter(cell),
            cellSize * (happyIllustration ? 0.98 : 0.8),
          );
          return (
            <Fragment key={id}>
              <CheeringImage
                id={illustration}
                cheeringId={happyIllustration}
                frame={frame}
                isCheering={feedback.isCorrect && id === nextStop.id}
              />
              {number > 0 && (
                <NumberTag
                  value={number}
                  size={22}
                  center={{ x: frame.x + 5, y: frame.y + 6 }}
                />
              )}
            </Fragment>
          );
        },
      )}
      <StageImage
        testID={`minibus-${minibus.cell}`}
        id="minibus"
        frame={createCenteredFrame(getCenter(start), cellSize * 0.94)}
        style={[minibus.style, parkedStyle]}
      />
      <StageTouchArea
        testID="road-map"
        accessible={false}
        frame={area}
        hasMarker
        onTouchStart={handleTouchStart}
        onTouchMove={handleTouchMove}
      />
      <DriveButtons
        maze={maze}
        area={area}
        cell={minibus.cell}
        stops={waitingStops}
        onDrive={handleTargetCell}
      />
      {(isGuiding || feedback.isHintVisible) && (
        <GuideHand points={route.slice(0, GUIDE_CELL_COUNT).map(getCenter)} />
      )}
      {feedback.isCorrect && (
        <SparkleBurst center={getCenter(nextStop.cell)} radius={90} />
      )}
    </>
  );
}
