import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SOFT_SHADOW } from '../../../config/theme';
import { createCenteredFrame } from '../../../utils/frames';
import { useStage } from '../../stage/StageContext';
import { StageView } from '../../stage/StageView';

const PIP_SIZE = 16;
const PIP_GAP = 6;

/** Shows how many things to choose, `count`, as rings of which `filledCount` are filled. */
export function CountPips({ center, count, filledCount }) {
  const { scale } = useStage();
  const frame = createCenteredFrame(
    center,
    count * (PIP_SIZE + PIP_GAP) + PIP_GAP,
    PIP_SIZE + 2 * PIP_GAP,
  );
  const pipSize = { width: PIP_SIZE * scale, height: PIP_SIZE * scale };
  return (
    <StageView frame={frame} style={styles.pill}>
      {range(count).map(index => (
        <View
          key={index}
          style={[styles.pip, pipSize, index < filledCount && styles.filledPip]}
        />
      ))}
    </StageView>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...SOFT_SHADOW,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    pointerEvents: 'none',
  },
  pip: {
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.colorPrimary,
  },
  filledPip: { backgroundColor: COLORS.colorPrimary },
});
