import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/shared/Badge';
import { Illustration } from '../../../components/shared/Illustration';
import { PALETTE } from '../../../config/theme';
import { describeStep } from '../describeStep';

const GROUND_COLORS = {
  review: PALETTE.violet200,
  chinese: PALETTE.pink200,
  english: PALETTE.blue200,
  mathsOrLogic: PALETTE.green200,
};

/** The picture of `step` on its slot's colour, with a tick once it is done. */
export function StepPicture({ step, size }) {
  const groundStyle = {
    borderRadius: size / 4,
    backgroundColor: GROUND_COLORS[step.slot],
  };
  return (
    <View>
      <View style={[styles.ground, groundStyle]}>
        <Illustration id={describeStep(step).illustration} size={size} />
      </View>
      {step.isDone && <Badge kind="completed" size={size * 0.42} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { overflow: 'hidden' },
});
