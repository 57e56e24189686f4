import { useAnimatedStyle } from 'react-native-reanimated';
import { useTimedValue } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { useHopStyle } from '../../../stage/useHopStyle';

const BOOK_FRAME = { x: 0, y: -6, width: 320, height: 318 };
const HAT_FRAME = { x: 22, y: 304, width: 78, height: 78 };
const RABBIT_FRAME = { x: 33, y: 322, width: 56, height: 56 };
const WAND_FRAME = { x: 228, y: 312, width: 66, height: 66 };

/** The spell book behind the cards. After the right answer the wand waves and a rabbit leaves the hat. */
export function MagicProps({ isCorrect }) {
  const { scale } = useStage();
  const wandStyle = useHopStyle(isCorrect ? 1 : 0, {
    angle: -50,
    repeatCount: 5,
  });
  const progress = useTimedValue(isCorrect ? 1 : 0, 600);
  const rabbitStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: -26 * scale * progress.get() },
      { scale: 0.4 + 0.8 * progress.get() },
    ],
  }));
  return (
    <>
      <StageImage id="magic_book" frame={BOOK_FRAME} />
      <StageImage id="rabbit" frame={RABBIT_FRAME} style={rabbitStyle} />
      <StageImage id="magic_hat" frame={HAT_FRAME} />
      <StageImage id="magic_wand" frame={WAND_FRAME} style={wandStyle} />
    </>
  );
}
