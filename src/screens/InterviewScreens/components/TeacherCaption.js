import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { SpeechBubble } from '../../../components/shared/SpeechBubble';
import { COLORS } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { Teacher } from './Teacher';

/** In Latin letters; a Chinese character counts as two. */
const LONG_CAPTION_WIDTH = 50;
const CHINESE_CHARACTER = /[\u2E80-\uFFEF]/g;

/** The teacher, standing behind whatever follows, and a bubble with `caption` over `translation`. */
export function TeacherCaption({ caption, translation, fontFamily }) {
  const { uiScale, isCompact } = useLayout();
  const captionWidth = `${caption}${translation ?? ''}`.replace(
    CHINESE_CHARACTER,
    '__',
  ).length;
  const isLong = captionWidth > LONG_CAPTION_WIDTH;
  const fontSize = ((isCompact ? 17 : 21) - (isLong ? 3 : 0)) * uiScale;
  const teacherSize = (isCompact ? 100 : 146) * uiScale;
  return (
    <View style={styles.row}>
      <Teacher
        size={teacherSize}
        style={{ marginBottom: -teacherSize * 0.08 }}
      />
      <SpeechBubble style={styles.bubble}>
        <AppText
          testID="interview-caption"
          isBold
          size={fontSize}
          fontFamily={fontFamily}
        >
          {caption}
        </AppText>
        {translation && (
          <AppText
            size={Math.max(13, fontSize * 0.78)}
            color={COLORS.textSecondary}
          >
            {translation}
          </AppText>
        )}
      </SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bubble: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 2,
    minHeight: 68,
    marginBottom: 12,
  },
});
