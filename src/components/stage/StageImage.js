import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Illustration } from '../shared/Illustration';
import { getFrameStyle, useStage } from './StageContext';

/** The illustration `id` on `frame`. It takes no touches; `style` may be animated. */
export function StageImage({ id, frame, style, ...imageProps }) {
  const { scale } = useStage();
  // An animated view costs several plain ones to mount.
  const FrameView = style === undefined ? View : Animated.View;
  return (
    <FrameView style={[styles.image, getFrameStyle(frame, scale), style]}>
      <Illustration id={id} size="100%" {...imageProps} />
    </FrameView>
  );
}

const styles = StyleSheet.create({
  image: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
