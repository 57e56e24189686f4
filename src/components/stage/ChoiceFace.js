import chunk from 'lodash/chunk';
import { FONTS } from '../../config/fonts';
import { COLORS } from '../../config/theme';
import { AppText } from '../shared/AppText';
import { Illustration } from '../shared/Illustration';
import { KaiText } from '../shared/KaiText';
import { QuantityDots } from './QuantityDots';

const MAXIMUM_DOT_COUNT = 10;
const MAXIMUM_LINE_SYLLABLE_COUNT = 2;
// A wider face has larger characters, which leave no height for a second line.
const MAXIMUM_WRAPPING_ASPECT_RATIO = 1.3;
const LATIN_GLYPH_WIDTH = 0.6;
// Android rounds a font size up to whole pixels, so an exact fit would wrap.
const FONT_ROUNDING_MARGIN = 1;

function QuantityFace({ quantity, size }) {
  const hasDots = quantity <= MAXIMUM_DOT_COUNT;
  return (
    <>
      <AppText fontFamily={FONTS.taughtLatinBold} size={size * 0.5}>
        {quantity}
      </AppText>
      {hasDots && <QuantityDots quantity={quantity} dotSize={size * 0.14} />}
    </>
  );
}

/** Splits `jyutping` into two lines if it has more than MAXIMUM_LINE_SYLLABLE_COUNT syllables. */
function splitJyutping(jyutping) {
  const syllables = jyutping.split(' ');
  if (syllables.length <= MAXIMUM_LINE_SYLLABLE_COUNT) {
    return [jyutping];
  }
  return chunk(syllables, Math.ceil(syllables.length / 2)).map(line =>
    line.join(' '),
  );
}

function JyutpingCaption({ jyutping, width, height }) {
  const isNarrow = width / height <= MAXIMUM_WRAPPING_ASPECT_RATIO;
  const lines = isNarrow ? splitJyutping(jyutping) : [jyutping];
  const maximumLength = Math.max(...lines.map(line => line.length));
  const size = Math.min(
    height * (lines.length > 1 ? 0.17 : 0.22),
    width / (maximumLength * LATIN_GLYPH_WIDTH),
  );
  return (
    <AppText
      fontFamily={FONTS.taughtLatin}
      color={COLORS.colorPrimary}
      size={size}
      align="center"
    >
      {lines.join('\n')}
    </AppText>
  );
}

function ChineseFace({ chinese, jyutping, width, height }) {
  const fittedSize = width / Array.from(chinese).length - FONT_ROUNDING_MARGIN;
  const size = Math.min(height * 0.55, fittedSize);
  return (
    <>
      <KaiText size={size}>{chinese}</KaiText>
      {jyutping && (
        <JyutpingCaption jyutping={jyutping} width={width} height={height} />
      )}
    </>
  );
}

/**
 * Draws a choice within `width` by `height` points, from the first of these
 * fields that it has: `quantity`, `chinese` (with optional `jyutping`),
 * `english`, or `illustration` (with optional `scale`).
 */
export function ChoiceFace({ choice, width, height }) {
  const size = Math.min(width, height);
  if (choice.quantity !== undefined) {
    return <QuantityFace quantity={choice.quantity} size={size} />;
  }
  if (choice.chinese) {
    return <ChineseFace {...choice} width={width} height={height} />;
  }
  if (choice.english) {
    const fittedSize = width / (choice.english.length * LATIN_GLYPH_WIDTH);
    return (
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={Math.min(height * 0.65, fittedSize)}
      >
        {choice.english}
      </AppText>
    );
  }
  const scale = choice.scale ?? 1;
  return (
    <Illustration
      id={choice.illustration}
      width={width * scale}
      height={height * scale}
      tintColor={choice.isSilhouette ? COLORS.textPrimary : undefined}
    />
  );
}
