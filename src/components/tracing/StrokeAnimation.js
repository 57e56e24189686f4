import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ClipPath, Defs, Path } from 'react-native-svg';
import { COLORS } from '../../config/theme';
import { formatPolyline, getPolylinePoint } from '../../utils/polylines';
import { Illustration } from '../shared/Illustration';
import { BOX_SIZE, GlyphSvg, ROUND_LINE } from './GlyphSvg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A line this wide along the median covers any stroke's outline, which clips it. */
const BRUSH_WIDTH = 170;
const PENCIL_SIZE_RATIO = 0.26;
/** Where the tip is in the pencil's picture, as fractions of its size. */
const PENCIL_TIP = { x: 0.21, y: 0.845 };

function getStepProgress({ startMs, endMs }, elapsedMs) {
  'worklet';
  return clamp((elapsedMs - startMs) / (endMs - startMs), 0, 1);
}

function GrowingStroke({ strokeData, step, elapsedMs }) {
  const { strokes, medians, lineWidth } = strokeData;
  const { strokeIndex, distances } = step;
  const length = distances[distances.length - 1];
  const clipId = `stroke-outline-${strokeIndex}`;
  const animatedProps = useAnimatedProps(() => {
    const progress = getStepProgress(step, elapsedMs.get());
    return {
      strokeDashoffset: length * (1 - progress),
      strokeOpacity: progress > 0 ? 1 : 0,
    };
  });
  return (
    <>
      {!lineWidth && (
        <Defs>
          <ClipPath id={clipId}>
            <Path d={strokes[strokeIndex]} />
          </ClipPath>
        </Defs>
      )}
      <AnimatedPath
        {...ROUND_LINE}
        d={formatPolyline(medians[strokeIndex])}
        clipPath={lineWidth ? undefined : `url(#${clipId})`}
        stroke={COLORS.colorPrimary}
        strokeWidth={lineWidth ?? BRUSH_WIDTH}
        strokeDasharray={[length, length + BRUSH_WIDTH]}
        animatedProps={animatedProps}
      />
    </>
  );
}

function Pencil({ medians, steps, elapsedMs, padSize }) {
  const size = padSize * PENCIL_SIZE_RATIO;
  const scale = padSize / BOX_SIZE;
  const positionStyle = useAnimatedStyle(() => {
    const nowMs = elapsedMs.get();
    const step =
      steps.find(({ endMs }) => nowMs <= endMs) ?? steps[steps.length - 1];
    const point = getPolylinePoint(
      medians[step.strokeIndex],
      step.distances,
      getStepProgress(step, nowMs),
    );
    return {
      transform: [
        { translateX: point[0] * scale - size * PENCIL_TIP.x },
        { translateY: point[1] * scale - size * PENCIL_TIP.y },
      ],
    };
  });
  return (
    <Animated.View style={[styles.pencil, positionStyle]}>
      <Illustration id="pencil" size={size} />
    </Animated.View>
  );
}

/** A pencil draws the strokes of `timeline` (see createTimeline) once, from mount. */
export function StrokeAnimation({ strokeData, timeline, size }) {
  const { steps, durationMs } = timeline;
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    elapsedMs.set(
      withTiming(durationMs, {
        duration: durationMs,
        easing: Easing.linear,
        // The movement is the lesson itself.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [elapsedMs, durationMs]);

  return (
    <View
      testID="stroke-animation"
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <GlyphSvg size={size}>
        {steps.map(step => (
          <GrowingStroke
            key={step.strokeIndex}
            strokeData={strokeData}
            step={step}
            elapsedMs={elapsedMs}
          />
        ))}
      </GlyphSvg>
      <Pencil
        medians={strokeData.medians}
        steps={steps}
        elapsedMs={elapsedMs}
        padSize={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  pencil: { position: 'absolute', left: 0, top: 0 },
});
