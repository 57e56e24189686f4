import { useAnimatedStyle } from 'react-native-reanimated';
import { StageImage } from '../../../../components/stage/StageImage';
import { createCenteredFrame } from '../../../../utils/frames';
import { getLoopedDistance, projectRoadPoint } from '../roadProjection';

const ORIGIN = { x: 0, y: 0 };

/**
 * The illustration `id`, standing at `position` along the road and `offset` across
 * it. `offset`, `width` and `height` are in lane widths; `distance` is the vehicle's.
 */
export function RoadSprite({
  id,
  road,
  distance,
  position,
  offset,
  width,
  height = width,
  isLooped = false,
  testID,
}) {
  const frame = createCenteredFrame(
    ORIGIN,
    width * road.laneWidth,
    height * road.laneWidth,
  );
  const spriteStyle = useAnimatedStyle(() => {
    const distanceAhead = isLooped
      ? getLoopedDistance(position, distance.get())
      : position - distance.get();
    const { x, y, scale, opacity } = projectRoadPoint(
      road,
      offset,
      distanceAhead,
    );
    return {
      opacity,
      transform: [
        { translateX: x },
        { translateY: y - (frame.height * scale) / 2 },
        { scale },
      ],
    };
  });
  return (
    <StageImage testID={testID} id={id} frame={frame} style={spriteStyle} />
  );
}
