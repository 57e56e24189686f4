import sortBy from 'lodash/sortBy';
import { StyleSheet } from 'react-native';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { useHopStyle } from '../../../stage/useHopStyle';

/** A worn layer is drawn to fit dino_idle, with room above him for an umbrella. */
const DINO_FRAME = { x: 56, y: 46, width: 200, height: 244 };
const LAYER_FRAME = { ...DINO_FRAME, x: 0, y: 0 };
const BODY_FRAME = { x: 0, y: 44, width: 200, height: 200 };
const HOP = { angle: -4, repeatCount: 3 };

/** Dino wearing `items`. He hops while `isCheering`. */
export function DressedDino({ items, isCheering }) {
  const hopStyle = useHopStyle(Number(isCheering), HOP);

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
