import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTap } from './useTap';

/** A button of any look, which shrinks to `pressedScale` while it is pressed. */
export function TapTarget({
  onPress,
  label,
  isDisabled,
  pressedScale = 0.94,
  style,
  ...viewProps
}) {
  const { pressProgress, detectorProps, buttonProps } = useTap({
    onPress,
    label,
    isDisabled,
  });
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <GestureDetector {...detectorProps}>
      <Animated.View
        {...buttonProps}
        style={[style, pressStyle, isDisabled && styles.disabled]}
        {...viewProps}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
