import sortBy from 'lodash/sortBy';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

/** A worn layer is drawn to fit dino_idle, with room above him for an umbrella. */
export const DINO_FRAME = { x: 56, y: 46, width: 200, height: 244 };
const LAYER_FRAME = { ...DINO_FRAME, x: 0, y: 0 };
const BODY_FRAME = { x: 0, y: 44, width: 200, height: 200 };
const HOP_HEIGHT = 18;
const HOP_COUNT = 3;

/** Dino wearing `items`. He hops while `isCheering`. */
export function DressedDino({ items, isCheering }) {
  const { scale } = useStage();
  const hop = useSharedValue(0);

  useEffect(() => {
    if (isCheering) {
      hop.set(
        withRepeat(withTiming(1, { duration: 240 }), 2 * HOP_COUNT, true),
      );
    }
  }, [isCheering, hop]);

  const hopStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -HOP_HEIGHT * scale * hop.get() },
      { rotate: `${-4 * hop.get()}deg` },
    ],
  }));

  return (
    <StageView
      testID="dressed-dino"
      frame={DINO_FRAME}
      style={[styles.dino, hopStyle]}
    >
      <StageImage id="dino_idle" frame={BODY_FRAME} />
      {sortBy(items, 'layer').map(({ id, wornIllustration }) => (
        <StageImage
          key={id}
          testID={`worn-${id}`}
          id={wornIllustration}
          frame={LAYER_FRAME}
        />
      ))}
    </StageView>
  );
}

const styles = StyleSheet.create({
  dino: { pointerEvents: 'none' },
});
