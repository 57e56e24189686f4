import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../config/theme';
import { MarkLayer, getPaperSize } from './MarkLayer';

/** A still drawing on paper `width` points wide. `children` are centred on it. */
export function DrawingPicture({ marks = [], width, children }) {
  return (
    <View style={[styles.paper, getPaperSize(width)]}>
      <MarkLayer marks={marks} start={0} end={marks.length} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.surface,
  },
});
