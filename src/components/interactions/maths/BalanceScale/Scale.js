import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { STAGE_WIDTH } from '../../../../config/constants';
import { createCenteredFrame } from '../../../../utils/frames';
import { CheeringImage } from '../../../stage/CheeringImage';
import { SETTLE_SPRING } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import {
  LEFT,
  MAXIMUM_ANGLE,
  MAXIMUM_PAN_OFFSET,
  PIVOT,
  RIGHT,
  getPanFrame,
} from './scaleLayout';

const STAND_FRAME = { x: 95, y: 170, width: 130, height: 130 };
const BEAM_FRAME = createCenteredFrame(PIVOT, 200, 92);
const LAYER_FRAME = { x: 0, y: 0, width: STAGE_WIDTH, height: PIVOT.y };

function Pan({ side, animatedTilt, children }) {
  const { scale } = useStage();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: side * animatedTilt.get() * MAXIMUM_PAN_OFFSET * scale },
    ],
  }));
  return (
    <StageView frame={LAYER_FRAME} style={[styles.layer, offsetStyle]}>
      {children}
      <StageImage id="scale_pan" frame={getPanFrame(side)} />
    </StageView>
  );
}

/** The scale at `tilt`, from -1 to 1. `children`, placed as if level, ride on the left pan. */
export function Scale({ tilt, isCorrect, children }) {
  const animatedTilt = useSharedValue(tilt);
  useEffect(() => {
    // DraggablePiece uses the same spring, so that loads move with their pan.
    animatedTilt.set(withSpring(tilt, SETTLE_SPRING));
  }, [tilt, animatedTilt]);
  const beamStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${animatedTilt.get() * MAXIMUM_ANGLE}deg` }],
  }));
  return (
    <>
      <CheeringImage
        id="scale_stand"
        cheeringId="scale_stand_happy"
        frame={STAND_FRAME}
        isCheering={isCorrect}
        hopHeight={3}
      />
      <Pan side={LEFT} animatedTilt={animatedTilt}>
        {children}
      </Pan>
      <Pan side={RIGHT} animatedTilt={animatedTilt} />
      <StageImage id="scale_beam" frame={BEAM_FRAME} style={beamStyle} />
      {isCorrect && <SparkleBurst center={PIVOT} radius={140} />}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
