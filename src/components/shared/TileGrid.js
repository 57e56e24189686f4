import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SCREEN_MARGIN } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';

const GAP = 20;
const TABLET_WIDTH = 600;
const MAXIMUM_TILE_WIDTH = 220;

/** A scrolling grid. `renderTile(item, { index, width })` returns a keyed tile. */
export function TileGrid({ items, renderTile, header }) {
  const { width: windowWidth, insets } = useLayout();
  const columnCount = windowWidth < TABLET_WIDTH ? 2 : 3;
  const gapsWidth = GAP * (columnCount - 1);
  const availableWidth = windowWidth - 3 * SCREEN_MARGIN - gapsWidth;
  const width = Math.floor(
    Math.min(MAXIMUM_TILE_WIDTH, availableWidth / columnCount),
  );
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
          {items.map((item, index) => renderTile(item, { index, width }))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: 24 },
  column: { gap: 24 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: 26 },
});
