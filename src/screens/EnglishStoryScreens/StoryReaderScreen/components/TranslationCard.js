import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { COLORS, RADII, SOFT_SHADOW } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';

/** The page in Chinese, for the parent. Where there is room, it also invites a tap on a word. */
export function TranslationCard({ translation }) {
  const { t } = useTranslation();
  const { uiScale, isCompact } = useLayout();
  const text = (
    <AppText
      testID="story-translation"
      size={isCompact ? 15 : 17 * uiScale}
      align={isCompact ? 'center' : 'left'}
      style={styles.text}
    >
      {translation}
    </AppText>
  );
  if (isCompact) {
    return text;
  }
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Illustration id="icon_parent" size={44 * uiScale} />
        {text}
      </View>
      <View style={[styles.row, styles.hint]}>
        <Illustration id="icon_hand" size={28 * uiScale} />
        <AppText
          size={15 * uiScale}
          color={COLORS.textSecondary}
          style={styles.text}
        >
          {t('englishStories.tapHint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SOFT_SHADOW,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: 16,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.background,
  },
  text: { flexShrink: 1 },
});
