import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS } from '../../../../config/theme';
import { createCenteredFrame } from '../../../../utils/frames';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';

const LINE_LENGTH = 100;
const LINE_WIDTH = 6;
const DOT_SIZE = 18;

export function ConnectorDot({ center }) {
  return (
    <StageView
      frame={createCenteredFrame(center, DOT_SIZE)}
      style={styles.dot}
    />
  );
}

/** A line from the stage point `start` to the point in the shared value `end`. */
export function ConnectorLine({ start, end }) {
  const { scale } = useStage();
  const lineStyle = useAnimatedStyle(() => {
    const width = end.get().x - start.x;
    const height = end.get().y - start.y;
    return {
      transform: [
        { translateX: (width / 2) * scale },
        { translateY: (height / 2) * scale },
        { rotate: `${Math.atan2(height, width)}rad` },
        // A zero scale is a singular matrix, which Android does not apply.
        { scaleX: Math.max(Math.hypot(width, height), 1) / LINE_LENGTH },
      ],
    };
  });
  return (
    <StageView
      frame={createCenteredFrame(start, LINE_LENGTH, LINE_WIDTH)}
      style={[styles.line, lineStyle]}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    zIndex: 3,
    backgroundColor: COLORS.colorPrimary,
    pointerEvents: 'none',
  },
  dot: {
    zIndex: 4,
    borderRadius: 999,
    borderWidth: 3,
    borderColor: COLORS.colorPrimary,
    backgroundColor: COLORS.colorAccent,
    pointerEvents: 'none',
  },
});
