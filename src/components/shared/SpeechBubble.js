import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOW } from '../../config/theme';

/** A white bubble whose tail points left, at the speaker. */
export function SpeechBubble({ style, children }) {
  return (
    <View style={[styles.bubble, style]}>
      <View style={styles.tail} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...SHADOW,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.childCard - 4,
    backgroundColor: COLORS.surface,
  },
  tail: {
    position: 'absolute',
    left: -7,
    top: '50%',
    width: 20,
    height: 20,
    borderRadius: 4,
    backgroundColor: COLORS.surface,
    transform: [{ translateY: -4 }, { rotate: '45deg' }],
  },
});
