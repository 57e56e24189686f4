import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../../components/shared/Illustration';
import { TapTarget } from '../../../../components/shared/TapTarget';
import {
  COLORS,
  PALETTE,
  RADII,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { useAudio } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';

/** A line of a card that speaks `clip` when tapped. It is disabled if the clip is missing. */
export function ListenRow({ clip, style, children, ...tapProps }) {
  const { uiScale, isCompact } = useLayout();
  const { hasClip, speakClips } = useAudio();
  const isMissing = !hasClip(clip);
  return (
    <TapTarget
      isDisabled={isMissing}
      pressedScale={0.97}
      style={[styles.row, { minHeight: TOUCH_TARGETS.child * uiScale }, style]}
      onPress={() => speakClips(clip)}
      {...tapProps}
    >
      <Illustration
        id="icon_speaker"
        size={(isCompact ? 24 : 30) * uiScale}
        tintColor={isMissing ? PALETTE.gray700 : undefined}
      />
      <View style={styles.text}>{children}</View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.primarySurface,
  },
  text: { flex: 1 },
});
