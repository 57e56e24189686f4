import { StyleSheet, View } from 'react-native';
import { COLORS, SOFT_SHADOW } from '../../../../config/theme';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { useStage } from '../../../stage/StageContext';

const BORDER_WIDTH = 3;
const FACE_RATIO = 0.9;

/** The square card of `choice`, `size` stage units wide. */
export function OrderCard({ choice, size }) {
  const { scale } = useStage();
  const innerSize = size * scale - 2 * BORDER_WIDTH;
  const faceSize = choice.isFullBleed ? innerSize : innerSize * FACE_RATIO;
  return (
    <View style={styles.card}>
      <View style={[styles.face, { width: innerSize, height: innerSize }]}>
        <ChoiceFace choice={choice} width={faceSize} height={faceSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: BORDER_WIDTH,
    borderRadius: 14,
    backgroundColor: COLORS.surface,
    ...SOFT_SHADOW,
  },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    overflow: 'hidden',
  },
});
