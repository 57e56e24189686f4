import { useEffect, useReducer } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getDistanceToFrame } from '../../../../utils/frames';
import { getButtonAccessibilityProps } from '../../../shared/accessibilityProps';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { ConnectorDot, ConnectorLine } from './Connector';
import { PairCard } from './PairCard';

const PRESSED_SCALE = 0.94;
const SETTLE_TIMING = { duration: 180 };

/**
 * A card that shrinks while it is touched. Its line follows the finger and then
 * settles on `lineEnd`, or retracts without one. A release inside the card calls
 * `onPress`, and one outside it `onDrop` with the stage point.
 */
export function SourceCard({
  choice,
  frame,
  lineEnd,
  label,
  isSelected,
  testID,
  onPress,
  onDrop,
}) {
  const start = { x: frame.x + frame.width, y: frame.y + frame.height / 2 };
  const { x, y } = lineEnd ?? start;
  const end = useSharedValue(start);
  const pressProgress = useSharedValue(0);
  const [releaseCount, countRelease] = useReducer(count => count + 1, 0);

  useEffect(() => {
    end.set(withTiming({ x, y }, SETTLE_TIMING));
  }, [x, y, releaseCount, end]);

  const handleRelease = useLatestCallback((point, isCancelled) => {
    countRelease();
    if (isCancelled) {
      return;
    }
    if (getDistanceToFrame(point, frame) === 0) {
      onPress();
    } else {
      onDrop(point);
    }
  });

  const moveLine = point => {
    'worklet';
    if (point.x > start.x) {
      end.set(point);
    }
  };
  const endTouch = (point, isCancelled) => {
    'worklet';
    scheduleOnRN(handleRelease, point, isCancelled);
  };
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - (1 - PRESSED_SCALE) * pressProgress.get() }],
  }));

  return (
    <>
      <PairCard
        testID={`source-card-${choice.id}`}
        item={choice}
        frame={frame}
        isSelected={isSelected}
        style={pressStyle}
      />
      <ConnectorLine start={start} end={end} />
      <ConnectorDot center={start} />
      <StageTouchArea
        {...getButtonAccessibilityProps(label, onPress)}
        aria-selected={isSelected}
        testID={testID}
        frame={frame}
        pressProgress={pressProgress}
        onTouchMove={moveLine}
        onTouchEnd={endTouch}
      />
    </>
  );
}
