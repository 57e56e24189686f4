import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { RADII, SHADOW, TONES } from '../../config/theme';
import { TapTarget } from './TapTarget';

export const EDGE_HEIGHT = 5;
const PRESS_DEPTH = 4;

/**
 * A flat face over a darker edge; the face drops when pressed. `style` places
 * and sizes the whole button, `faceStyle` lays out the children, and `overlay`
 * is drawn above the face, unclipped.
 */
export function RaisedButton({
  tone = TONES.surface,
  radius = RADII.childCard,
  style,
  faceStyle,
  overlay,
  children,
  ...tapProps
}) {
  const pressProgress = useSharedValue(0);
  const dropStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: PRESS_DEPTH * pressProgress.get() }],
  }));
  return (
    <TapTarget
      pressProgress={pressProgress}
      pressedScale={1}
      style={[styles.button, style]}
      {...tapProps}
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
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: EDGE_HEIGHT },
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
