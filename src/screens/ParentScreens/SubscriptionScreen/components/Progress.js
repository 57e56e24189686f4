import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { COLORS } from '../../../../config/theme';

export function Progress({ message, testID }) {
  return (
    <View accessible testID={testID} aria-live="polite" style={styles.row}>
      <ActivityIndicator color={COLORS.colorPrimary} />
      <AppText color={COLORS.textSecondary} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 12,
  },
  message: { flexShrink: 1 },
});
