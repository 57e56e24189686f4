import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useStage } from './StageContext';

/** Wraps a `Component` that is hidden during the prompt, so that it stays out of a question's first frame. */
export function deferWhileHidden(Component) {
  return function DeferredAnswer(props) {
    const isFirstFrame = useIsFirstFrame();
    const { isRevealed } = useStage();
    return isFirstFrame && !isRevealed ? null : <Component {...props} />;
  };
}
