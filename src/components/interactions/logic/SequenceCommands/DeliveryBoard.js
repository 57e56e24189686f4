import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, PALETTE, RADII, SOFT_SHADOW } from '../../../../config/theme';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import {
  getCellCoordinates,
  getCellFrame,
  listCells,
} from '../../../../utils/gridCells';
import { CheeringImage } from '../../../stage/CheeringImage';
import { useReactionStyle, useTimedValue } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

const BOARD_CENTER = { x: 160, y: 116 };
const BOARD_HEIGHT = 220;
const MOVE_DURATION_MS = 340;

/** Places `children` on `frame`, gliding whenever it moves. */
function GlidingView({ frame, children }) {
  const { scale } = useStage();
  const x = useTimedValue(frame.x, MOVE_DURATION_MS);
  const y = useTimedValue(frame.y, MOVE_DURATION_MS);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() * scale },
      { translateY: y.get() * scale },
    ],
  }));
  return (
    <StageView frame={{ ...frame, x: 0, y: 0 }} style={positionStyle}>
      {children}
    </StageView>
  );
}

/** The floor, with the robot on `robotCell`. `markedCells` are highlighted. */
export function DeliveryBoard({
  scene,
  robotCell,
  markedCells,
  isBlocked,
  isDelivered,
}) {
  const { board, recipient } = scene;
  const size = BOARD_HEIGHT / board.rowCount;
  const area = createCenteredFrame(
    BOARD_CENTER,
    size * board.columnCount,
    BOARD_HEIGHT,
  );
  const bumpStyle = useReactionStyle({ retryCount: isBlocked ? 1 : 0 });
  const innerFrame = { x: 0, y: 0, width: size, height: size };

  const getFrame = (cell, ratio = 1, shift = 0) => {
    const { x, y } = getFrameCenter(getCellFrame(board, area, cell));
    return createCenteredFrame({ x: x + shift * size, y }, size * ratio);
  };
  const getTileColor = cell => {
    const { column, row } = getCellCoordinates(board, cell);
    if (cell === board.goal) {
      return PALETTE.green200;
    }
    if (markedCells.includes(cell)) {
      return PALETTE.yellow200;
    }
    return (column + row) % 2 ? PALETTE.blue200 : COLORS.primarySurface;
  };
  // On arrival, the robot and the recipient stand side by side.
  const arrivalShift = robotCell === board.goal ? 0.32 : 0;

  return (
    <>
      <StageView
        frame={createCenteredFrame(
          BOARD_CENTER,
          area.width + 10,
          area.height + 10,
        )}
        style={styles.floor}
      />
      {listCells(board).map(cell => (
        <StageView
          key={cell}
          frame={getFrame(cell, 0.95)}
          style={[styles.tile, { backgroundColor: getTileColor(cell) }]}
        />
      ))}
      {board.obstacles.map(cell => (
        <StageImage
          key={cell}
          id="roadworks_cone"
          frame={getFrame(cell, 0.82)}
        />
      ))}
      <GlidingView frame={getFrame(board.goal, 1, arrivalShift)}>
        <CheeringImage
          id={recipient.illustration}
          frame={innerFrame}
          isCheering={isDelivered}
        />
      </GlidingView>
      <GlidingView frame={getFrame(robotCell, 1, -arrivalShift)}>
        <StageView
          testID={`robot-${robotCell}`}
          frame={innerFrame}
          style={bumpStyle}
        >
          <CheeringImage
            id="delivery_robot"
            cheeringId="delivery_robot_happy"
            frame={innerFrame}
            isCheering={isDelivered}
          />
        </StageView>
      </GlidingView>
      <GlidingView
        frame={getFrame(
          robotCell,
          1,
          isDelivered ? arrivalShift : -arrivalShift,
        )}
      >
        <StageImage
          id="delivery_parcel"
          frame={createCenteredFrame(
            { x: size * 0.5, y: size * 0.76 },
            size * 0.38,
          )}
        />
      </GlidingView>
      {isDelivered && (
        <SparkleBurst
          center={getFrameCenter(getFrame(board.goal))}
          radius={90}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floor: {
    ...SOFT_SHADOW,
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.surface,
  },
  tile: { borderRadius: RADII.chip },
});
