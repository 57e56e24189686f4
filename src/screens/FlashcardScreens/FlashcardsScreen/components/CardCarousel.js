import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsFirstFrame } from '../../../../hooks/useIsFirstFrame';
import { useLayout } from '../../../../hooks/useLayout';

// Above the distance that TapTarget allows, so that a sliding tap still flips the card.
const SWIPE_START_DISTANCE = 26;
const CARD_TURN_DISTANCE = 36;
const MAXIMUM_CARD_SIZE = { width: 330, height: 600 };
const SIDE_MARGIN = 24;
const NEIGHBOUR_SHRINK = 0.1;
const SPRING = { duration: 350, dampingRatio: 0.9 };

function CarouselSlot({ index, position, width, isCurrent, children }) {
  const motionStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    return {
      transform: [
        { translateX: offset * width * 0.99 },
        { scale: 1 - NEIGHBOUR_SHRINK * Math.abs(offset) },
      ],
    };
  });
  return (
    <Animated.View
      testID={isCurrent ? 'current-card' : undefined}
      aria-hidden={!isCurrent}
      style={[styles.slot, !isCurrent && styles.neighbour, motionStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Shows the card at `cardIndex` between its neighbours. A swipe calls `onTurn` with 1 or -1. */
export function CardCarousel({ cards, cardIndex, renderCard, onTurn }) {
  const { width: windowWidth, uiScale } = useLayout();
  const neighbourCount = useIsFirstFrame() ? 0 : 1;
  const width = Math.min(
    windowWidth - 2 * SIDE_MARGIN,
    MAXIMUM_CARD_SIZE.width * uiScale,
  );
  const maxHeight = MAXIMUM_CARD_SIZE.height * uiScale;
  // The fractional index of the card at the centre of the screen.
  const position = useSharedValue(cardIndex);

  useEffect(() => {
    position.set(withSpring(cardIndex, SPRING));
  }, [cardIndex, position]);

  const swipe = usePanGesture({
    activeOffsetX: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(cardIndex - translationX / width);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      const isTurn = !canceled && Math.abs(translationX) > CARD_TURN_DISTANCE;
      const step = isTurn ? -Math.sign(translationX) : 0;
      position.set(withSpring(Math.max(0, cardIndex + step), SPRING));
      if (isTurn) {
        scheduleOnRN(onTurn, step);
      }
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.area}>
        <View style={[styles.frame, { width, maxHeight }]}>
          {cards.map(
            (card, index) =>
              Math.abs(index - cardIndex) <= neighbourCount && (
                <CarouselSlot
                  key={index}
                  index={index}
                  position={position}
                  width={width}
                  isCurrent={index === cardIndex}
                >
                  {renderCard(card, index)}
                </CarouselSlot>
              ),
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
  },
  frame: { flex: 1 },
  slot: { position: 'absolute', width: '100%', height: '100%' },
  neighbour: { pointerEvents: 'none' },
});
