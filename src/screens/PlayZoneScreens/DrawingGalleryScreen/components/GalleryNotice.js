import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Dino } from '../../../../components/shared/Dino';
import { SpeechBubble } from '../../../../components/shared/SpeechBubble';
import { useLayout } from '../../../../hooks/useLayout';

/** Dino with the string `artToys.<noticeKey>`. */
export function GalleryNotice({ noticeKey }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  return (
    <View testID={`notice-${noticeKey}`} style={styles.notice}>
      <Dino size={92 * uiScale} />
      <SpeechBubble style={styles.bubble}>
        <AppText isBold size={17 * uiScale}>
          {t(`artToys.${noticeKey}`)}
        </AppText>
      </SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bubble: { flex: 1, minHeight: 64 },
});
