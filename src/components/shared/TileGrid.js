import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SCREEN_MARGIN } from '../../config/theme';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useLayout } from '../../hooks/useLayout';

const GAP = 20;
const HEADER_HEIGHT = 100;
const TABLET_WIDTH = 600;
const MAXIMUM_TILE_WIDTH = 220;

/** A scrolling grid. `renderTile(item, { index, width })` returns a keyed tile. */
export function TileGrid({ items, renderTile, header }) {
  const { width: windowWidth, height, insets } = useLayout();
  const isFirstFrame = useIsFirstFrame();
  const columnCount = windowWidth < TABLET_WIDTH ? 2 : 3;
  const gapsWidth = GAP * (columnCount - 1);
  const availableWidth = windowWidth - 3 * SCREEN_MARGIN - gapsWidth;
  const width = Math.floor(
    Math.min(MAXIMUM_TILE_WIDTH, availableWidth / columnCount),
  );
  const visibleCount =
    columnCount * Math.ceil((height - HEADER_HEIGHT) / (width + GAP));
  const drawnItems = isFirstFrame ? items.slice(0, visibleCount) : items;
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + 32 },
      ]}
    >
      <View style={[styles.column, { width: width * columnCount + gapsWidth }]}>
        {header}
        <View style={styles.grid}>
          {drawnItems.map((item, index) => renderTile(item, { index, width }))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: 26 },
  column: { gap: 24 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: 26 },
});
