import { StyleSheet, View } from 'react-native';
import { TaughtWord } from '../../../../components/parent/TaughtWord';
import { Illustration } from '../../../../components/shared/Illustration';
import { COLORS, RADII } from '../../../../config/theme';

/** Lists word list `entries`, each with its picture if the vocabulary has one. */
export function WordChips({ entries }) {
  return (
    <View style={styles.row}>
      {entries.map(entry => (
        <View key={entry.key} style={styles.chip}>
          {entry.word && (
            <Illustration id={entry.word.illustration} size={32} />
          )}
          <TaughtWord entry={entry} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 44,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.background,
  },
});
