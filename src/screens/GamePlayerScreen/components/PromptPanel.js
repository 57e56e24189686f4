import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Dino } from '../../../components/shared/Dino';
import { SpeakerButton } from '../../../components/shared/SpeakerButton';
import { SpeechBubble } from '../../../components/shared/SpeechBubble';
import { TOUCH_TARGETS } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { fitFontSize } from '../fitFontSize';

const STACKED_MINIMUM_HEIGHT = 170;
const ROW_PADDING_RATIO = 1 / 16;

/** Dino, the question's caption and the button that repeats it. Short screens get one row. */
export function PromptPanel({ text, clips, pose, width, height, onReplay }) {
  const { uiScale } = useLayout();
  const isStacked = height >= STACKED_MINIMUM_HEIGHT * uiScale;
  const speakerSize = TOUCH_TARGETS.child * uiScale;
  const dinoSize = Math.min(height, width * (isStacked ? 0.42 : 0.23));
  const bubbleWidth = width - dinoSize - 22;
  const rowPadding = height * ROW_PADDING_RATIO;
  const fontSize = isStacked
    ? fitFontSize(
        text,
        bubbleWidth - 24,
        height - speakerSize - 48,
        26 * uiScale,
      )
    : fitFontSize(
        text,
        bubbleWidth - speakerSize - 2 * rowPadding - 10,
        height - 2 * rowPadding - 8,
        22 * uiScale,
      );

  return (
    <View style={[styles.panel, { width, height }]}>
      <Dino pose={pose} size={dinoSize} style={styles.dino} />
      <SpeechBubble
        style={[
          { width: bubbleWidth },
          isStacked
            ? styles.stackedBubble
            : [
                styles.rowBubble,
                { paddingHorizontal: rowPadding, paddingVertical: rowPadding },
              ],
        ]}
      >
        <AppText
          testID="prompt"
          isBold
          size={fontSize}
          align="center"
          style={!isStacked && styles.rowText}
        >
          {text}
        </AppText>
        <SpeakerButton clips={clips} size={speakerSize} onPress={onReplay} />
      </SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 4 },
  dino: { alignSelf: 'flex-end' },
  stackedBubble: { gap: 8, paddingHorizontal: 12, paddingTop: 14 },
  rowBubble: { flexDirection: 'row', gap: 4 },
  rowText: { flex: 1, marginLeft: 6 },
});
