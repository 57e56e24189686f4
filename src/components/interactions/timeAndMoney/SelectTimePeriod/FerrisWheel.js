import { StyleSheet } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getPointAtAngle } from '../../../../domain/dial';
import { createCenteredFrame } from '../../../../utils/frames';
import { PRESS_TIMING } from '../../../shared/pressTiming';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { useTimedValue } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { WHEEL_RADIUS, WHEEL_SIZE } from './useWheel';

const HUB = { x: WHEEL_SIZE / 2, y: WHEEL_SIZE / 2 };
const RIM_FRAME = createCenteredFrame(HUB, WHEEL_RADIUS / 0.45);
const ORIGIN = { x: 0, y: 0 };
const PRESS_ZOOM = 1.15;
const VICTORY_TURN_MS = 1600;

function Cabin({
  choice,
  index,
  angle,
  size,
  rotation,
  victoryRotation,
  pressedIndex,
}) {
  const { scale } = useStage();
  const orbitStyle = useAnimatedStyle(() => {
    const { x, y } = getPointAtAngle(
      angle + rotation.get() + victoryRotation.get(),
      WHEEL_RADIUS * scale,
      ORIGIN,
    );
    const zoom = pressedIndex.get() === index ? PRESS_ZOOM : 1;
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: withTiming(zoom, PRESS_TIMING) },
      ],
    };
  });
  const faceSize = size * (choice.chinese ? 0.95 : 0.68) * scale;
  return (
    <StageView
      testID={`cabin-${choice.id}`}
      frame={createCenteredFrame(HUB, size)}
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

/**
 * The wheel at the shared value `rotation`, centred in a parent of WHEEL_SIZE,
 * with an upright cabin for each choice. It spins once when `isCorrect`.
 */
export function FerrisWheel({ choices, rotation, pressedIndex, isCorrect }) {
  const victoryRotation = useTimedValue(isCorrect ? 360 : 0, VICTORY_TURN_MS);
  const rimStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get() + victoryRotation.get()}deg` }],
  }));
  return (
    <>
      <StageImage id="wheel_frame" frame={RIM_FRAME} style={rimStyle} />
      {choices.map((choice, index) => (
        <Cabin
          key={choice.id}
          choice={choice}
          index={index}
          angle={(360 * index) / choices.length}
          size={choices.length > 4 ? 66 : 84}
          rotation={rotation}
          victoryRotation={victoryRotation}
          pressedIndex={pressedIndex}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cabin: { pointerEvents: 'none' },
});
