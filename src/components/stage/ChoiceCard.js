import { StyleSheet } from 'react-native';
import { COLORS, PALETTE, TONES } from '../../config/theme';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { Badge } from '../shared/Badge';
import { EDGE_HEIGHT, RaisedButton } from '../shared/RaisedButton';
import { ChoiceFace } from './ChoiceFace';
import { deferWhileHidden } from './deferWhileHidden';
import { useReactionStyle, useRevealStyle } from './motion';
import { useStage } from './StageContext';
import { StageView } from './StageView';

const FACE_RATIO = 0.86;
const HIGHLIGHT_TONE = {
  face: PALETTE.yellow200,
  edge: COLORS.colorAccentDark,
};

function getTone({ isCorrect, isHighlighted }) {
  if (isCorrect) {
    return TONES.green;
  }
  return isHighlighted ? HIGHLIGHT_TONE : TONES.surface;
}

/** An answer card on `frame`. It shows `children`, or else the choice's own face. */
export const ChoiceCard = deferWhileHidden(
  ({
    choice,
    frame,
    isCorrect = false,
    isHighlighted = false,
    isSelected,
    retryCount = 0,
    onPress,
    children,
  }) => {
    const { scale } = useStage();
    const { getText } = useLocalizedText();
    const revealStyle = useRevealStyle();
    const reactionStyle = useReactionStyle({ isCorrect, retryCount });
    const width = frame.width * scale;
    const height = frame.height * scale - EDGE_HEIGHT;
    return (
      <StageView frame={frame} style={[revealStyle, reactionStyle]}>
        <RaisedButton
          testID={`choice-${choice.id}`}
          label={getText(choice.label)}
          aria-selected={isSelected}
          tone={getTone({ isCorrect, isHighlighted })}
          radius={Math.min(width, height, 128 * scale) * 0.22}
          style={styles.button}
          overlay={isCorrect && <Badge kind="completed" size={28 * scale} />}
          onPress={onPress}
        >
          {children ?? (
            <ChoiceFace
              choice={choice}
              width={width * FACE_RATIO}
              height={height * FACE_RATIO}
            />
          )}
        </RaisedButton>
      </StageView>
    );
  },
);

const styles = StyleSheet.create({
  button: { width: '100%', height: '100%' },
});
