import range from 'lodash/range';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SOFT_SHADOW } from '../../../config/theme';
import { createCenteredFrame } from '../../../utils/frames';
import { Illustration } from '../../shared/Illustration';
import { useStage } from '../../stage/StageContext';
import { StageView } from '../../stage/StageView';

const PIP_SIZE = 24;
const PADDING = 6;

/** Shows how many things to choose, `count`, as stars of which `filledCount` are filled. */
export function CountPips({ center, count, filledCount }) {
  const { scale } = useStage();
  const frame = createCenteredFrame(
    center,
    count * PIP_SIZE + 2 * PADDING,
    PIP_SIZE + PADDING,
  );
  return (
    <StageView frame={frame} style={styles.pill}>
      {range(count).map(index => (
        <Illustration
          key={index}
          id={index < filledCount ? 'icon_star' : 'icon_star_empty'}
          size={PIP_SIZE * scale}
        />
      ))}
    </StageView>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...SOFT_SHADOW,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    pointerEvents: 'none',
  },
});
