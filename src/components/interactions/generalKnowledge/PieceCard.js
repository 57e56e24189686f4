import { StyleSheet, View } from 'react-native';
import { COLORS, SOFT_SHADOW } from '../../../config/theme';
import { Illustration } from '../../shared/Illustration';

/** The white card on which a draggable picture stands out from the scene. */
export function PieceCard({ illustration, isFaded = false }) {
  return (
    <View style={styles.card}>
      <Illustration
        id={illustration}
        size="88%"
        style={isFaded && styles.faded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SOFT_SHADOW,
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: COLORS.surfaceBorder,
    backgroundColor: COLORS.surface,
  },
  faded: { opacity: 0.35 },
});
