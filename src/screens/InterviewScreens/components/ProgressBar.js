import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../../config/theme';

/** A bar filled to `ratio`, from 0 to 1. */
export function ProgressBar({ ratio, style }) {
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 12,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  fill: {
    flex: 1,
    minWidth: 8,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.colorAction,
  },
});
