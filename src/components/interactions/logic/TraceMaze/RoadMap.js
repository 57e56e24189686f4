import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { COLORS, PALETTE, RADII, SOFT_SHADOW } from '../../../../config/theme';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import { getCellFrame } from '../../../../utils/gridCells';
import { formatPolyline } from '../../../../utils/polylines';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

const ROAD_WIDTH_RATIO = 0.6;
const KERB_WIDTH = 3;

/** The lawn, its roads and scenery on `area`. `hintRoute`, a list of cells, is marked in yellow. */
export function RoadMap({ scene, area, hintRoute }) {
  const { maze, scenery } = scene;
  const cellSize = area.width / maze.columnCount;
  const getCenter = cell => getFrameCenter(getCellFrame(maze, area, cell));
  const formatCells = cells =>
    formatPolyline(cells.map(getCenter).map(({ x, y }) => [x, y]));
  const roadPath = maze.roads.map(formatCells).join('');
  const roadWidth = cellSize * ROAD_WIDTH_RATIO;
  const dashLength = cellSize / 8;
  return (
    <>
      <StageView frame={area} style={styles.lawn}>
        <Svg
          width="100%"
          height="100%"
          viewBox={[area.x, area.y, area.width, area.height].join(' ')}
        >
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path
              d={roadPath}
              stroke={COLORS.background}
              strokeWidth={roadWidth + 2 * KERB_WIDTH}
            />
            <Path
              d={roadPath}
              stroke={PALETTE.gray700}
              strokeWidth={roadWidth}
            />
            <Path
              d={roadPath}
              stroke={COLORS.surface}
              strokeWidth={cellSize / 26}
              strokeDasharray={[dashLength, (cellSize - 3 * dashLength) / 3]}
              strokeDashoffset={dashLength / 2}
            />
            {hintRoute && (
              <Path
                d={formatCells(hintRoute)}
                stroke={COLORS.colorAccent}
                strokeWidth={roadWidth / 3}
              />
            )}
          </G>
        </Svg>
      </StageView>
      {scenery.map(({ cell, illustration }) => (
        <StageImage
          key={cell}
          id={illustration}
          frame={createCenteredFrame(getCenter(cell), cellSize * 0.8)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  lawn: {
    ...SOFT_SHADOW,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.lawn,
    pointerEvents: 'none',
  },
});
