import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS, PALETTE, SHADOW } from '../../config/theme';
import { StageImage } from '../stage/StageImage';
import { StageView } from '../stage/StageView';
import { BOARD, BOARD_MOUNT } from './jigsawLayout';

const VIEW_BOX = `${BOARD.x} ${BOARD.y} ${BOARD.width} ${BOARD.height}`;

/** The empty board: a faint copy of `illustration` under the outlines of `pieces`. */
export function JigsawBoard({ illustration, pieces }) {
  return (
    <>
      <StageView frame={BOARD_MOUNT} style={styles.mount} />
      <StageImage id={illustration} frame={BOARD} style={styles.ghost} />
      <StageView frame={BOARD} style={styles.outlines}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path
            d={pieces.map(({ outline }) => outline).join('')}
            fill="none"
            stroke={PALETTE.brown500}
            strokeWidth={1.2}
          />
        </Svg>
      </StageView>
    </>
  );
}

const styles = StyleSheet.create({
  mount: { ...SHADOW, borderRadius: 12, backgroundColor: COLORS.surface },
  ghost: { opacity: 0.28 },
  outlines: { pointerEvents: 'none' },
});
