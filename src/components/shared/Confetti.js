import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import confettiAnimation from '../../assets/animations/confetti.json';
import { LottieAnimation } from './LottieAnimation';

/** One burst of confetti over its parent, played on mount. Render it before a card, so that it passes behind the text. */
export function Confetti() {
  return useReducedMotion() ? null : (
    <LottieAnimation
      source={confettiAnimation}
      style={StyleSheet.absoluteFill}
    />
  );
}
