import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createCenteredFrame } from '../../../../utils/frames';
import { KaiText } from '../../../shared/KaiText';
import { deferWhileHidden } from '../../../stage/deferWhileHidden';
import { useReactionStyle, useRevealStyle } from '../../../stage/motion';
import { StageButton } from '../../../stage/StageButton';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { JyutpingTag } from '../JyutpingTag';
import { CATCH_PHASES, getReelOffset } from './bayLayout';

const FISH_COLORS = ['coral', 'yellow', 'pink', 'green'];
const CHARACTER_SIZE = 54;
const TUG_ANGLES = [0, 0, 10, -10, 12, -6, 0];
const TUG_PHASES = [0, 0.3, 0.38, 0.5, 0.68, 0.85, 1];

function useSwimStyle(index) {
  const { scale } = useStage();
  const sway = useSharedValue(-1);
  useEffect(() => {
    const duration = 1300 + 230 * index;
    sway.set(withRepeat(withTiming(1, { duration }), -1, true));
  }, [index, sway]);
  return useAnimatedStyle(() => ({
    transform: [
      { translateY: 3 * scale * sway.get() },
      { rotate: `${1.5 * sway.get()}deg` },
    ],
  }));
}

/** Returns a style that reels a caught fish up to the rod, and sends any other fish away. */
function useCatchStyle({ frame, isCaught, progress }) {
  const { scale } = useStage();
  const offset = getReelOffset(frame);
  return useAnimatedStyle(() => {
    const time = progress.get();
    const travel = interpolate(time, CATCH_PHASES, [0, 0, 0, scale]);
    const angle = isCaught ? interpolate(time, TUG_PHASES, TUG_ANGLES) : 0;
    return {
      opacity: isCaught ? 1 : 1 - time,
      transform: [
        { translateX: isCaught ? offset.x * travel : -60 * scale * time },
        { translateY: isCaught ? offset.y * travel : 0 },
        { rotate: `${angle}deg` },
      ],
    };
  });
}

/** The `index`th fish, which carries the character of `choice` and shows its reading once caught. */
export const Fish = deferWhileHidden(
  ({ choice, index, frame, isCaught, retryCount, progress, onPress }) => {
    const { scale } = useStage();
    const revealStyle = useRevealStyle();
    const reactionStyle = useReactionStyle({ isCorrect: isCaught, retryCount });
    const swimStyle = useSwimStyle(index);
    const catchStyle = useCatchStyle({ frame, isCaught, progress });
    const innerFrame = { ...frame, x: 0, y: 0 };
    const center = { x: frame.width * 0.49, y: frame.height / 2 };

    return (
      <StageView frame={frame} style={[isCaught && styles.caught, catchStyle]}>
        <StageButton
          testID={`choice-${choice.id}`}
          label={choice.chinese}
          frame={innerFrame}
          onPress={onPress}
        >
          <StageView frame={innerFrame} style={[revealStyle, reactionStyle]}>
            <StageView frame={innerFrame} style={swimStyle}>
              <StageImage
                id={`fishing_fish_${FISH_COLORS[index]}`}
                frame={innerFrame}
              />
              <StageView frame={createCenteredFrame(center, 72)}>
                <KaiText size={CHARACTER_SIZE * scale}>
                  {choice.chinese}
                </KaiText>
              </StageView>
            </StageView>
          </StageView>
        </StageButton>
        {isCaught && (
          <JyutpingTag
            jyutping={choice.jyutping}
            center={{ x: center.x, y: frame.height }}
          />
        )}
      </StageView>
    );
  },
);

const styles = StyleSheet.create({
  caught: { zIndex: 2 },
});
