import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { AVATARS } from '../../content/avatars';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { Badge } from '../shared/Badge';
import { Illustration } from '../shared/Illustration';
import { TapTarget } from '../shared/TapTarget';

export function AvatarPicker({ value, onChange }) {
  const { getText } = useLocalizedText();
  return (
    <View role="radiogroup" style={styles.grid}>
      {AVATARS.map(({ id, illustration, label }) => (
        <TapTarget
          key={id}
          testID={id}
          role="radio"
          aria-checked={id === value}
          label={getText(label)}
          style={[styles.avatar, id === value && styles.selectedAvatar]}
          onPress={() => onChange(id)}
        >
          <Illustration id={illustration} size="100%" />
          {id === value && (
            <Badge kind="completed" size={22} style={styles.badge} />
          )}
        </TapTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  avatar: {
    // Five widths of exactly 20% can sum to over 100% in Yoga's floats, and wrap.
    width: '19.9%',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.surface,
  },
  selectedAvatar: { borderColor: COLORS.colorAction },
  badge: { top: undefined, bottom: -4 },
});
