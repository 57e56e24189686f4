import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { CRAYON_COLORS, PAPER_COLOR_ID } from '../../config/crayonColors';
import { COLORS } from '../../config/theme';
import { PAGE_SIZE } from '../../domain/colouring';

const DETAIL_PROPS = {
  line: { fill: 'none', strokeWidth: 2 },
  ink: { fill: COLORS.textPrimary, strokeWidth: 1 },
  paper: { fill: COLORS.surface },
  glint: { fill: COLORS.surface, stroke: 'none' },
};

/** The line art of `page`, `size` points square, with the colours of `fills`. */
export const ColouringPage = memo(function LineArt({ page, fills, size }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${PAGE_SIZE} ${PAGE_SIZE}`}>
      <G
        stroke={COLORS.textPrimary}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {page.shapes.map(({ id, style, path }, index) =>
          id ? (
            <Path
              key={id}
              testID={`region-${id}`}
              d={path}
              fill={CRAYON_COLORS[fills?.[id] ?? PAPER_COLOR_ID]}
            />
          ) : (
            <Path key={index} d={path} {...DETAIL_PROPS[style]} />
          ),
        )}
      </G>
    </Svg>
  );
});
