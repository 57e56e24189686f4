import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { COLORS, PALETTE } from '../../config/theme';
import { getButtonAccessibilityProps } from '../shared/accessibilityProps';
import { deferWhileHidden } from './deferWhileHidden';
import { useRevealStyle } from './motion';
import { getFrameStyle, useStage } from './StageContext';
import { useDraggable } from './useDraggable';

/**
 * A piece drawn on `frame` and touched on `targetFrame`. See useDraggable for
 * `onPress` and `onDrop`, which useDragAndDrop supplies.
 */
export const DraggablePiece = deferWhileHidden(
  ({
    frame,
    targetFrame = frame,
    label,
    isSelected = false,
    onPress,
    onDrop,
    testID,
    children,
  }) => {
    const { scale } = useStage();
    const revealStyle = useRevealStyle();
    const { gesture, style } = useDraggable({
      frame: targetFrame,
      onPress,
      onDrop,
    });
    const contentFrame = {
      ...frame,
      x: frame.x - targetFrame.x,
      y: frame.y - targetFrame.y,
    };

    return (
      <GestureDetector gesture={gesture}>
        <Animated.View
          {...getButtonAccessibilityProps(label, onPress)}
          testID={testID}
          aria-selected={isSelected}
          style={[style, revealStyle]}
        >
          {isSelected && <View style={styles.selection} />}
          <View style={[styles.content, getFrameStyle(contentFrame, scale)]}>
            {children}
          </View>
        </Animated.View>
      </GestureDetector>
    );
  },
);

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  selection: {
    position: 'absolute',
    top: -3,
    right: -3,
    bottom: -3,
    left: -3,
    borderRadius: 20,
    borderWidth: 3,
    borderColor: COLORS.colorAccentDark,
    backgroundColor: PALETTE.yellow200,
  },
});
