import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { getPointAtAngle } from '../../../../domain/dial';
import { createCenteredFrame } from '../../../../utils/frames';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { useTimedValue } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { WHEEL_CENTER, WHEEL_RADIUS } from './useWheel';

const RIM_FRAME = createCenteredFrame(WHEEL_CENTER, WHEEL_RADIUS / 0.45);
const STAND_FRAME = { x: 80, y: 236, width: 160, height: 142 };
const ORIGIN = { x: 0, y: 0 };
const VICTORY_TURN_MS = 1600;

function Cabin({ choice, angle, size, rotation, victoryRotation }) {
  const { scale } = useStage();
  const orbitStyle = useAnimatedStyle(() => {
    const { x, y } = getPointAtAngle(
      angle + rotation.get() + victoryRotation.get(),
      WHEEL_RADIUS * scale,
      ORIGIN,
    );
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const faceSize = size * (choice.chinese ? 0.95 : 0.68) * scale;
  return (
    <StageView
      testID={`cabin-${choice.id}`}
      frame={createCenteredFrame(WHEEL_CENTER, size)}
      style={[styles.cabin, orbitStyle]}
    >
      <StageImage
        id="wheel_cabin"
        frame={{ ...ORIGIN, width: size, height: size }}
      />
      <StageView
        frame={{ x: 0, y: size * 0.22, width: size, height: size * 0.74 }}
      >
        <ChoiceFace choice={choice} width={faceSize} height={faceSize} />
      </StageView>
    </StageView>
  );
}

/** The wheel at the shared value `rotation`, with an upright cabin for each choice. It spins once when `isCorrect`. */
export function FerrisWheel({ choices, rotation, isCorrect }) {
  const victoryRotation = useTimedValue(isCorrect ? 360 : 0, VICTORY_TURN_MS);
  const rimStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get() + victoryRotation.get()}deg` }],
  }));
  return (
    <>
      <StageImage id="wheel_stand" frame={STAND_FRAME} />
      <StageImage id="wheel_frame" frame={RIM_FRAME} style={rimStyle} />
      {choices.map((choice, index) => (
        <Cabin
          key={choice.id}
          choice={choice}
          angle={(360 * index) / choices.length}
          size={choices.length > 4 ? 66 : 84}
          rotation={rotation}
          victoryRotation={victoryRotation}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cabin: { pointerEvents: 'none' },
});
