import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Illustration } from '../../../shared/Illustration';
import { useTimedValue } from '../../../stage/motion';

const EATING_DURATION_MS = 1000;

/** A biscuit with a picture on it, which shrinks away when `isEaten`. */
export function PictureBiscuit({ illustration, isEaten }) {
  const progress = useTimedValue(isEaten ? 1 : 0, EATING_DURATION_MS);
  const eatenStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.3, 1], [1, 1, 0]) }],
  }));
  return (
    <Animated.View style={[styles.biscuit, eatenStyle]}>
      <Illustration
        id="slide_biscuit"
        size="100%"
        style={StyleSheet.absoluteFill}
      />
      <Illustration id={illustration} size="70%" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  biscuit: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
