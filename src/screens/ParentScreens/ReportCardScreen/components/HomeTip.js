import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../../components/parent/Caption';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { COLORS, RADII } from '../../../../config/theme';

/** A `difficulty` in plain words, and one thing to try at home. */
export function HomeTip({ difficulty, tip }) {
  return (
    <View accessible style={styles.box}>
      <AppText isBold size={16}>
        {difficulty}
      </AppText>
      <View style={styles.row}>
        <Illustration id="icon_home" size={20} />
        <Caption style={styles.tip}>{tip}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 4,
    padding: 10,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.background,
  },
  row: { flexDirection: 'row', gap: 6 },
  tip: { flex: 1 },
});
