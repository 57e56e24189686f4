import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getFrameCenter } from '../../utils/frames';
import { getButtonAccessibilityProps } from '../shared/TapTarget';
import { useRevealStyle } from '../stage/motion';
import { getFrameStyle, useStage } from '../stage/StageContext';
import { PieceImage } from './PieceImage';

const DRAG_THRESHOLD = 14;
const SPRING = { duration: 260, dampingRatio: 0.75 };

/**
 * A piece that rests shrunk in the tray frame `slot`, or on the board without
 * one. Unlike a DraggablePiece it grows to its true size while it is dragged,
 * so that the child can compare it with the spaces.
 */
export function JigsawPiece({
  piece,
  illustration,
  slot,
  label,
  testID,
  onPress,
  onDrop,
}) {
  const { scale } = useStage();
  const { bounds } = piece;
  const isPlaced = !slot;
  const restFrame = slot ?? bounds;
  const restZoom = Math.min(
    restFrame.width / bounds.width,
    restFrame.height / bounds.height,
  );
  const { x: restX, y: restY } = getFrameCenter(restFrame);
  const { x: homeX, y: homeY } = getFrameCenter(bounds);
  const x = useSharedValue(restX);
  const y = useSharedValue(restY);
  const zoom = useSharedValue(0);
  const isDragging = useSharedValue(false);
  const [releaseCount, countRelease] = useReducer(count => count + 1, 0);
  const revealStyle = useRevealStyle();

  useEffect(() => {
    x.set(withSpring(restX, SPRING));
    y.set(withSpring(restY, SPRING));
    zoom.set(withSpring(restZoom, SPRING));
  }, [restX, restY, restZoom, releaseCount, x, y, zoom]);

  const releasePiece = useLatestCallback((center, wasDragged) => {
    countRelease();
    return wasDragged ? onDrop(center) : onPress();
  });

  const pan = usePanGesture({
    enabled: !isPlaced,
    minDistance: 0,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      x.set(restX + translationX / scale);
      y.set(restY + translationY / scale);
      const distance = Math.hypot(translationX, translationY);
      if (!isDragging.get() && distance >= DRAG_THRESHOLD) {
        isDragging.set(true);
        zoom.set(withSpring(1, SPRING));
      }
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(releasePiece, { x: x.get(), y: y.get() }, isDragging.get());
      isDragging.set(false);
    },
  });

  const restZIndex = isPlaced ? 1 : 2;
  const motionStyle = useAnimatedStyle(() => ({
    zIndex: isDragging.get() ? 10 : restZIndex,
    transform: [
      { translateX: (x.get() - homeX) * scale },
      { translateY: (y.get() - homeY) * scale },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        {...(!isPlaced && getButtonAccessibilityProps(label, onPress))}
        testID={isPlaced ? `placed-${testID}` : testID}
        style={[
          getFrameStyle(bounds, scale),
          isPlaced && styles.untouchable,
          revealStyle,
          motionStyle,
        ]}
      >
        <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
          <PieceImage
            piece={piece}
            illustration={illustration}
            edgeWidth={isPlaced ? 0.8 : 1.5 / restZoom}
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
