import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';

const DOTS_PER_ROW = 5;

/** `quantity` dots in rows of five, for a child who does not know numerals yet. */
export function QuantityDots({ quantity, dotSize }) {
  const gap = dotSize / 4;
  const maxWidth = DOTS_PER_ROW * (dotSize + gap);
  return (
    <View style={[styles.dots, { gap, maxWidth }]}>
      {range(quantity).map(index => (
        <View
          key={index}
          style={[styles.dot, { width: dotSize, height: dotSize }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', flexWrap: 'wrap' },
  dot: { borderRadius: RADII.pill, backgroundColor: COLORS.colorPrimary },
});
