import { useRef, useState } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { driveTowards } from '../../../../domain/maze';
import { getCellFrame } from '../../../../utils/gridCells';
import { useStage } from '../../../stage/StageContext';

const CELL_TIMING = { duration: 110, easing: Easing.linear };

/**
 * Returns the minibus's `cell`, the `style` that moves it from the start cell,
 * and `driveTo(targetCell)`, which returns the cells passed.
 */
export function useMinibus({ maze, start }, area) {
  const { scale } = useStage();
  const [cell, setCell] = useState(start);
  // Touches can arrive faster than renders, so each drive starts from this copy.
  const cellRef = useRef(start);
  const startFrame = getCellFrame(maze, area, start);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const facing = useSharedValue(1);

  const driveTo = targetCell => {
    const cells = driveTowards(maze, cellRef.current, targetCell);
    if (cells.length > 0) {
      const frames = cells.map(passedCell =>
        getCellFrame(maze, area, passedCell),
      );
      const animateAxis = axis =>
        withSequence(
          ...frames.map(frame =>
            withTiming(frame[axis] - startFrame[axis], CELL_TIMING),
          ),
        );
      const distanceX =
        frames.at(-1).x - getCellFrame(maze, area, cellRef.current).x;
      x.set(animateAxis('x'));
      y.set(animateAxis('y'));
      if (distanceX !== 0) {
        facing.set(Math.sign(distanceX));
      }
      cellRef.current = cells.at(-1);
      setCell(cellRef.current);
    }
    return cells;
  };

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() * scale },
      { translateY: y.get() * scale },
      { scaleX: facing.get() },
    ],
  }));

  return { cell, style, driveTo };
}
