import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { getFrameStyle, useStage } from './StageContext';

/** An animatable view on `frame` that centres its children and lets touches through itself. */
export function StageView({ frame, style, ...viewProps }) {
  const { scale } = useStage();
  return (
    <Animated.View
      style={[styles.view, getFrameStyle(frame, scale), style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
