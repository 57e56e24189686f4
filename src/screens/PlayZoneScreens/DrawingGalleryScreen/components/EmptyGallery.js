import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';
import { GalleryNotice } from './GalleryNotice';

const COLUMN_WIDTH = 342;
const TILE_HEIGHT_RATIO = 0.38;

/** Dino's notice over one large tile, which `renderNewTile(width)` draws. */
export function EmptyGallery({ renderNewTile }) {
  const { width, safeHeight, insets, uiScale } = useLayout();
  const columnStyle = {
    width: Math.min(COLUMN_WIDTH * uiScale, width - 3 * SCREEN_MARGIN),
    gap: 20 * uiScale,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[styles.column, columnStyle]}>
      <GalleryNotice noticeKey="emptyGallery" />
      <View style={styles.tile}>
        {renderNewTile(
          Math.min(columnStyle.width, safeHeight * TILE_HEIGHT_RATIO),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', justifyContent: 'center' },
  tile: { alignSelf: 'center' },
});
