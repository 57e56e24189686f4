import range from 'lodash/range';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { StageImage } from '../../../../components/stage/StageImage';
import { StageView } from '../../../../components/stage/StageView';
import { COLORS, RADII } from '../../../../config/theme';
import { RACE_DISTANCE, VIEW_DISTANCE } from '../../../../domain/harbourRace';
import { createCenteredFrame } from '../../../../utils/frames';
import {
  HORIZON_SCALE,
  REAR_DISTANCE,
  getLoopedDistance,
  projectRoadPoint,
} from '../roadProjection';
import { RoadSprite } from './RoadSprite';

// race_road is drawn from the horizon down to this scale, 6 lane widths across.
const ROAD_END_SCALE = 1.5;
const ROAD_WIDTH = 6;
const LOOP_DISTANCE = VIEW_DISTANCE + REAR_DISTANCE;
const DASHES = range(LOOP_DISTANCE).flatMap(position =>
  [-0.5, 0.5].map(offset => ({ position, offset })),
);
const BOATS = [
  { id: 'ferry', position: 6.3, offset: -4, width: 2.4 },
  { id: 'sailing_boat', position: 5, offset: 3.4, width: 1.7 },
  { id: 'dolphin', position: 3, offset: -2.9, width: 1.1 },
  { id: 'ship', position: 1.2, offset: 3.7, width: 2.1 },
];
const LAMPS = range(0.5, LOOP_DISTANCE, LOOP_DISTANCE / 3).flatMap(position =>
  [-1.74, 1.74].map(offset => ({
    id: 'race_lamp',
    position,
    offset,
    width: 0.75,
    height: 1.5,
  })),
);

function LaneDash({ road, distance, position, offset }) {
  const angle = -Math.atan((offset * road.laneWidth) / road.depth);
  const dashStyle = useAnimatedStyle(() => {
    const { x, y, scale, opacity } = projectRoadPoint(
      road,
      offset,
      getLoopedDistance(position, distance.get()),
    );
    return {
      opacity,
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${angle}rad` },
        { scaleX: scale },
        { scaleY: scale * scale },
      ],
    };
  });
  const frame = createCenteredFrame(
    { x: 0, y: 0 },
    road.laneWidth * 0.07,
    road.depth * 0.2,
  );
  return <StageView frame={frame} style={[styles.dash, dashStyle]} />;
}

/** The skyline, the sea and the road, with scenery that scrolls as `distance` grows. */
export const HarbourRoad = memo(function HarbourRoad({ road, distance }) {
  const { width, height, horizonY, centerX, laneWidth, depth } = road;
  const roadFrame = {
    x: centerX - (ROAD_WIDTH * laneWidth) / 2,
    y: horizonY,
    width: ROAD_WIDTH * laneWidth,
    height: (ROAD_END_SCALE - HORIZON_SCALE) * depth,
  };
  return (
    <>
      <StageImage
        id="race_sea"
        resizeMode="cover"
        frame={{ x: 0, y: horizonY - 1, width, height }}
      />
      <StageImage
        id="race_skyline"
        resizeMode="cover"
        frame={{ x: 0, y: 0, width, height: horizonY }}
      />
      <StageImage id="race_road" resizeMode="stretch" frame={roadFrame} />
      {DASHES.map((dash, index) => (
        <LaneDash key={index} road={road} distance={distance} {...dash} />
      ))}
      {[...BOATS, ...LAMPS].map((sprite, index) => (
        <RoadSprite
          key={index}
          isLooped
          road={road}
          distance={distance}
          {...sprite}
        />
      ))}
      <RoadSprite
        id="race_finish_arch"
        road={road}
        distance={distance}
        position={RACE_DISTANCE}
        offset={0}
        width={3.6}
        height={2.7}
      />
    </>
  );
});

const styles = StyleSheet.create({
  dash: { borderRadius: RADII.pill, backgroundColor: COLORS.surface },
});
