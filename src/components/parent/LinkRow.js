import { StyleSheet, View } from 'react-native';
import { COLORS, FONT_SIZES, TOUCH_TARGETS } from '../../config/theme';
import { AppText } from '../shared/AppText';
import { Illustration } from '../shared/Illustration';
import { TapTarget } from '../shared/TapTarget';
import { useIsTextCramped } from './useIsTextCramped';

/** A row of a parent card that opens something. Pass `isExpanded` if that opens beneath it. */
export function LinkRow({ icon, title, caption, isExpanded, ...tapProps }) {
  const isTextCramped = useIsTextCramped();
  return (
    <TapTarget
      label={caption ? `${title}, ${caption}` : title}
      aria-expanded={isExpanded}
      pressedScale={0.98}
      style={[styles.row, isTextCramped && styles.tallRow]}
      {...tapProps}
    >
      {icon && !isTextCramped && <Illustration id={icon} size={40} />}
      <View style={styles.texts}>
        <AppText isBold>{title}</AppText>
        {caption && (
          <AppText size={FONT_SIZES.caption} color={COLORS.textSecondary}>
            {caption}
          </AppText>
        )}
      </View>
      <Illustration
        id="icon_chevron"
        size={20}
        style={isExpanded && styles.expandedChevron}
      />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGETS.parent,
  },
  tallRow: { paddingVertical: 8 },
  texts: { flex: 1 },
  expandedChevron: { transform: [{ rotate: '90deg' }] },
});
