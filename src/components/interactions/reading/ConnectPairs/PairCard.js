import { StyleSheet } from 'react-native';
import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, PALETTE } from '../../../../config/theme';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { deferWhileHidden } from '../../../stage/deferWhileHidden';
import { useRevealStyle, useTimedValue } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';

const FACE_RATIO = 0.84;
const MORPH_STEP_MS = 1100;

/** Shows `face` while `progress` is near `index`, and fades into its neighbours. */
function MorphLayer({ face, frame, index, progress }) {
  const { scale } = useStage();
  const layerStyle = useAnimatedStyle(() => {
    const distance = Math.abs(progress.get() - index);
    return {
      opacity: interpolate(distance, [0.25, 0.75], [1, 0], 'clamp'),
      transform: [
        { scale: interpolate(distance, [0.25, 1], [1, 0.7], 'clamp') },
      ],
    };
  });
  return (
    <StageView frame={{ ...frame, x: 0, y: 0 }} style={layerStyle}>
      <ChoiceFace
        choice={face}
        width={frame.width * FACE_RATIO * scale}
        height={frame.height * FACE_RATIO * scale}
      />
    </StageView>
  );
}

/** A card that takes no touches. With `isMorphed`, it turns into each of `item.morphFaces`. */
export const PairCard = deferWhileHidden(
  ({ item, frame, isSelected = false, isMorphed = false, style, testID }) => {
    const faces = [item, ...(item.morphFaces ?? [])];
    const lastIndex = faces.length - 1;
    const progress = useTimedValue(
      isMorphed ? lastIndex : 0,
      lastIndex * MORPH_STEP_MS,
    );
    const revealStyle = useRevealStyle();
    return (
      <StageView
        testID={testID}
        frame={frame}
        style={[styles.card, revealStyle, style]}
      >
        <StageView
          frame={{ ...frame, x: 0, y: 0 }}
          style={[
            styles.ground,
            (isSelected || isMorphed) && styles.highlighted,
          ]}
        />
        {faces.map((face, index) => (
          <MorphLayer
            key={index}
            face={face}
            frame={frame}
            index={index}
            progress={progress}
          />
        ))}
      </StageView>
    );
  },
);

const styles = StyleSheet.create({
  card: { pointerEvents: 'none' },
  ground: {
    borderRadius: 18,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: COLORS.surfaceBorder,
    backgroundColor: COLORS.surface,
  },
  highlighted: {
    borderColor: COLORS.colorAccentDark,
    backgroundColor: PALETTE.yellow200,
  },
});
