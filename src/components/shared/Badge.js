import { StyleSheet, View } from 'react-native';
import { RADII, SHADOW, TONES } from '../../config/theme';
import { Illustration } from './Illustration';

const BADGES = {
  locked: { icon: 'icon_padlock', tone: TONES.surface },
  next: { icon: 'icon_play', tone: TONES.action },
  completed: { icon: 'icon_tick', tone: TONES.action },
  warning: { icon: 'icon_warning', tone: TONES.surface },
};

/** A round mark on the top right corner of its parent. `kind` is a key of BADGES. */
export function Badge({ kind, size = 44, style }) {
  const { icon, tone } = BADGES[kind];
  const offset = -size / 5;
  return (
    <View
      testID={`badge-${kind}`}
      style={[
        styles.badge,
        { width: size, height: size, top: offset, right: offset },
        { backgroundColor: tone.face },
        style,
      ]}
    >
      <Illustration id={icon} size={size * 0.66} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...SHADOW,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
