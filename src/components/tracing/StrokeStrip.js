import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, PALETTE, RADII, SHADOW } from '../../config/theme';
import { GlyphSvg, Strokes } from './GlyphSvg';

const CELL_GAP = 3;
const PADDING = 12;

function getCellColors(index, strokeIndex) {
  if (index > strokeIndex) {
    return { ground: COLORS.background, ink: PALETTE.brown200 };
  }
  const ground = index === strokeIndex ? COLORS.colorAccent : PALETTE.green200;
  return { ground, ink: COLORS.textPrimary };
}

/** The glyph built up stroke by stroke. If the cells exceed `maximumWidth`, those around `strokeIndex` show. */
export function StrokeStrip({
  strokeData,
  strokeIndex,
  cellSize,
  maximumWidth,
}) {
  const { t } = useTranslation();
  const total = strokeData.strokes.length;
  const capacity = Math.floor(
    (maximumWidth - 2 * PADDING + CELL_GAP) / (cellSize + CELL_GAP),
  );
  const cellCount = Math.min(total, capacity);
  const firstIndex = clamp(
    strokeIndex - Math.floor(cellCount / 2),
    0,
    total - cellCount,
  );
  return (
    <View
      testID="stroke-strip"
      accessible
      aria-label={t('handwriting.strokesWritten', {
        written: strokeIndex,
        total,
      })}
      style={styles.strip}
    >
      {range(firstIndex, firstIndex + cellCount).map(index => {
        const { ground, ink } = getCellColors(index, strokeIndex);
        return (
          <View key={index} style={[styles.cell, { backgroundColor: ground }]}>
            <GlyphSvg size={cellSize - 4}>
              <Strokes strokeData={strokeData} to={index + 1} color={ink} />
            </GlyphSvg>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...SHADOW,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    gap: CELL_GAP,
    paddingHorizontal: PADDING,
    paddingVertical: 8,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  cell: { padding: 2, borderRadius: RADII.chip },
});
