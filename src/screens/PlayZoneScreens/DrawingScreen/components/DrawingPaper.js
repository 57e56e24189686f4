import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {
  MarkLayer,
  PaperSvg,
  getPaperSize,
  getStrokeProps,
} from '../../../../components/art/MarkLayer';
import {
  TouchRipple,
  useTouchRipple,
} from '../../../../components/shared/TouchRipple';
import {
  MAXIMUM_POINT_COUNT,
  PAPER_HEIGHT,
  PAPER_WIDTH,
  formatStroke,
  getLayerRanges,
} from '../../../../domain/drawing';
import { useStrokeGesture } from '../../../../hooks/useStrokeGesture';
import { EMPTY_PATH } from '../../../../utils/polylines';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/**
 * The paper. The strokes under the fingers are drawn on the UI thread, in a layer
 * of their own. When a finger lifts, `onMark` gets `markStyle` plus `points`.
 */
export function DrawingPaper({ marks, width, markStyle, isDisabled, onMark }) {
  const { t } = useTranslation();
  const endedPath = useSharedValue('');
  const { ripple, startRipple } = useTouchRipple();
  const isStamping = Boolean(markStyle.stampId);
  const scale = width / PAPER_WIDTH;

  const reportMark = useLatestCallback(markPoints =>
    onMark({ ...markStyle, points: markPoints }),
  );

  // An ended stroke stays until its mark is on screen, so that it never blinks.
  useEffect(() => {
    endedPath.set('');
  }, [marks, endedPath]);

  const getPaperPoint = ({ x, y }) => {
    'worklet';
    return [
      Math.round(clamp(x / scale, 0, PAPER_WIDTH)),
      Math.round(clamp(y / scale, 0, PAPER_HEIGHT)),
    ];
  };

  const { gesture, strokes } = useStrokeGesture({
    testID: 'drawing-gesture',
    isEnabled: !isDisabled,
    maximumPointCount: MAXIMUM_POINT_COUNT,
    getPoint: getPaperPoint,
    onStrokeStart: touch => {
      'worklet';
      if (isStamping) {
        startRipple(touch);
        scheduleOnRN(reportMark, [getPaperPoint(touch)]);
      }
    },
    onStrokeEnd: points => {
      'worklet';
      if (!isStamping) {
        endedPath.set(endedPath.get() + formatStroke(points));
        scheduleOnRN(reportMark, points);
      }
    },
  });

  const liveStrokeProps = useAnimatedProps(() => {
    const paths = strokes.get().map(({ points }) => formatStroke(points));
    return { d: endedPath.get() + paths.join('') || EMPTY_PATH };
  });

  const layers = getLayerRanges(marks.length).map((range, index) => (
    <MarkLayer key={index} marks={marks} {...range} />
  ));

  return (
    <GestureDetector gesture={gesture}>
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
          <TouchRipple ripple={ripple} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // backfaceVisibility composites these apart from the still layers beneath.
  changingLayers: { backfaceVisibility: 'hidden', pointerEvents: 'none' },
});
