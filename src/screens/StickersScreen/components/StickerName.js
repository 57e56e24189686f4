import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { KaiText } from '../../../components/shared/KaiText';
import { FONTS } from '../../../config/fonts';
import { COLORS, RADII, SOFT_SHADOW } from '../../../config/theme';
import { getSticker } from '../../../content/stickers';
import { useLayout } from '../../../hooks/useLayout';

/** A sticker's picture beside its name in both languages. */
export function StickerName({ stickerId }) {
  const { uiScale } = useLayout();
  const { label, illustration } = getSticker(stickerId);
  return (
    <View accessible testID="sticker-name" style={styles.pill}>
      <Illustration id={illustration} size={52 * uiScale} />
      <View style={styles.names}>
        <KaiText size={26 * uiScale}>{label.zhHant}</KaiText>
        <AppText
          fontFamily={FONTS.taughtLatin}
          size={17 * uiScale}
          numberOfLines={1}
        >
          {label.en}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...SOFT_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  names: { flex: 1 },
});
