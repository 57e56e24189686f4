import { StyleSheet } from 'react-native';
import { TapTarget } from '../shared/TapTarget';
import { getFrameStyle, useStage } from './StageContext';

/** A tappable part of the scene on `frame`. */
export function StageButton({ frame, style, ...tapProps }) {
  const { scale } = useStage();
  return (
    <TapTarget
      style={[styles.button, getFrameStyle(frame, scale), style]}
      {...tapProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
