import { StyleSheet, View } from 'react-native';
import { COLORS, FONT_SIZES, PALETTE, RADII } from '../../config/theme';
import { AppText } from '../shared/AppText';
import { Illustration } from '../shared/Illustration';
import { useAnnouncement } from './useAnnouncement';

/** A message that screen readers announce. `children` may be a button that acts on it. */
export function Notice({ message, icon = 'icon_warning', testID, children }) {
  useAnnouncement(message);
  return (
    <View testID={testID} style={styles.notice}>
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <Illustration id={icon} size={32} />
        <AppText size={FONT_SIZES.caption} style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    padding: 12,
    borderRadius: RADII.parentCard,
    borderWidth: 1.5,
    borderColor: COLORS.colorAccent,
    backgroundColor: PALETTE.yellow200,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
});
