import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../../../config/theme';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';

const SIGN_FRAME = { x: 129, y: 10, width: 62, height: 66 };
const FACE_SIZE = 54;

/** The sign between two guests that shows how many treats they need altogether. */
export function TotalSign({ total }) {
  const { scale } = useStage();
  return (
    <StageView frame={SIGN_FRAME} style={styles.sign}>
      <ChoiceFace
        choice={{ quantity: total }}
        width={FACE_SIZE * scale}
        height={FACE_SIZE * scale}
      />
    </StageView>
  );
}

const styles = StyleSheet.create({
  sign: {
    borderRadius: RADII.chip,
    borderWidth: 3,
    borderColor: COLORS.colorAccentDark,
    backgroundColor: COLORS.surface,
  },
});
