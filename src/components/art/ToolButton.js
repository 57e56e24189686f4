import { StyleSheet, View } from 'react-native';
import { COLORS, PALETTE } from '../../config/theme';
import { useAudio } from '../../hooks/useAudio';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { TapTarget } from '../shared/TapTarget';

/** A cell of the tray that says the name of its `tool`, `{ id, label, clips }`, when picked. */
export function ToolButton({
  tool,
  size,
  width = size,
  isSelected,
  onSelect,
  children,
}) {
  const { getText } = useLocalizedText();
  const { speakClips } = useAudio();
  return (
    <TapTarget
      testID={`tool-${tool.id}`}
      label={getText(tool.label)}
      aria-selected={isSelected}
      style={[styles.cell, { width, height: size }]}
      onPress={() => {
        speakClips(tool.clips);
        onSelect(tool);
      }}
    >
      {isSelected && <View style={styles.selection} />}
      <View style={styles.picture}>{children}</View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  picture: { pointerEvents: 'none' },
  selection: {
    position: 'absolute',
    inset: 2,
    borderRadius: 18,
    borderWidth: 3,
    borderColor: COLORS.colorAccentDark,
    backgroundColor: PALETTE.yellow200,
  },
});
