import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Image, Path } from 'react-native-svg';
import { ILLUSTRATION_LOADERS } from '../../assets/illustrationManifest';
import { CRAYON_COLORS } from '../../config/crayonColors';
import {
  PAPER_HEIGHT,
  PAPER_WIDTH,
  STAMP_SIZE,
  mergeStrokes,
} from '../../domain/drawing';

export function getPaperSize(width) {
  return { width, height: (width * PAPER_HEIGHT) / PAPER_WIDTH };
}

export function getStrokeProps({ colorId, width }) {
  return {
    fill: 'none',
    stroke: CRAYON_COLORS[colorId],
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** A transparent sheet in the units of the paper, which covers its parent. */
export function PaperSvg({ children }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${PAPER_WIDTH} ${PAPER_HEIGHT}`}
      style={styles.sheet}
    >
      {children}
    </Svg>
  );
}

function MarkRange({ marks, start, end }) {
  return (
    <PaperSvg>
      {mergeStrokes(marks.slice(start, end)).map((shape, index) =>
        shape.stampId ? (
          <Image
            key={index}
            testID={`stamp-${shape.stampId}`}
            href={ILLUSTRATION_LOADERS[shape.stampId]()}
            x={shape.points[0][0] - STAMP_SIZE / 2}
            y={shape.points[0][1] - STAMP_SIZE / 2}
            width={STAMP_SIZE}
            height={STAMP_SIZE}
          />
        ) : (
          <Path
            key={index}
            testID={`stroke-${shape.colorId}-${shape.width}`}
            d={shape.path}
            {...getStrokeProps(shape)}
          />
        ),
      )}
    </PaperSvg>
  );
}

// Marks change only at the end of the list, so the last of a range identifies it.
function isSameRange(previous, next) {
  return (
    previous.start === next.start &&
    previous.end === next.end &&
    previous.marks[previous.end - 1] === next.marks[next.end - 1]
  );
}

/** Draws `marks` from index `start` up to `end`, over its parent. */
export const MarkLayer = memo(MarkRange, isSameRange);

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    pointerEvents: 'none',
  },
});
