import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TaughtWord } from '../../../../components/parent/TaughtWord';
import { useIsTextCramped } from '../../../../components/parent/useIsTextCramped';
import { Badge } from '../../../../components/shared/Badge';
import { Illustration } from '../../../../components/shared/Illustration';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { COLORS, RADII } from '../../../../config/theme';
import { createKnownEntry } from '../../../../domain/wordListParsing';

function WordOption({ word, subject, isSelected, style, onToggle }) {
  const entry = createKnownEntry(word, subject);
  return (
    <TapTarget
      testID={`pick-${subject}-${word.id}`}
      role="checkbox"
      aria-checked={isSelected}
      label={entry.text}
      style={[styles.option, style, isSelected && styles.selectedOption]}
      onPress={() => onToggle(entry)}
    >
      <TaughtWord entry={entry} />
      {isSelected && <Badge kind="completed" size={22} />}
    </TapTarget>
  );
}

/** A vocabulary `word`, whose Chinese and English are picked separately. */
function WordRowView({ word, isChineseSelected, isEnglishSelected, onToggle }) {
  const isTextCramped = useIsTextCramped();
  const optionStyle = !isTextCramped && styles.halfWidthOption;
  return (
    <View style={styles.row}>
      <Illustration id={word.illustration} size={48} />
      <View style={isTextCramped ? styles.optionColumn : styles.optionRow}>
        <WordOption
          word={word}
          subject="chinese"
          isSelected={isChineseSelected}
          style={optionStyle}
          onToggle={onToggle}
        />
        <WordOption
          word={word}
          subject="english"
          isSelected={isEnglishSelected}
          style={optionStyle}
          onToggle={onToggle}
        />
      </View>
    </View>
  );
}

export const WordRow = memo(WordRowView);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  optionRow: { flex: 1, flexDirection: 'row', gap: 8 },
  optionColumn: { flex: 1, gap: 4 },
  option: {
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 2,
    borderColor: COLORS.surfaceBorder,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.surface,
  },
  halfWidthOption: { flex: 1 },
  selectedOption: {
    borderColor: COLORS.colorPrimary,
    backgroundColor: COLORS.primarySurface,
  },
});
