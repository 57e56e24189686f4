import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {
  MarkLayer,
  PaperSvg,
  getPaperSize,
  getStrokeProps,
} from '../../../../components/art/MarkLayer';
import {
  MAXIMUM_POINT_COUNT,
  PAPER_HEIGHT,
  PAPER_WIDTH,
  formatStroke,
  getLayerRanges,
} from '../../../../domain/drawing';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const MINIMUM_POINT_DISTANCE = 5;
const EMPTY_PATH = 'M0 0';

/**
 * The paper. The stroke under the finger is drawn on the UI thread, in a layer
 * of its own. When the finger lifts, `onMark` gets `markStyle` plus `points`.
 */
export function DrawingPaper({ marks, width, markStyle, isDisabled, onMark }) {
  const { t } = useTranslation();
  const points = useSharedValue([]);
  const isTouching = useSharedValue(false);
  const isStamping = Boolean(markStyle.stampId);
  const scale = width / PAPER_WIDTH;

  const reportMark = useLatestCallback(markPoints =>
    onMark({ ...markStyle, points: markPoints }),
  );

  // The live stroke stays until its mark is on screen, so that it never blinks.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isTouching.get()) {
        points.set([]);
      }
    });
  }, [marks, isTouching, points]);

  const getPaperPoint = ({ x, y }) => {
    'worklet';
    return [
      Math.round(clamp(x / scale, 0, PAPER_WIDTH)),
      Math.round(clamp(y / scale, 0, PAPER_HEIGHT)),
    ];
  };

  const pan = usePanGesture({
    testID: 'drawing-gesture',
    enabled: !isDisabled,
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      'worklet';
      if (isStamping) {
        scheduleOnRN(reportMark, [getPaperPoint(event)]);
      } else {
        isTouching.set(true);
        points.set([getPaperPoint(event)]);
      }
    },
    onUpdate: event => {
      'worklet';
      if (!isTouching.get()) {
        return;
      }
      const stroke = points.get();
      const last = stroke[stroke.length - 1];
      const point = getPaperPoint(event);
      if (
        Math.hypot(point[0] - last[0], point[1] - last[1]) <
        MINIMUM_POINT_DISTANCE
      ) {
        return;
      }
      if (stroke.length < MAXIMUM_POINT_COUNT) {
        points.set([...stroke, point]);
      } else {
        scheduleOnRN(reportMark, stroke);
        points.set([last, point]);
      }
    },
    onFinalize: () => {
      'worklet';
      if (isTouching.get()) {
        isTouching.set(false);
        scheduleOnRN(reportMark, points.get());
      }
    },
  });

  const liveStrokeProps = useAnimatedProps(() => ({
    d: points.get().length > 0 ? formatStroke(points.get()) : EMPTY_PATH,
  }));

  const layers = getLayerRanges(marks.length).map((range, index) => (
    <MarkLayer key={index} marks={marks} {...range} />
  ));

  return (
    <GestureDetector gesture={pan}>
      <View
        testID="drawing-paper"
        accessible
        aria-label={t('artToys.paper')}
        collapsable={false}
        style={getPaperSize(width)}
      >
        {layers.slice(0, -1)}
        <View style={[StyleSheet.absoluteFill, styles.changingLayers]}>
          {layers.slice(-1)}
          <PaperSvg>
            <AnimatedPath
              animatedProps={liveStrokeProps}
              {...getStrokeProps(markStyle)}
            />
          </PaperSvg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // backfaceVisibility composites these apart from the still layers beneath.
  changingLayers: { backfaceVisibility: 'hidden', pointerEvents: 'none' },
});
