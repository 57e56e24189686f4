import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { PALETTE } from '../../config/theme';
import { formatPolyline } from '../../utils/polylines';
import { BOX_SIZE, GlyphSvg, ROUND_LINE } from './GlyphSvg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const INK_WIDTH = 44;
const FADE_DURATION_MS = 350;

/**
 * Draws the line under the finger on the UI thread, from touch-down. Calls
 * `onTouch()` when the finger lands and `onStroke(points)`, in box units, when it lifts.
 */
export function InkLayer({ size, label, isEnabled, onTouch, onStroke }) {
  const points = useSharedValue([[0, 0]]);
  const opacity = useSharedValue(0);

  const getBoxPoint = ({ x, y }) => {
    'worklet';
    return [
      Math.round((x * BOX_SIZE) / size),
      Math.round((y * BOX_SIZE) / size),
    ];
  };

  const pan = usePanGesture({
    testID: 'tracing-gesture',
    enabled: isEnabled,
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      'worklet';
      points.set([getBoxPoint(event)]);
      opacity.set(1);
      scheduleOnRN(onTouch);
    },
    onUpdate: event => {
      'worklet';
      points.set([...points.get(), getBoxPoint(event)]);
    },
    // Unlike onDeactivate, this also runs after a tap, which writes the dot of i.
    onFinalize: () => {
      'worklet';
      opacity.set(withTiming(0, { duration: FADE_DURATION_MS }));
      scheduleOnRN(onStroke, points.get());
    },
  });

  const animatedProps = useAnimatedProps(() => ({
    d: formatPolyline(points.get()),
    strokeOpacity: opacity.get(),
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        testID="tracing-pad"
        accessible
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        <GlyphSvg size={size} style={styles.ink}>
          <AnimatedPath
            {...ROUND_LINE}
            testID="ink"
            stroke={PALETTE.blue700}
            strokeWidth={INK_WIDTH}
            animatedProps={animatedProps}
          />
        </GlyphSvg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ink: { pointerEvents: 'none' },
});
