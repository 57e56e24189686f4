import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, RADII } from '../../config/theme';
import { useTap } from '../shared/useTap';
import { getFrameStyle, useStage } from './StageContext';

/** A button without content on `frame`, over a part of the scene. It is highlighted while pressed. */
export function StageZone({ frame, onPress, label, isDisabled, testID }) {
  const { scale } = useStage();
  const { pressProgress, detectorProps, buttonProps } = useTap({
    onPress,
    label,
    isDisabled,
  });
  // On a child, because a view with an opacity of 0 receives no native touches.
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: pressProgress.get(),
  }));
  return (
    <GestureDetector {...detectorProps}>
      <View
        {...buttonProps}
        testID={testID}
        style={[getFrameStyle(frame, scale), isDisabled && styles.disabled]}
      >
        <Animated.View style={[styles.highlight, highlightStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
  highlight: {
    flex: 1,
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.touchHighlight,
    pointerEvents: 'none',
  },
});
