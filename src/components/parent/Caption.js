import { COLORS, FONT_SIZES } from '../../config/theme';
import { AppText } from '../shared/AppText';

/** Secondary text of a parent screen. */
export function Caption(textProps) {
  return (
    <AppText
      size={FONT_SIZES.caption}
      color={COLORS.textSecondary}
      {...textProps}
    />
  );
}
