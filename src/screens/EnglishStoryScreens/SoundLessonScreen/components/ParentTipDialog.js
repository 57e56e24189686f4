import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  MaximumFontScaleContext,
} from '../../../../components/shared/AppText';
import { Dialog } from '../../../../components/shared/Dialog';
import { IconButton } from '../../../../components/shared/IconButton';
import { Illustration } from '../../../../components/shared/Illustration';
import { FONTS } from '../../../../config/fonts';
import {
  COLORS,
  FONT_SIZES,
  MAXIMUM_FONT_SCALE,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';

export function ParentTipDialog({ story, onClose }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { uiScale } = useLayout();
  return (
    <Dialog testID="parent-tip" onClose={onClose}>
      <View style={styles.heading}>
        <Illustration id={story.lesson.mouthIllustration} size={84 * uiScale} />
        <View style={styles.titles}>
          <AppText role="heading" isBold size={FONT_SIZES.label * uiScale}>
            {t('englishStories.lesson.parentTip')}
          </AppText>
          <AppText
            fontFamily={FONTS.taughtLatinBold}
            size={FONT_SIZES.prompt * uiScale}
            color={COLORS.colorPrimary}
          >
            {`/${story.focusSound}/`}
          </AppText>
        </View>
      </View>
      <MaximumFontScaleContext value={MAXIMUM_FONT_SCALE}>
        <AppText
          size={FONT_SIZES.body * uiScale}
          style={{ lineHeight: 26 * uiScale }}
        >
          {getText(story.lesson.parentTip)}
        </AppText>
      </MaximumFontScaleContext>
      <IconButton
        testID="close-parent-tip"
        label={t('common.close')}
        icon="icon_close"
        size={TOUCH_TARGETS.child * uiScale}
        style={styles.close}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  titles: { flex: 1 },
  close: { alignSelf: 'center' },
});
