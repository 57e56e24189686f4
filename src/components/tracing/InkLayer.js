import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { PALETTE } from '../../config/theme';
import { useStrokeGesture } from '../../hooks/useStrokeGesture';
import { EMPTY_PATH, formatPolyline } from '../../utils/polylines';
import { BOX_SIZE, GlyphSvg, ROUND_LINE } from './GlyphSvg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const INK_PROPS = { ...ROUND_LINE, stroke: PALETTE.blue700, strokeWidth: 44 };
const FADE_DURATION_MS = 350;

/**
 * Draws the line under the finger on the UI thread, from touch-down. Calls
 * `onTouch()` when the finger lands and `onStroke(points)`, in box units, when it lifts.
 */
export function InkLayer({ size, label, isEnabled, onTouch, onStroke }) {
  const endedPath = useSharedValue(EMPTY_PATH);
  const endedOpacity = useSharedValue(0);

  const getBoxPoint = ({ x, y }) => {
    'worklet';
    return [
      Math.round((x * BOX_SIZE) / size),
      Math.round((y * BOX_SIZE) / size),
    ];
  };

  const { gesture, strokes } = useStrokeGesture({
    testID: 'tracing-gesture',
    isEnabled,
    getPoint: getBoxPoint,
    onStrokeStart: () => {
      'worklet';
      scheduleOnRN(onTouch);
    },
    onStrokeEnd: points => {
      'worklet';
      endedPath.set(formatPolyline(points));
      endedOpacity.set(1);
      endedOpacity.set(withTiming(0, { duration: FADE_DURATION_MS }));
      scheduleOnRN(onStroke, points);
    },
  });

  const liveProps = useAnimatedProps(() => {
    const paths = strokes.get().map(({ points }) => formatPolyline(points));
    return { d: paths.join('') || EMPTY_PATH };
  });
  const endedProps = useAnimatedProps(() => ({
    d: endedPath.get(),
    strokeOpacity: endedOpacity.get(),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="tracing-pad"
        accessible
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        <GlyphSvg size={size} style={styles.ink}>
          <AnimatedPath {...INK_PROPS} animatedProps={endedProps} />
          <AnimatedPath {...INK_PROPS} testID="ink" animatedProps={liveProps} />
        </GlyphSvg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ink: { pointerEvents: 'none' },
});
