import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../../config/theme';
import { GUIDE_LINES } from '../../content/letters';
import { BOX_SIZE, ROUND_LINE } from './GlyphSvg';

const CENTER = BOX_SIZE / 2;
const BORDER_WIDTH = 10;
const formatRule = y => `M0 ${y}H${BOX_SIZE}`;

/** The 田字格 of a Chinese copybook. */
export function SquareGuide() {
  return (
    <>
      <Path
        {...ROUND_LINE}
        d={`${formatRule(CENTER)}M${CENTER} 0V${BOX_SIZE}`}
        stroke={PALETTE.red200}
        strokeWidth={6}
        strokeDasharray={[26, 26]}
      />
      <Rect
        x={BORDER_WIDTH / 2}
        y={BORDER_WIDTH / 2}
        width={BOX_SIZE - BORDER_WIDTH}
        height={BOX_SIZE - BORDER_WIDTH}
        rx={56}
        fill="none"
        stroke={PALETTE.red500}
        strokeWidth={BORDER_WIDTH}
      />
    </>
  );
}

/** The four lines of an English copybook, with the band of the small letters tinted. */
export function FourLineGuide() {
  const { top, middle, base, bottom } = GUIDE_LINES;
  return (
    <>
      <Rect
        y={middle}
        width={BOX_SIZE}
        height={base - middle}
        fill={PALETTE.blue200}
        opacity={0.35}
      />
      <Path
        d={[top, middle, bottom].map(formatRule).join('')}
        stroke={PALETTE.blue500}
        strokeWidth={5}
      />
      <Path d={formatRule(base)} stroke={PALETTE.red500} strokeWidth={8} />
    </>
  );
}
