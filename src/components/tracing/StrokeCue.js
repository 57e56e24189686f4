import { Circle, G, Path, Text } from 'react-native-svg';
import { FONTS } from '../../config/fonts';
import { COLORS, PALETTE } from '../../config/theme';
import {
  formatPolyline,
  getPolylineTangent,
  measurePolyline,
} from '../../utils/polylines';
import { ROUND_LINE } from './GlyphSvg';

const START_RADIUS = 40;
const NUMBER_SIZE = 54;
const ARROW_PATH = 'M-20 -22L4 0L-20 22';
const ARROW_LOOK_BEHIND = 40;
/** A stroke longer than LONG_STROKE_LENGTH has a second arrow this far along. */
const EARLY_ARROW_DISTANCE = 170;
const LONG_STROKE_LENGTH = 600;

/** The dotted line along `median`, with arrows that show its direction. */
export function DirectionCue({ median }) {
  const length = measurePolyline(median).pop();
  if (length < START_RADIUS) {
    return null;
  }
  const arrowDistances =
    length > LONG_STROKE_LENGTH ? [EARLY_ARROW_DISTANCE, length] : [length];
  return (
    <G {...ROUND_LINE} stroke={COLORS.textPrimary} strokeWidth={10}>
      <Path d={formatPolyline(median)} strokeDasharray={[0.1, 26]} />
      {arrowDistances.map(distance => {
        const { x, y, angle } = getPolylineTangent(
          median,
          distance,
          ARROW_LOOK_BEHIND,
        );
        return (
          <Path
            key={distance}
            d={ARROW_PATH}
            transform={`translate(${x} ${y}) rotate(${angle})`}
          />
        );
      })}
    </G>
  );
}

/** The numbered dot on which a stroke starts. */
export function StartDot({ point: [x, y], number }) {
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={START_RADIUS}
        fill={PALETTE.teal700}
        stroke={COLORS.surface}
        strokeWidth={6}
      />
      <Text
        x={x}
        y={y + NUMBER_SIZE * 0.35}
        fill={COLORS.textInverse}
        fontFamily={FONTS.latinBold}
        fontSize={NUMBER_SIZE}
        textAnchor="middle"
      >
        {number}
      </Text>
    </>
  );
}
