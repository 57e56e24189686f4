import { StyleSheet } from 'react-native';
import {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { COLORS, RADII } from '../../config/theme';
import { StageButton } from './StageButton';

/** A StageButton without content, over a part of the scene. It is highlighted while pressed. */
export function StageZone(buttonProps) {
  const pressProgress = useSharedValue(0);
  // Not opacity: a view with an opacity of 0 receives no native touches.
  const highlightStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      pressProgress.get(),
      [0, 1],
      [COLORS.transparent, COLORS.touchHighlight],
    ),
  }));
  return (
    <StageButton
      {...buttonProps}
      pressedScale={1}
      pressProgress={pressProgress}
      style={[styles.zone, highlightStyle]}
    />
  );
}

const styles = StyleSheet.create({
  zone: { borderRadius: RADII.parentCard },
});
