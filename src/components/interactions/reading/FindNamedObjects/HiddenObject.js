import { StyleSheet } from 'react-native';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { getButtonAccessibilityProps } from '../../../shared/accessibilityProps';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { useReactionStyle } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';
import { useHopStyle } from '../../../stage/useHopStyle';

/** An object in the attic. Touches go to the attic; `onActivate` serves screen readers. */
export function HiddenObject({
  choice,
  frame,
  isFound,
  retryCount,
  onActivate,
}) {
  const { scale } = useStage();
  const { getText } = useLocalizedText();
  const hopStyle = useHopStyle(isFound ? 1 : 0, { repeatCount: 3 });
  const wobbleStyle = useReactionStyle({ isCorrect: isFound, retryCount });
  const size = frame.width * scale;
  return (
    <StageView
      {...getButtonAccessibilityProps(getText(choice.label), onActivate)}
      testID={`object-${choice.id}`}
      frame={frame}
      style={hopStyle}
    >
      <StageView
        frame={{ ...frame, x: 0, y: 0 }}
        style={[styles.standing, wobbleStyle]}
      >
        <ChoiceFace choice={choice} width={size} height={size} />
      </StageView>
    </StageView>
  );
}

const styles = StyleSheet.create({
  standing: { justifyContent: 'flex-end' },
});
