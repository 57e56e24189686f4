import { StyleSheet } from 'react-native';
import { COLORS, PALETTE, SOFT_SHADOW } from '../../../config/theme';
import { StageView } from '../../stage/StageView';

/** A white board on `frame` that holds a clue or a reading. */
export function SignBoard({ frame, style, children }) {
  return (
    <StageView frame={frame} style={[styles.board, style]}>
      {children}
    </StageView>
  );
}

const styles = StyleSheet.create({
  board: {
    ...SOFT_SHADOW,
    borderRadius: 18,
    borderWidth: 2.5,
    borderColor: PALETTE.outline,
    backgroundColor: COLORS.surface,
    pointerEvents: 'none',
  },
});
