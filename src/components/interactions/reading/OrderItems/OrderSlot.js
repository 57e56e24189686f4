import { StyleSheet } from 'react-native';
import { COLORS, PALETTE } from '../../../../config/theme';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { StageButton } from '../../../stage/StageButton';
import { useStage } from '../../../stage/StageContext';

/** An empty position, marked with its `number` as a numeral and as dots. */
export function OrderSlot({ number, frame, ...buttonProps }) {
  const { scale } = useStage();
  const size = frame.width * scale * 0.7;
  return (
    <StageButton frame={frame} style={styles.slot} {...buttonProps}>
      <ChoiceFace choice={{ quantity: number }} width={size} height={size} />
    </StageButton>
  );
}

const styles = StyleSheet.create({
  slot: {
    borderRadius: 14,
    borderWidth: 2,
    borderColor: COLORS.textPrimary,
    backgroundColor: PALETTE.blue200,
  },
});
