import inRange from 'lodash/inRange';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../config/theme';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useLayout } from '../../hooks/useLayout';

const COLUMN_GAP = 20;
const ROW_GAP = 26;
const HEADER_HEIGHT = 100;
const TABLET_WIDTH = 600;
const MAXIMUM_TILE_WIDTH = 228;

/** Three columns of four to six tiles would leave half of a tablet empty. */
function getColumnCount(isTablet, itemCount) {
  return isTablet && !inRange(itemCount, 4, 7) ? 3 : 2;
}

/** A scrolling grid. `renderTile(item, { index, width })` returns a keyed tile. */
export function TileGrid({ items, renderTile, header }) {
  const { width: windowWidth, height, insets, uiScale } = useLayout();
  const isFirstFrame = useIsFirstFrame();
  const isTablet = windowWidth >= TABLET_WIDTH;
  const columnCount = getColumnCount(isTablet, items.length);
  const columnGap = Math.round(COLUMN_GAP * uiScale);
  const rowGap = ROW_GAP * uiScale;
  const gapsWidth = columnGap * (columnCount - 1);
  const availableWidth = windowWidth - 3 * SCREEN_MARGIN - gapsWidth;
  const width = Math.floor(
    Math.min(MAXIMUM_TILE_WIDTH, availableWidth / columnCount),
  );
  const visibleCount =
    columnCount *
    Math.ceil((height - insets.top - HEADER_HEIGHT) / (width + rowGap));
  const drawnItems = isFirstFrame ? items.slice(0, visibleCount) : items;
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        isTablet && styles.centered,
        { paddingTop: rowGap, paddingBottom: insets.bottom + 32 },
      ]}
    >
      <View style={[styles.column, { width: width * columnCount + gapsWidth }]}>
        {header}
        <View style={[styles.grid, { columnGap, rowGap }]}>
          {drawnItems.map((item, index) => renderTile(item, { index, width }))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  column: { gap: 24 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
