import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { getFrameCenter } from '../../../utils/frames';
import { useStage } from '../../stage/StageContext';
import { StageImage } from '../../stage/StageImage';

/** An illustration that springs from the stage point `origin` to `frame`, and follows `frame` afterwards. */
export function FlyingImage({ id, origin, frame, duration = 320, style }) {
  const { scale } = useStage();
  const { width, height } = frame;
  const center = getFrameCenter(frame);
  const x = useSharedValue(origin.x);
  const y = useSharedValue(origin.y);

  useEffect(() => {
    const spring = { duration, dampingRatio: 0.75 };
    x.set(withSpring(center.x, spring));
    y.set(withSpring(center.y, spring));
  }, [center.x, center.y, duration, x, y]);

  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() * scale },
      { translateY: y.get() * scale },
    ],
  }));

  return (
    <StageImage
      id={id}
      frame={{ x: -width / 2, y: -height / 2, width, height }}
      style={[styles.image, flightStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  image: { zIndex: 3 },
});
