import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TaughtWord } from '../../../../components/parent/TaughtWord';
import { Badge } from '../../../../components/shared/Badge';
import { Illustration } from '../../../../components/shared/Illustration';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { COLORS, RADII } from '../../../../config/theme';
import { createKnownEntry } from '../../../../domain/wordListParsing';

function WordOption({ word, subject, isSelected, onToggle }) {
  const entry = createKnownEntry(word, subject);
  return (
    <TapTarget
      testID={`pick-${subject}-${word.id}`}
      role="checkbox"
      aria-checked={isSelected}
      label={entry.text}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={() => onToggle(entry)}
    >
      <TaughtWord entry={entry} />
      {isSelected && <Badge kind="completed" size={22} />}
    </TapTarget>
  );
}

/** A vocabulary `word`, whose Chinese and English are picked separately. */
function WordRowView({ word, isChineseSelected, isEnglishSelected, onToggle }) {
  return (
    <View style={styles.row}>
      <Illustration id={word.illustration} size={48} />
      <WordOption
        word={word}
        subject="chinese"
        isSelected={isChineseSelected}
        onToggle={onToggle}
      />
      <WordOption
        word={word}
        subject="english"
        isSelected={isEnglishSelected}
        onToggle={onToggle}
      />
    </View>
  );
}

export const WordRow = memo(WordRowView);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  option: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 2,
    borderColor: COLORS.surfaceBorder,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.surface,
  },
  selectedOption: {
    borderColor: COLORS.colorPrimary,
    backgroundColor: COLORS.primarySurface,
  },
});
