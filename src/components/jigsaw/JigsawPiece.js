import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { createCenteredFrame, getFrameCenter } from '../../utils/frames';
import { getButtonAccessibilityProps } from '../shared/accessibilityProps';
import { deferWhileHidden } from '../stage/deferWhileHidden';
import { useRevealStyle } from '../stage/motion';
import { useDraggable } from '../stage/useDraggable';
import { PieceImage } from './PieceImage';

/**
 * A piece that rests shrunk in the tray frame `slot`, or on the board without
 * one. Unlike a DraggablePiece it grows to its true size while it is dragged,
 * so that the child can compare it with the spaces.
 */
export const JigsawPiece = deferWhileHidden(
  ({
    piece,
    illustration,
    slot,
    label,
    isSelected,
    testID,
    onPress,
    onDrop,
  }) => {
    const { bounds } = piece;
    const isPlaced = !slot;
    const restFrame = slot ?? bounds;
    const restZoom = Math.min(
      restFrame.width / bounds.width,
      restFrame.height / bounds.height,
    );
    const revealStyle = useRevealStyle();
    const { gesture, style } = useDraggable({
      frame: createCenteredFrame(
        getFrameCenter(restFrame),
        bounds.width,
        bounds.height,
      ),
      isEnabled: !isPlaced,
      initialZoom: 0,
      restZoom,
      dragZoom: 1,
      restZIndex: isPlaced ? 1 : 2,
      onPress,
      onDrop,
    });

    return (
      <GestureDetector gesture={gesture}>
        <Animated.View
          {...(!isPlaced && getButtonAccessibilityProps(label, onPress))}
          testID={isPlaced ? `placed-${testID}` : testID}
          aria-selected={isSelected}
          style={[style, revealStyle, isPlaced && styles.untouchable]}
        >
          <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
            <PieceImage
              piece={piece}
              illustration={illustration}
              edgeWidth={isPlaced ? 0.8 : 1.5 / restZoom}
            />
          </View>
        </Animated.View>
      </GestureDetector>
    );
  },
);

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
