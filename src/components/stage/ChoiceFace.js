import { FONTS } from '../../config/fonts';
import { COLORS } from '../../config/theme';
import { AppText } from '../shared/AppText';
import { Illustration } from '../shared/Illustration';
import { KaiText } from '../shared/KaiText';
import { QuantityDots } from './QuantityDots';

const MAXIMUM_DOT_COUNT = 10;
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

function ChineseFace({ chinese, jyutping, width, height }) {
  const fittedSize = width / Array.from(chinese).length - FONT_ROUNDING_MARGIN;
  const size = Math.min(height * 0.55, fittedSize);
  return (
    <>
      <KaiText size={size}>{chinese}</KaiText>
      {jyutping && (
        <AppText
          fontFamily={FONTS.taughtLatin}
          color={COLORS.colorPrimary}
          size={Math.min(
            height * 0.2,
            width / (jyutping.length * LATIN_GLYPH_WIDTH),
          )}
        >
          {jyutping}
        </AppText>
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
