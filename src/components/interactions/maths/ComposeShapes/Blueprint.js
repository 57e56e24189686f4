import { StyleSheet } from 'react-native';
import Svg, { G, Polygon } from 'react-native-svg';
import { COLORS, PALETTE } from '../../../../config/theme';
import { getPiecePolygon } from '../../../../domain/skyline';
import { useFadeStyle } from '../../../stage/motion';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { BOARD_FRAME } from './boardLayout';

function getPositionPolygon(position) {
  return getPiecePolygon(position).map(([x, y]) => [
    x + position.x,
    y + position.y,
  ]);
}

/** The harbour with the outline to fill. `hintPosition` is highlighted; night falls when `isLit`. */
export function Blueprint({ scene, layout, hintPosition, isLit }) {
  const nightStyle = useFadeStyle(isLit ? 1 : 0, 500);
  const polygons = scene.slots?.map(getPositionPolygon) ?? [scene.outline];
  const formatPoints = points =>
    points
      .flatMap(([x, y]) => Object.values(layout.toStagePoint({ x, y })))
      .join(' ');
  return (
    <>
      <StageImage id="skyline_day" frame={BOARD_FRAME} />
      <StageView frame={BOARD_FRAME} style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${BOARD_FRAME.width} ${BOARD_FRAME.height}`}
        >
          <G
            stroke={COLORS.colorPrimary}
            strokeWidth={2.5}
            strokeDasharray="6 6"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {polygons.map((points, index) => (
              <Polygon
                key={index}
                points={formatPoints(points)}
                fill={COLORS.surface}
              />
            ))}
            {hintPosition && (
              <Polygon
                points={formatPoints(getPositionPolygon(hintPosition))}
                fill={PALETTE.yellow500}
              />
            )}
          </G>
        </Svg>
      </StageView>
      <StageImage id="skyline_night" frame={BOARD_FRAME} style={nightStyle} />
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
