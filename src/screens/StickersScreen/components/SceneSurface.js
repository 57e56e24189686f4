import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getButtonAccessibilityProps } from '../../../components/shared/accessibilityProps';
import { AppText } from '../../../components/shared/AppText';
import { Backdrop } from '../../../components/shared/Backdrop';
import { Dino } from '../../../components/shared/Dino';
import { SpeechBubble } from '../../../components/shared/SpeechBubble';
import { useStage } from '../../../components/stage/StageContext';
import { StageTouchArea } from '../../../components/stage/StageTouchArea';
import { StageView } from '../../../components/stage/StageView';
import { COLORS, SHADOW } from '../../../config/theme';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { getFrameCenter } from '../../../utils/frames';
import { SCENE_FRAME } from '../layout';

const MESSAGE_FRAME = { x: 14, y: 206, width: 284, height: 120 };

/** The picture of `scene`, on which Dino may show a `message`. `onPress` gets the stage point. */
export function SceneSurface({ scene, message, onPress }) {
  const { scale } = useStage();
  const { getText } = useLocalizedText();
  const handlePress = useLatestCallback(point => {
    onPress(point);
  });
  const reportTouch = point => {
    'worklet';
    scheduleOnRN(handlePress, point);
  };
  const borderRadius = 22 * scale;
  return (
    <>
      <StageView
        frame={SCENE_FRAME}
        style={[styles.mount, { borderRadius, padding: 4 * scale }]}
      >
        <View style={[styles.picture, { borderRadius: 18 * scale }]}>
          <Backdrop id={scene.illustration} />
        </View>
      </StageView>
      {message && (
        <StageView frame={MESSAGE_FRAME} style={styles.message}>
          <Dino size={120 * scale} />
          <SpeechBubble style={styles.bubble}>
            <AppText isBold size={16 * scale} align="center">
              {message}
            </AppText>
          </SpeechBubble>
        </StageView>
      )}
      <StageTouchArea
        {...getButtonAccessibilityProps(getText(scene.title), () =>
          handlePress(getFrameCenter(SCENE_FRAME)),
        )}
        testID="sticker-scene"
        frame={SCENE_FRAME}
        onTouchEnd={reportTouch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mount: { ...SHADOW, backgroundColor: COLORS.surface },
  picture: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  message: { flexDirection: 'row', gap: 4 },
  bubble: { flexShrink: 1 },
});
