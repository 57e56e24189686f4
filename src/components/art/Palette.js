import chunk from 'lodash/chunk';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useLayout } from '../../hooks/useLayout';
import { ToolButton } from './ToolButton';

/** When the cells overflow, widens them so that the screen's edge halves one and invites a scroll. */
function getCellWidth(screenWidth, cellSize, columnCount) {
  return columnCount * cellSize <= screenWidth
    ? cellSize
    : screenWidth / (Math.floor(screenWidth / cellSize - 0.5) + 0.5);
}

/** The `tools` to pick from. `ToolPicture` draws one from `{ id, size }`. */
export const Palette = memo(function ToolGrid({
  tools,
  selectedTool,
  rowCount,
  cellSize,
  ToolPicture,
  onSelect,
}) {
  const { width } = useLayout();
  const columnCount = Math.ceil(tools.length / rowCount);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <View>
        {chunk(tools, columnCount).map(rowTools => (
          <View key={rowTools[0].id} style={styles.row}>
            {rowTools.map(tool => (
              <ToolButton
                key={tool.id}
                tool={tool}
                size={cellSize}
                width={getCellWidth(width, cellSize, columnCount)}
                isSelected={tool === selectedTool}
                onSelect={onSelect}
              >
                <ToolPicture id={tool.id} size={cellSize * 0.8} />
              </ToolButton>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
});
