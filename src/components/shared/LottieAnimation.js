import LottieView from 'lottie-react-native';
import { StyleSheet, View } from 'react-native';

/** Plays the Lottie `source` once, in a box sized by `style`, and rests on its last frame. */
export function LottieAnimation({ source, style, testID }) {
  return (
    <View testID={testID} style={[styles.box, style]}>
      <LottieView
        source={source}
        autoPlay
        loop={false}
        resizeMode="cover"
        style={styles.animation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  animation: { flex: 1 },
});
