import { StyleSheet, View } from 'react-native';
import { COLORS, FONT_SIZES, RADII, SOFT_SHADOW } from '../../config/theme';
import { AppText } from '../shared/AppText';

/** A white section of a parent screen, with an optional `title` and `caption`. */
export function ParentCard({ title, caption, style, children, ...viewProps }) {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title && (
        <View style={styles.heading}>
          <AppText role="heading" isBold>
            {title}
          </AppText>
          {caption && (
            <AppText size={FONT_SIZES.caption} color={COLORS.textSecondary}>
              {caption}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SOFT_SHADOW,
    gap: 10,
    padding: 14,
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.surface,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
