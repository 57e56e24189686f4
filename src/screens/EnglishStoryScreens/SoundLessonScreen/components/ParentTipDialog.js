import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Dialog } from '../../../../components/shared/Dialog';
import { Illustration } from '../../../../components/shared/Illustration';
import { PillButton } from '../../../../components/shared/PillButton';
import { FONTS } from '../../../../config/fonts';
import { COLORS, FONT_SIZES } from '../../../../config/theme';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';

export function ParentTipDialog({ story, onClose }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  return (
    <Dialog testID="parent-tip" onClose={onClose}>
      <View style={styles.heading}>
        <Illustration id={story.lesson.mouthIllustration} size={84} />
        <View style={styles.titles}>
          <AppText role="heading" isBold size={FONT_SIZES.label}>
            {t('englishStories.lesson.parentTip')}
          </AppText>
          <AppText
            fontFamily={FONTS.taughtLatinBold}
            size={FONT_SIZES.prompt}
            color={COLORS.colorPrimary}
          >
            {`/${story.focusSound}/`}
          </AppText>
        </View>
      </View>
      <AppText style={styles.tip}>{getText(story.lesson.parentTip)}</AppText>
      <PillButton
        testID="close-parent-tip"
        label={t('common.close')}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  titles: { flex: 1 },
  tip: { lineHeight: 26 },
});
