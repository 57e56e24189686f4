import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polygon, Rect } from 'react-native-svg';
import { PALETTE } from '../../../../config/theme';
import { getPiecePolygon } from '../../../../domain/skyline';
import { measurePolygon } from '../../../../utils/tiling';
import { useStage } from '../../../stage/StageContext';

const HUES = ['coral', 'blue', 'green', 'pink', 'violet', 'orange', 'teal'];
const STROKE_WIDTH = 2.5;
const MARGIN = 2;

/** Rectangles have one window per cell; other shapes have a round window in the middle. */
function Windows({ points, width, height }) {
  const isRectangle =
    points.length === 4 &&
    points.every(([x, y]) => x % width === 0 && y % height === 0);
  if (!isRectangle) {
    return (
      <Circle
        cx={meanBy(points, 0)}
        cy={meanBy(points, 1)}
        r={0.08 + 0.05 * Math.min(4, width * height)}
      />
    );
  }
  return range(width * height).map(index => (
    <Rect
      key={index}
      x={(index % width) + 0.3}
      y={Math.floor(index / width) + 0.26}
      width={0.4}
      height={0.48}
      rx={0.09}
    />
  ));
}

/** A building block at `unit` stage units per grid unit, centred on its parent, which it may overflow. */
export function ShapeBlock({ piece, unit, isLit }) {
  const { scale } = useStage();
  const points = getPiecePolygon(piece);
  const { width, height } = measurePolygon(points);
  const margin = MARGIN / unit;
  const hue = HUES[piece.id % HUES.length];
  const isLoose = piece.center && !piece.position;
  return (
    <View style={[styles.block, isLoose && styles.loose]}>
      <Svg
        width={(width + 2 * margin) * unit * scale}
        height={(height + 2 * margin) * unit * scale}
        viewBox={[
          -margin,
          -margin,
          width + 2 * margin,
          height + 2 * margin,
        ].join(' ')}
      >
        <Polygon
          points={points.join(' ')}
          fill={PALETTE[`${hue}500`]}
          stroke={PALETTE.outline}
          strokeWidth={STROKE_WIDTH / unit}
          strokeLinejoin="round"
        />
        <G
          fill={isLit ? PALETTE.yellow200 : PALETTE[`${hue}700`]}
          stroke={isLit ? PALETTE.yellow500 : PALETTE[`${hue}200`]}
          strokeWidth={isLit ? 0.08 : 0.04}
        >
          <Windows points={points} width={width} height={height} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  loose: { opacity: 0.65, transform: [{ rotate: '-7deg' }] },
});
