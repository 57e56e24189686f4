import inRange from 'lodash/inRange';
import { CHINESE_PATTERN } from '../../components/shared/AppText';

const MINIMUM_SIZE = 12;
const MINIMUM_LAST_LINE_LENGTH = 3;
const MINIMUM_SHRINK_RATIO = 0.75;

/** Reduces `size` where that removes a last line of one or two characters from the Chinese `text`. */
function removeOrphanLine(text, width, size) {
  const lineLength = Math.floor(width / size);
  const fullLineCount = Math.floor(text.length / lineLength);
  const hasOrphanLine =
    fullLineCount > 0 &&
    inRange(text.length % lineLength, 1, MINIMUM_LAST_LINE_LENGTH);
  if (!hasOrphanLine) {
    return size;
  }
  const reducedSize = Math.floor(
    width / Math.ceil(text.length / fullLineCount),
  );
  return reducedSize >= size * MINIMUM_SHRINK_RATIO ? reducedSize : size;
}

/** Returns a font size at which `text` fits in `width` by `height` points. */
export function fitFontSize(text, width, height, maximumSize) {
  // Widths are in em and allow for the space that line breaks waste.
  const textWidth = Array.from(text).reduce(
    (sum, character) => sum + (CHINESE_PATTERN.test(character) ? 1.2 : 0.68),
    0,
  );
  const lineCounts = [1, 2, 3, 4, 5];
  const sizes = lineCounts.map(lineCount =>
    Math.min((width * lineCount) / textWidth, height / (1.25 * lineCount)),
  );
  const size = Math.floor(Math.min(Math.max(...sizes), maximumSize));
  const isChinese = Array.from(text).every(character =>
    CHINESE_PATTERN.test(character),
  );
  return Math.max(
    MINIMUM_SIZE,
    isChinese ? removeOrphanLine(text, width, size) : size,
  );
}
