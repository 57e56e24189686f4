import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII, SHADOW, TONES } from '../../config/theme';
import { useTap } from './useTap';

export const EDGE_HEIGHT = 5;
const PRESS_DEPTH = 4;

/**
 * A flat face over a darker edge; the face drops when pressed. `style` places
 * and sizes the whole button, `faceStyle` lays out the children, and `overlay`
 * is drawn above the face, unclipped.
 */
export function RaisedButton({
  onPress,
  label,
  isDisabled,
  tone = TONES.surface,
  radius = RADII.childCard,
  style,
  faceStyle,
  overlay,
  children,
  ...viewProps
}) {
  const { pressProgress, detectorProps, buttonProps } = useTap({
    onPress,
    label,
    isDisabled,
  });
  const dropStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: PRESS_DEPTH * pressProgress.get() }],
  }));
  return (
    <GestureDetector {...detectorProps}>
      <View
        {...buttonProps}
        style={[styles.button, style, isDisabled && styles.disabled]}
        {...viewProps}
      >
        <View
          style={[
            styles.edge,
            { backgroundColor: tone.edge, borderRadius: radius },
          ]}
        />
        <Animated.View
          style={[
            styles.face,
            { backgroundColor: tone.face, borderRadius: radius },
            faceStyle,
            dropStyle,
          ]}
        >
          {children}
        </Animated.View>
        {overlay}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: EDGE_HEIGHT },
  disabled: { pointerEvents: 'none' },
  edge: {
    ...SHADOW,
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
  },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
