import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../config/theme';

/** Stroke data is drawn in a square of this many units. */
export const BOX_SIZE = 1024;

export const ROUND_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/** A drawing of the glyph box, `size` points square. */
export function GlyphSvg({ size, ...svgProps }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${BOX_SIZE} ${BOX_SIZE}`}
      {...svgProps}
    />
  );
}

/** Strokes `from` up to but excluding `to`: filled outlines for a character, lines for a letter. */
export function Strokes({
  strokeData,
  from = 0,
  to,
  color = COLORS.textPrimary,
}) {
  const { strokes, lineWidth } = strokeData;
  const paint = lineWidth
    ? { ...ROUND_LINE, stroke: color, strokeWidth: lineWidth }
    : { fill: color };
  return strokes
    .slice(from, to)
    .map((pathData, index) => (
      <Path key={from + index} d={pathData} {...paint} />
    ));
}
